import { useMatchAction } from '../../hooks/queries/matches';
import { Button, ButtonRow } from '../ui/Button';

export function RequestAnswerButtons({ matchId, isCompact, onAccepted }) {
  const acceptMutation = useMatchAction(matchId, 'accept');
  const declineMutation = useMatchAction(matchId, 'decline');

  // `mutateAsync` also resolves after a live update has unmounted these buttons.
  const acceptRequest = () => acceptMutation.mutateAsync().then(onAccepted, () => {});

  return (
    <ButtonRow>
      <Button
        label="Decline"
        variant="secondary"
        isCompact={isCompact}
        isPending={declineMutation.isPending}
        onPress={declineMutation.mutate}
      />
      <Button
        label="Accept"
        isCompact={isCompact}
        isPending={acceptMutation.isPending}
        onPress={acceptRequest}
      />
    </ButtonRow>
  );
}
