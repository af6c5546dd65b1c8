import { useMatchAction } from '../../hooks/queries/matches';
import { INLINE_ERRORS } from '../../hooks/queries/queryClient';
import { MutationDialog } from '../ui/MutationDialog';

/** A `MutationDialog` that sends the match `action` with `body`. */
export function MatchActionDialog({ match, action, body, ...props }) {
  const mutation = useMatchAction(match.id, action, { meta: INLINE_ERRORS });
  return <MutationDialog mutation={mutation} variables={body} {...props} />;
}
