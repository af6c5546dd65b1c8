import { reportSaveFailure } from './reportSaveFailure';
import { Button } from '../../components/ui/Button';
import { useIsSettled } from '../../hooks/useIsSettled';
import { enqueueUndo } from '../../stores/rackQueue';

/** It lies below "Won rack", so it ignores taps just after the racks change. */
export function UndoRackButton({ match, icon }) {
  const isSettled = useIsSettled(match.racks.length);
  return (
    <Button
      label="Undo last rack"
      icon={icon}
      variant="secondary"
      isDisabled={match.racks.length === 0}
      isPending={!isSettled}
      onPress={() => enqueueUndo(match.id, match.racks.at(-1).client_id).catch(reportSaveFailure)}
    />
  );
}
