import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorMessage } from '../i18n/errorMessage';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  const stateProps = isOffline
    ? {
        icon: 'cloud-offline-outline',
        tone: 'amber',
        title: t('offline.title'),
        message: t('offline.notCached'),
      }
    : {
        icon: 'alert-circle-outline',
        tone: 'red',
        title: t('loadError'),
        message: getErrorMessage(error),
      };

  return (
    <EmptyState {...stateProps}>
      {onRetry && (
        <Button
          size="small"
          icon="refresh"
          label={t('actions.retry')}
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  retryButton: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
