import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import Notice from '../Notice';

/** Renders nothing unless the `lockout` countdown is running. */
export default function LockoutNotice({ lockout, title }) {
  const { t } = useTranslation('auth');
  const { formatCountdown } = useFormatters();
  const noticeTitle = title ?? t('lockout.title');

  // A live region would be announced again on every tick of the countdown.
  useEffect(() => {
    if (lockout.isRunning) {
      AccessibilityInfo.announceForAccessibility(noticeTitle);
    }
  }, [lockout.isRunning, noticeTitle]);

  if (!lockout.isRunning) {
    return null;
  }
  return (
    <Notice
      variant="error"
      icon="lock-closed"
      isLive={false}
      title={noticeTitle}
      message={t('lockout.retryIn', { time: formatCountdown(lockout.remainingMs) })}
    />
  );
}
