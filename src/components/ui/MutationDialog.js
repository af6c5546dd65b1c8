import { Dialog } from './Dialog';

/**
 * A `Dialog` that confirms `mutation` with `variables`. It closes on success and otherwise shows
 * the error, so the mutation sets `meta: INLINE_ERRORS`.
 */
export function MutationDialog({ mutation, variables, onSuccess, onClose, ...props }) {
  // `mutateAsync` also resolves after a live update has unmounted the dialog.
  function confirmAction() {
    mutation.mutateAsync(variables).then(
      (result) => {
        onClose();
        onSuccess?.(result);
      },
      () => {},
    );
  }

  return (
    <Dialog
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={confirmAction}
      onCancel={onClose}
      {...props}
    />
  );
}
