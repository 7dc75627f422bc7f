import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../constants/auth';
import { useServices } from '../../context/ServicesProvider';
import { getCredentialErrorMessage } from '../../i18n/credentialErrorMessage';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import FieldError from '../FieldError';
import CodeInput from './CodeInput';
import LockoutNotice from './LockoutNotice';

/** Sends `{code}` to a `useCredentialMutation` on the sixth digit. */
export default function CodeForm({ mutation, submitLabel, onSuccess, autoFocus }) {
  const { t } = useTranslation('auth');
  const { haptics } = useServices();
  const [code, setCode] = useState('');
  const { error, isPending, lockout } = mutation;
  const isCodeRefused = error?.field === 'code';

  // After a network or server failure the code stays, so that the button can send it again.
  function handleError({ status }) {
    haptics.playError();
    if (status < 500) {
      setCode('');
    }
  }

  function submitCode(submittedCode) {
    mutation.mutate({ code: submittedCode }, { onSuccess, onError: handleError });
  }

  function handleChange(editedCode) {
    if (isPending || editedCode === code) {
      return;
    }
    setCode(editedCode);
    if (editedCode.length === CODE_LENGTH) {
      submitCode(editedCode);
    }
  }

  return (
    <>
      <CodeInput
        value={code}
        onChange={handleChange}
        isInvalid={isCodeRefused && code === ''}
        isDisabled={lockout.isRunning}
        autoFocus={autoFocus}
      />
      <LockoutNotice lockout={lockout} title={t('code.lockoutTitle')} />
      {isCodeRefused ? (
        <FieldError message={getCredentialErrorMessage(error)} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={submitLabel}
        isLoading={isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
    </>
  );
}
