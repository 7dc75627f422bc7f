import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import MessageText from '../../../components/thread/MessageText';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeProvider';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import MessageAttachments from './MessageAttachments';

export default function NoteEntry({ message, authorName }) {
  const { t } = useTranslation('ticket');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const joinDetails = useJoinDetails();

  return (
    <View testID="note" style={styles.note}>
      <View style={styles.header}>
        <Icon name="lock-closed" size={12} color="warning" />
        <Text variant="chip" color="warning" style={styles.details}>
          {joinDetails([t('thread.internalNote'), authorName, formatTime(message.createdAt)])}
        </Text>
      </View>
      {Boolean(message.body) && <MessageText body={message.body} mentions={message.mentions} />}
      <MessageAttachments attachments={message.attachments} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    note: {
      gap: 6,
      paddingVertical: SPACING.cardGap,
      paddingHorizontal: SPACING.cardPadding - 1,
      borderWidth: 1,
      borderColor: colors.noteBorder,
      borderRadius: RADIUS.card,
      backgroundColor: colors.note,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    details: { flex: 1 },
  });
