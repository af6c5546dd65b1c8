import { useState } from 'react';

import { SeePlansButton } from './SeePlansButton';
import { StartWithoutAnswersDialog } from './TournamentDialogs';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { useTournamentAction } from '../../hooks/queries/tournaments';

/** Start, with what it will do or why it is blocked. An owner whose plan blocks it can upgrade. */
export function StartTournamentFooter({ tournament }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const startMutation = useTournamentAction(tournament.id, 'start');
  const blocker = tournament.start_blocker;
  return (
    <>
      <Hint>{blocker?.message ?? `Makes the draw for ${tournament.entrant_count} players.`}</Hint>
      {blocker?.code === 'subscription_required' ? (
        <SeePlansButton reason="entrants" />
      ) : (
        <Button
          label="Start"
          icon="play"
          isDisabled={Boolean(blocker)}
          isPending={startMutation.isPending}
          onPress={
            tournament.pending_count > 0 ? () => setIsDialogOpen(true) : startMutation.mutate
          }
        />
      )}
      {isDialogOpen && (
        <StartWithoutAnswersDialog tournament={tournament} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
