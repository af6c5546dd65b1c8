import { useTournamentAction } from '../../hooks/queries/tournaments';
import { Button, ButtonRow } from '../ui/Button';

export function InvitationButtons({ tournamentId, isCompact }) {
  const acceptMutation = useTournamentAction(tournamentId, 'accept');
  const declineMutation = useTournamentAction(tournamentId, 'decline');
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
        onPress={acceptMutation.mutate}
      />
    </ButtonRow>
  );
}
