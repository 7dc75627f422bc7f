import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import LockoutNotice from './LockoutNotice';

/** The submit button of a `useCredentialForm`, below its lockout or general error. */
export default function FormSubmit({ form, lockoutTitle, isDisabled = false, ...buttonProps }) {
  return (
    <>
      <LockoutNotice lockout={form.lockout} title={lockoutTitle} />
      <ErrorNotice error={form.generalError} />
      <Button
        isLoading={form.isPending}
        isDisabled={isDisabled || form.lockout.isRunning}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
