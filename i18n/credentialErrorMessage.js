import { getErrorMessage } from './errorMessage';
import i18n from './index';

/** The text for a refused password or code, followed by the tries left if the server gave them. */
export function getCredentialErrorMessage(error) {
  const message = getErrorMessage(error, 'auth');
  const count = error.details?.remainingAttemptCount;
  return count ? `${message}\n${i18n.t('auth:code.triesLeft', { count })}` : message;
}
