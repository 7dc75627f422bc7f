import { useController } from 'react-hook-form';

import RowGroup from '../../components/RowGroup';
import AssigneeField from '../../components/ticket/AssigneeField';
import GroupField from '../../components/ticket/GroupField';
import PriorityField from '../../components/ticket/PriorityField';
import TagsField from '../../components/ticket/TagsField';
import { useGroups } from '../../hooks/useGroups';
import { useMembers } from '../../hooks/useMembers';
import { useTags } from '../../hooks/useTags';

export default function NewTicketProperties({ control }) {
  const membersQuery = useMembers();
  const groupsQuery = useGroups();
  const tagsQuery = useTags();
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: assigneeId } = useController({ control, name: 'assigneeId' });
  const { field: groupId } = useController({ control, name: 'groupId' });
  const { field: tags } = useController({ control, name: 'tags' });

  return (
    <>
      <PriorityField value={priority.value} onChange={priority.onChange} />
      <RowGroup>
        <AssigneeField
          query={membersQuery}
          value={assigneeId.value}
          onChange={assigneeId.onChange}
        />
        <GroupField query={groupsQuery} value={groupId.value} onChange={groupId.onChange} />
      </RowGroup>
      <TagsField suggestions={tagsQuery.data} value={tags.value} onChange={tags.onChange} />
    </>
  );
}
