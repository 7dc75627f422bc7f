import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';

const STATUS_ICONS = { sending: 'time-outline', sent: 'checkmark', failed: 'alert-circle' };

export default function DeliveryStatus({ status, onRetry }) {
  const { t } = useTranslation('ticket');
  const isFailed = status === 'failed';
  const color = isFailed ? 'danger' : 'secondaryText';

  return (
    <View style={styles.status}>
      <Icon name={STATUS_ICONS[status]} size={14} color={color} />
      <Text variant="chip" weight={isFailed ? 'semibold' : 'regular'} color={color}>
        {t(`delivery.${status}`)}
      </Text>
      {isFailed && onRetry && (
        <Button
          variant="link"
          label={t('common:actions.retry')}
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  retryButton: { marginStart: SPACING.xs, marginVertical: -SPACING.cardGap },
});
