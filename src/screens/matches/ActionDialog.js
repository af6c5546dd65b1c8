import { Dialog } from '../../components/ui/Dialog';
import { useMatchAction } from '../../hooks/queries/matches';
import { INLINE_ERRORS } from '../../hooks/queries/queryClient';

/** A `Dialog` that sends the match `action` with `body`, and closes when that succeeds. */
export function ActionDialog({ match, action, body, onClose, ...props }) {
  const mutation = useMatchAction(match.id, action, { meta: INLINE_ERRORS });
  return (
    <Dialog
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(body, { onSuccess: onClose })}
      onCancel={onClose}
      {...props}
    />
  );
}
