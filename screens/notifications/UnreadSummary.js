import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import FieldLabel from '../../components/FieldLabel';
import { SPACING } from '../../constants/tokens';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkAllRead } from '../../hooks/useNotifications';
import { useInboxBadgeCount } from '../../hooks/useUnreadCounts';
import { getErrorMessage } from '../../i18n/errorMessage';
import { showErrorToast } from '../../utils/toast';

export default function UnreadSummary() {
  const { t } = useTranslation('notifications');
  const count = useInboxBadgeCount();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useMarkAllRead();

  function markAllRead() {
    mutate(undefined, { onError: (error) => showErrorToast(getErrorMessage(error)) });
  }

  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.summary}>
      <FieldLabel>{t('list.unreadCount', { count })}</FieldLabel>
      <Button
        variant="link"
        icon="checkmark-done"
        label={t('list.markAllRead')}
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={markAllRead}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
    paddingEnd: SPACING.xs,
  },
});
