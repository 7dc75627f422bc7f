import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import Notice from '../Notice';

/** Renders nothing unless the `lockout` countdown is running. */
export default function LockoutNotice({ lockout, title }) {
  const { t } = useTranslation('auth');
  const { formatCountdown } = useFormatters();

  if (!lockout.isRunning) {
    return null;
  }
  return (
    <Notice
      variant="error"
      icon="lock-closed"
      title={title ?? t('lockout.title')}
      message={t('lockout.retryIn', { time: formatCountdown(lockout.remainingMs) })}
    />
  );
}
