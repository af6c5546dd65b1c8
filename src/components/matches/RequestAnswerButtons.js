import { useMatchAction } from '../../hooks/queries/matches';
import { AnswerButtons } from '../ui/AnswerButtons';

export function RequestAnswerButtons({ matchId, ...props }) {
  const acceptMutation = useMatchAction(matchId, 'accept');
  const declineMutation = useMatchAction(matchId, 'decline');
  return (
    <AnswerButtons acceptMutation={acceptMutation} declineMutation={declineMutation} {...props} />
  );
}
