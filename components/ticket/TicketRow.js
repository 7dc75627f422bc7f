import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { useNow } from '../../hooks/useNow';
import { useSlaText } from '../../hooks/useSlaText';
import Avatar from '../Avatar';
import Card from '../Card';
import Dot from '../Dot';
import Icon from '../Icon';
import Text from '../Text';
import TicketChips from './TicketChips';
import { useAssigneeLabel } from './useAssigneeLabel';

const ASSIGNEE_AVATAR_SIZE = 24;

/** A card that opens `ticket`. */
export default function TicketRow({ ticket, hasDraft, hasAssigneeAvatar = false, ...cardProps }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { formatRelativeTime, formatShortRelativeTime } = useFormatters();
  const joinDetails = useJoinDetails();
  const isNarrowWindow = useIsNarrowWindow();
  const lineCount = isNarrowWindow ? 2 : 1;
  const now = useNow();
  const slaText = useSlaText(ticket, now);
  const assigneeLabel = useAssigneeLabel(ticket);
  const details = [ticket.requester.name, `#${ticket.number}`];
  const accessibilityLabelParts = [
    ticket.subject,
    ticket.isUnread && t('row.unread'),
    hasDraft && t('row.draft'),
    ...details,
    slaText,
    t(`status.${ticket.status}`),
    t(`priority.${ticket.priority}`),
    t(`channel.${ticket.channel}`),
    ticket.groupName,
    hasAssigneeAvatar &&
      t('common:labelledValue', { label: t('fields.assignee'), value: assigneeLabel }),
    ...ticket.tags,
    t('row.updated', {
      time: formatRelativeTime(Math.min(Date.parse(ticket.updatedAt), now), now),
    }),
  ];

  return (
    <Card
      testID="ticket-row"
      aria-label={accessibilityLabelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      style={styles.card}
      {...cardProps}
    >
      <View style={styles.summary}>
        {!isNarrowWindow && <Avatar name={ticket.requester.name} />}
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text
              weight={ticket.isUnread ? 'bold' : 'medium'}
              direction="content"
              numberOfLines={lineCount}
              style={styles.lineText}
            >
              {ticket.subject}
            </Text>
            {hasDraft && (
              <Text variant="chip" color="link" style={styles.draft}>
                {t('row.draft')}
              </Text>
            )}
            {ticket.isUnread && <Dot />}
            <Text variant="secondary" color="secondaryText">
              {formatShortRelativeTime(ticket.updatedAt, now)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              variant="secondary"
              color="secondaryText"
              numberOfLines={lineCount}
              ellipsizeMode="middle"
              style={styles.lineText}
            >
              {joinDetails(details)}
            </Text>
            {slaText && (
              <>
                <Icon name="timer-outline" size={13} color="danger" />
                <Text variant="chip" color="danger">
                  {slaText}
                </Text>
              </>
            )}
            {hasAssigneeAvatar && (
              <View style={styles.assignee}>
                <Avatar
                  name={ticket.assigneeName}
                  tone={ticket.assigneeId ? undefined : 'neutral'}
                  size={ASSIGNEE_AVATAR_SIZE}
                />
              </View>
            )}
          </View>
        </View>
      </View>
      <TicketChips ticket={ticket} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lineText: { flex: 1, marginEnd: SPACING.xs },
  draft: { marginEnd: 2 },
  // The avatar extends into the gap under its line, so the row keeps its height.
  assignee: { marginStart: 2, marginTop: -1, marginBottom: -5 },
});
