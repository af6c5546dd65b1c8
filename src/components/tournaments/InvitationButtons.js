import { useTournamentAction } from '../../hooks/queries/tournaments';
import { AnswerButtons } from '../ui/AnswerButtons';

export function InvitationButtons({ tournamentId, ...props }) {
  const acceptMutation = useTournamentAction(tournamentId, 'accept');
  const declineMutation = useTournamentAction(tournamentId, 'decline');
  return (
    <AnswerButtons acceptMutation={acceptMutation} declineMutation={declineMutation} {...props} />
  );
}
