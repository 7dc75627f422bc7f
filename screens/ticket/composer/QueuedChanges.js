import omit from 'lodash/omit';
import without from 'lodash/without';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import PriorityChip from '../../../components/ticket/PriorityChip';
import StatusChip from '../../../components/ticket/StatusChip';
import { useGroups } from '../../../hooks/useGroups';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { useMembers } from '../../../hooks/useMembers';

/** The field changes that commit with the message, as removable chips. */
export default function QueuedChanges({ changes, onChange }) {
  const { t } = useTranslation('ticket');
  const joinDetails = useJoinDetails();
  const { status, priority, assigneeId, groupId, tags, addedTags = [] } = changes;
  const { data: members } = useMembers({ enabled: Boolean(assigneeId), refetchOnMount: false });
  const { data: groups } = useGroups({ enabled: Boolean(groupId), refetchOnMount: false });

  if (Object.keys(changes).length === 0) {
    return null;
  }

  const assigneeName =
    members?.find(({ userId }) => userId === assigneeId)?.displayName ?? t('inbox:fields.assignee');
  const groupName = groups?.find(({ id }) => id === groupId)?.name ?? t('inbox:fields.group');
  const removeField = (field) => onChange(omit(changes, field));

  function removeAddedTag(tag) {
    if (addedTags.length === 1) {
      removeField('addedTags');
    } else {
      onChange({ ...changes, addedTags: without(addedTags, tag) });
    }
  }

  return (
    <View style={styles.changes}>
      <Text variant="secondary" color="secondaryText">
        {t('composer.queuedChanges')}
      </Text>
      {status && <StatusChip status={status} onRemove={() => removeField('status')} />}
      {priority && <PriorityChip priority={priority} onRemove={() => removeField('priority')} />}
      {assigneeId !== undefined && (
        <Chip
          icon="person-outline"
          label={assigneeId ? assigneeName : t('inbox:fields.noAssignee')}
          onRemove={() => removeField('assigneeId')}
        />
      )}
      {groupId !== undefined && (
        <Chip
          icon="people-outline"
          label={groupId ? groupName : t('inbox:fields.noGroup')}
          onRemove={() => removeField('groupId')}
        />
      )}
      {tags && (
        <Chip
          isOutlined
          label={
            tags.length > 0
              ? t('composer.replaceTags', { tags: joinDetails(tags) })
              : t('composer.clearTags')
          }
          onRemove={() => removeField('tags')}
        />
      )}
      {addedTags.map((tag) => (
        <Chip key={tag} isOutlined label={tag} onRemove={() => removeAddedTag(tag)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
