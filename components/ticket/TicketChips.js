import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import Chip from '../Chip';
import ChannelChip from './ChannelChip';
import PriorityChip from './PriorityChip';
import StatusChip from './StatusChip';

const MAX_VISIBLE_TAG_COUNT = 2;

export default function TicketChips({ ticket }) {
  const { formatNumber } = useFormatters();
  const hiddenTagCount = ticket.tags.length - MAX_VISIBLE_TAG_COUNT;

  return (
    <View style={styles.chips}>
      <StatusChip status={ticket.status} />
      <PriorityChip priority={ticket.priority} />
      <ChannelChip channel={ticket.channel} />
      {Boolean(ticket.groupName) && <Chip icon="people-outline" label={ticket.groupName} />}
      {ticket.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
        <Chip key={tag} isOutlined label={tag} />
      ))}
      {hiddenTagCount > 0 && <Chip isOutlined label={`+${formatNumber(hiddenTagCount)}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
