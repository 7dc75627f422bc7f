import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Dot from '../../components/Dot';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { NOTIFICATION_KINDS } from '../../constants/notifications';
import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getNotificationRoute } from '../../utils/notifications';
import { useNotificationText } from './useNotificationText';

export default function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { formatDateTime, formatShortRelativeTime } = useFormatters();
  const now = useNow();
  const { kind, excerpt, quietReason, isRead, createdAt } = notification;
  const { title, summary } = useNotificationText(notification);
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const route = getNotificationRoute(notification);
  const quietLabel = quietReason && t(`list.quietReason.${quietReason}`);
  const labelParts = [title, !isRead && t('list.unread'), summary, excerpt, quietLabel];

  return (
    <Card
      aria-label={[...labelParts.filter(Boolean), formatDateTime(createdAt)].join(', ')}
      onPress={() => navigation.navigate(route.name, route.params)}
      style={styles.card}
    >
      <IconTile icon={icon} tone={isRead ? 'neutral' : tone} size={40} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text weight={isRead ? 'medium' : 'bold'} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={styles.time}>
            {!isRead && <Dot />}
            <Text variant="secondary" color="secondaryText">
              {formatShortRelativeTime(createdAt, now)}
            </Text>
          </View>
        </View>
        <Text
          variant="secondary"
          weight="medium"
          color={isRead ? 'secondaryText' : 'text'}
          direction={notification.ticketId && 'content'}
          numberOfLines={excerpt ? 1 : 2}
        >
          {summary}
        </Text>
        {Boolean(excerpt) && (
          <Text variant="secondary" color="secondaryText" direction="content" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        {quietLabel && (
          <View style={styles.chips}>
            <Chip
              tone="violet"
              icon={quietReason === 'paused' ? 'pause' : 'moon'}
              label={quietLabel}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: 2 },
  chips: { flexDirection: 'row', marginTop: SPACING.xs },
});
