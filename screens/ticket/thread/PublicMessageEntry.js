import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import MessageBubble from '../../../components/thread/MessageBubble';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { useRetryDelivery } from '../../../hooks/useRetryDelivery';
import MessageAttachments from './MessageAttachments';
import QuotedText from './QuotedText';
import RefusedFile from './RefusedFile';

export default function PublicMessageEntry({ message, authorName }) {
  const { t } = useTranslation('ticket');
  const { formatTime } = useFormatters();
  const joinDetails = useJoinDetails();
  const retryDelivery = useRetryDelivery(message);

  return (
    <MessageBubble
      isOutgoing={message.authorType === 'agent'}
      body={message.body}
      caption={joinDetails([authorName, formatTime(message.createdAt)])}
      status={message.deliveryStatus}
      onRetry={retryDelivery}
    >
      <MessageAttachments attachments={message.attachments} />
      {message.refusedFiles?.map((file, index) => (
        <RefusedFile key={index} file={file} />
      ))}
      {(message.isUnverified || message.isAutomatic) && (
        <View style={styles.chips}>
          {message.isUnverified && (
            <Chip tone="amber" icon="help-circle-outline" label={t('thread.unverified')} />
          )}
          {message.isAutomatic && <Chip icon="repeat" label={t('thread.automatic')} />}
        </View>
      )}
      {Boolean(message.quotedText) && <QuotedText text={message.quotedText} />}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 2 },
});
