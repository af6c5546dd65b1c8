import { Dialog } from './Dialog';
import { useServerForm } from '../../hooks/useServerForm';

/** A `Dialog` that edits one value. `Field` receives the `useServerForm` form. */
export function FormDialog({ Field, defaultValues, mutation, onClose, ...props }) {
  const form = useServerForm({ defaultValues, mutation, onSuccess: onClose });
  return (
    <Dialog
      icon="edit"
      confirmLabel="Save"
      isPending={mutation.isPending}
      onConfirm={form.submit}
      onCancel={onClose}
      {...props}
    >
      <Field form={form} />
    </Dialog>
  );
}
