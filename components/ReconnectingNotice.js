import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useIsOffline } from '../hooks/useIsOffline';
import { useSocketStatus } from '../hooks/useSocketStatus';
import Notice from './Notice';

/** The banner for a dropped socket. Offline has its own banner. */
export default function ReconnectingNotice() {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  const socketStatus = useSocketStatus();

  if (socketStatus !== 'reconnecting' || isOffline) {
    return null;
  }

  return (
    <Notice
      isInline
      variant="warning"
      icon="sync-outline"
      title={t('reconnecting.title')}
      message={t('reconnecting.message')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: SPACING.screen, marginBottom: SPACING.sm },
});
