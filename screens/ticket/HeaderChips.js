import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Chip from '../../components/Chip';
import PriorityChip from '../../components/ticket/PriorityChip';
import SlaLabel from '../../components/ticket/SlaLabel';
import StatusChip from '../../components/ticket/StatusChip';
import { useAssigneeLabel } from '../../components/ticket/useAssigneeLabel';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import { useTicketActions } from '../inbox/useTicketActions';

export default function HeaderChips({ ticket, onPress }) {
  const { t } = useTranslation('ticket');
  const takeAction = useTicketActions(ticket).find(({ name }) => name === 'take');
  const canTake = Boolean(takeAction) && !ticket.assigneeId;
  const assigneeLabel = useAssigneeLabel(ticket);

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={[styles.scrollArea, !canTake && styles.fullWidth]}
      >
        <Touchable accessibilityHint={t('properties.title')} onPress={onPress} style={styles.chips}>
          <StatusChip status={ticket.status} />
          <PriorityChip priority={ticket.priority} />
          <SlaLabel ticket={ticket} />
          {!canTake && <Chip icon="person-outline" label={assigneeLabel} />}
          {ticket.groupName && <Chip icon="people-outline" label={ticket.groupName} />}
        </Touchable>
      </ScrollView>
      {canTake && (
        <Button
          variant="header"
          icon={takeAction.icon}
          label={takeAction.label}
          onPress={takeAction.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The margins let the chips scroll to the screen's edges, and give them a 44 pt touch target.
  scrollArea: { marginStart: -SPACING.screen, marginVertical: -SPACING.cardGap },
  fullWidth: { marginEnd: -SPACING.screen },
  chips: {
    flexDirection: 'row',
    gap: 6,
    paddingVertical: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
  },
});
