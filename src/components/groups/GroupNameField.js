import { GROUP_NAME_RULES } from '../../utils/validation';
import { TextField } from '../ui/TextField';

/** The `name` field of a `useServerForm` form. */
export function GroupNameField({ form }) {
  return (
    <TextField
      control={form.control}
      name="name"
      rules={GROUP_NAME_RULES}
      label="Group name"
      hint="3 to 40 characters."
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  );
}
