import { useForm } from 'react-hook-form';

import { useFrames } from './useFrames';

/**
 * Connects a form to `mutation`, which receives the form's values. A refusal appears beside the
 * field that it names, or else beside the last field. The mutation sets `meta: INLINE_ERRORS`.
 */
export function useServerForm({ defaultValues, mutation, onSuccess }) {
  const form = useForm({ defaultValues });

  useFrames('profile_changed', () => mutation.error?.isSubscriptionRequired && form.clearErrors());

  function showError(error) {
    const fieldNames = Object.keys(defaultValues);
    const fieldName = fieldNames.find((name) => error.fields?.[name]) ?? fieldNames.at(-1);
    form.setError(fieldName, { message: error.fields?.[fieldName]?.[0] ?? error.message });
  }

  const submit = form.handleSubmit((values) => {
    if (!mutation.isPending) mutation.mutate(values, { onSuccess, onError: showError });
  });
  return { ...form, submit };
}
