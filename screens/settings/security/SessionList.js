import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import RowGroup from '../../../components/RowGroup';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRevokeOtherSessions } from '../../../hooks/useSessions';
import SessionRow from './SessionRow';

function renderSession(session) {
  return <SessionRow key={session.id} session={session} />;
}

export default function SessionList({ sessions }) {
  const { t } = useTranslation('security');
  const isOffline = useIsOffline();
  const revocation = useRevokeOtherSessions(t('sessions.othersRevoked'));
  const otherSessions = sessions.filter((session) => !session.isCurrent);

  return (
    <ScrollBody>
      <SectionLabel>{t('sessions.thisDevice')}</SectionLabel>
      <RowGroup>{sessions.filter((session) => session.isCurrent).map(renderSession)}</RowGroup>
      {otherSessions.length === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          tone="green"
          title={t('sessions.emptyTitle')}
          message={t('sessions.emptyMessage')}
        />
      ) : (
        <>
          <SectionLabel>{t('sessions.otherDevices')}</SectionLabel>
          <RowGroup>{otherSessions.map(renderSession)}</RowGroup>
          <Text variant="secondary" color="secondaryText" style={styles.hint}>
            {t('sessions.revokeHint')}
          </Text>
          <Button
            variant="danger"
            icon="log-out-outline"
            label={t('sessions.revokeOthers')}
            isLoading={revocation.isPending}
            isDisabled={isOffline}
            onPress={revocation.mutate}
          />
        </>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: SPACING.xs, marginBottom: SPACING.sm },
});
