import { useForm } from 'react-hook-form';

import { getCredentialErrorMessage } from '../i18n/credentialErrorMessage';

/**
 * A form whose `submit` sends its values to a `useCredentialMutation`, and shows a refusal that
 * names a field under that field.
 */
export function useCredentialForm({ defaultValues, mutation, onSuccess }) {
  const form = useForm({ defaultValues });

  function showFieldError(error) {
    if (error.field in defaultValues) {
      const message = getCredentialErrorMessage(error);
      form.setError(error.field, { message }, { shouldFocus: true });
    }
  }

  // The keyboard's return key submits even while the button is disabled.
  const submit = form.handleSubmit((values) => {
    if (!mutation.isPending && !mutation.lockout.isRunning) {
      mutation.mutate(values, { onSuccess, onError: showFieldError });
    }
  });

  return {
    ...form,
    submit,
    /** The failure that belongs to no field. */
    generalError: mutation.error?.field in defaultValues ? null : mutation.error,
    lockout: mutation.lockout,
    isPending: mutation.isPending,
  };
}
