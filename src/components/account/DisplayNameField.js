import { DISPLAY_NAME_RULES } from '../../utils/validation';
import { TextField } from '../ui/TextField';

/** The `display_name` field of a `useServerForm` form. */
export function DisplayNameField({ form }) {
  return (
    <TextField
      control={form.control}
      name="display_name"
      rules={DISPLAY_NAME_RULES}
      label="Display name"
      hint="2 to 24 characters."
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  );
}
