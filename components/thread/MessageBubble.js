import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import Text from '../Text';
import DeliveryStatus from './DeliveryStatus';
import MessageText from './MessageText';

const TAIL_RADIUS = 5;

/**
 * A message of the team (`isOutgoing`) or of the customer. `children` follow the body inside the bubble.
 *
 * @param {object} props
 * @param {string} props.caption The author and time.
 * @param {'sending' | 'sent' | 'failed'} [props.status]
 */
export default function MessageBubble({
  isOutgoing = false,
  body,
  caption,
  status,
  onRetry,
  children,
}) {
  const styles = useStyles(createStyles);

  return (
    <View testID="message-bubble" style={isOutgoing ? styles.outgoing : styles.incoming}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
        {Boolean(body) && (
          <MessageText
            body={body}
            color={isOutgoing ? 'onOutgoingBubble' : 'text'}
            linkColor={isOutgoing ? 'onOutgoingBubble' : 'link'}
          />
        )}
        {children}
      </View>
      <View style={[styles.details, isOutgoing && styles.outgoingDetails]}>
        <Text variant="chip" weight="regular" color="secondaryText" style={styles.caption}>
          {caption}
        </Text>
        {status && <DeliveryStatus status={status} onRetry={onRetry} />}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    incoming: { alignItems: 'flex-start' },
    outgoing: { alignItems: 'flex-end' },
    bubble: {
      gap: SPACING.sm,
      maxWidth: '86%',
      paddingVertical: SPACING.cardGap,
      paddingHorizontal: SPACING.cardPadding,
      borderRadius: RADIUS.card,
    },
    incomingBubble: {
      borderBottomStartRadius: TAIL_RADIUS,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    outgoingBubble: { borderBottomEndRadius: TAIL_RADIUS, backgroundColor: colors.outgoingBubble },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      maxWidth: '100%',
      marginTop: SPACING.xs,
      paddingHorizontal: 6,
    },
    outgoingDetails: { justifyContent: 'flex-end' },
    caption: { flexShrink: 1 },
  });
