import { MatchActionDialog } from '../../components/matches/MatchActionDialog';
import { useProfileId } from '../../stores/authStore';
import { getSidesFrom } from '../../utils/matchSides';

export function AbandonDialog({ match, onClose }) {
  const [, opponent] = getSidesFrom(match, useProfileId());
  const needsAgreement = match.racks.length > 0 && match.abandon_requested_by_id !== opponent.id;
  return (
    <MatchActionDialog
      match={match}
      action="abandon"
      icon="abandon"
      title="Abandon this match?"
      message={
        needsAgreement
          ? `If ${opponent.shortName} agrees, it ends with no winner and doesn’t count.`
          : 'It ends now with no winner, and doesn’t count.'
      }
      confirmLabel={needsAgreement ? 'Ask to abandon' : 'Abandon match'}
      cancelLabel="Keep playing"
      isDestructive
      onClose={onClose}
    />
  );
}
