import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { useForm } from 'react-hook-form';

import { useCustomer } from '../../hooks/useCustomer';
import { useSaveCustomer } from '../../hooks/useSaveCustomer';
import { getErrorMessage } from '../../i18n/errorMessage';

const EMPTY_VALUES = { name: '', email: '', organization: '', phone: '' };

function getDefaultValues(customer, searchQuery) {
  if (customer) {
    return mapValues(EMPTY_VALUES, (emptyValue, name) => customer[name] ?? emptyValue);
  }
  return { ...EMPTY_VALUES, [searchQuery.includes('@') ? 'email' : 'name']: searchQuery };
}

function isFieldError(error) {
  return error?.field in EMPTY_VALUES;
}

/** Edits `customer`, or without one adds a customer whose name or email starts as `searchQuery`. */
export function useCustomerForm({ customer, searchQuery = '', onSuccess }) {
  const mutation = useSaveCustomer(customer?.id);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: getDefaultValues(customer, searchQuery),
  });
  const { data: duplicateCustomer } = useCustomer(mutation.error?.details?.customerId);
  const { dirtyFields, isDirty } = formState;

  function showFieldError(error) {
    if (isFieldError(error)) {
      setError(
        error.field,
        { message: getErrorMessage(error, 'customers') },
        { shouldFocus: true },
      );
    }
  }

  function saveValues(values) {
    // An edit sends only the changed fields, so it keeps a colleague's concurrent changes to the others.
    const submittedValues = pickBy(values, (value, name) =>
      customer ? dirtyFields[name] : value.trim(),
    );
    mutation.mutate(
      mapValues(submittedValues, (value) => value.trim() || null),
      { onSuccess, onError: showFieldError },
    );
  }

  return {
    control,
    isDirty,
    setFocus,
    submitForm: handleSubmit(saveValues),
    duplicateCustomer,
    isSaving: mutation.isPending,
    formError: isFieldError(mutation.error) ? null : mutation.error,
  };
}
