import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { useNow } from '../../../hooks/useNow';
import { useRevokeSession } from '../../../hooks/useSessions';

const PLATFORM_NAMES = new Map([
  ['ios', 'iOS'],
  ['android', 'Android'],
]);
const TABLET_NAME_PATTERN = /\b(ipad|tab|tablet)\b/i;
// The server records a session's activity at most once a minute.
const ACTIVE_NOW_THRESHOLD_MS = 2 * 60_000;

export default function SessionRow({ session }) {
  const { t } = useTranslation('security');
  const { formatRelativeTime } = useFormatters();
  const joinDetails = useJoinDetails();
  const isOffline = useIsOffline();
  const now = useNow();
  const deviceName = session.deviceName || t('sessions.unknownDevice');
  const revocation = useRevokeSession(session.id, t('sessions.revoked', { deviceName }));
  const isActiveNow =
    session.isCurrent || now - Date.parse(session.lastSeenAt) < ACTIVE_NOW_THRESHOLD_MS;

  return (
    <Row
      icon={
        TABLET_NAME_PATTERN.test(deviceName) ? 'tablet-portrait-outline' : 'phone-portrait-outline'
      }
      tone={session.isCurrent ? 'teal' : 'blue'}
      title={deviceName}
      titleDirection="content"
      subtitle={joinDetails([
        PLATFORM_NAMES.get(session.platform) ?? session.platform,
        isActiveNow ? t('sessions.activeNow') : formatRelativeTime(session.lastSeenAt, now),
      ])}
      trailing={
        session.isCurrent ? (
          <Chip tone="green" label={t('sessions.current')} />
        ) : (
          <Button
            variant="danger"
            size="small"
            label={t('sessions.revoke')}
            aria-label={t('sessions.revokeDevice', { deviceName })}
            isLoading={revocation.isPending}
            isDisabled={isOffline}
            onPress={revocation.mutate}
          />
        )
      }
    />
  );
}
