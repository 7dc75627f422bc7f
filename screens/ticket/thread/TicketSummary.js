import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import ChannelChip from '../../../components/ticket/ChannelChip';
import { SPACING } from '../../../constants/tokens';

// The header has two lines, which a longer subject can overflow.
const MAX_HEADER_SUBJECT_LENGTH = 40;

/** The start of a thread: what the header has no room for. */
export default function TicketSummary({ ticket, onCustomerPress }) {
  const { t } = useTranslation('ticket');
  const navigation = useNavigation();
  const { requester, followUpOf } = ticket;

  return (
    <RowGroup>
      <Row
        leading={<Avatar name={requester.name} />}
        title={requester.name}
        titleDirection="content"
        subtitle={requester.email}
        subtitleDirection="ltr"
        accessibilityHint={t('openCustomer')}
        onPress={onCustomerPress}
      />
      {followUpOf && (
        <Row
          icon="link-outline"
          title={t('followUpOf', { number: followUpOf.number })}
          onPress={() => navigation.navigate('Ticket', { ticketId: followUpOf.id })}
        />
      )}
      <View style={styles.details}>
        {ticket.subject.length > MAX_HEADER_SUBJECT_LENGTH && (
          <Text selectable weight="medium" direction="content" align="content">
            {ticket.subject}
          </Text>
        )}
        <View style={styles.chips}>
          <ChannelChip channel={ticket.channel} />
          {requester.organization && (
            <Chip icon="business-outline" label={requester.organization} />
          )}
          {ticket.tags.map((tag) => (
            <Chip key={tag} isOutlined label={tag} />
          ))}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingVertical: SPACING.cardGap },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
