import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import RowGroup from '../../../components/RowGroup';
import AssigneeField from '../../../components/ticket/AssigneeField';
import GroupField from '../../../components/ticket/GroupField';
import PriorityField from '../../../components/ticket/PriorityField';
import StatusField from '../../../components/ticket/StatusField';
import TagsField from '../../../components/ticket/TagsField';
import { useServices } from '../../../context/ServicesProvider';
import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import { useGroups } from '../../../hooks/useGroups';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMembers } from '../../../hooks/useMembers';
import { useIsAdmin } from '../../../hooks/useMemberships';
import { useRefetchWithoutSocket } from '../../../hooks/useRefetchWithoutSocket';
import { useTags } from '../../../hooks/useTags';
import { useUpdateTicket } from '../../../hooks/useUpdateTicket';
import { canReassign } from '../../../utils/tickets';
import { usePropertiesForm } from './usePropertiesForm';

/** Mounted only while it is open, so each opening starts without edits. */
export default function PropertiesSheet({ ticket, onClose }) {
  const { t } = useTranslation('ticket');
  const { haptics } = useServices();
  const membersQuery = useMembers();
  const groupsQuery = useGroups();
  const tagsQuery = useTags();
  const updateTicket = useUpdateTicket(ticket.id);
  const refetchWithoutSocket = useRefetchWithoutSocket();
  const { values, changes, setField, setTags } = usePropertiesForm(ticket);
  const isReassignable = canReassign(ticket, { userId: useCurrentUserId(), isAdmin: useIsAdmin() });
  const isOffline = useIsOffline();
  const isClosed = ticket.status === 'closed';
  const isReadOnly = isClosed || isOffline;
  const changeCount = Object.keys(changes).length;

  const fieldProps = mapValues(values, (value, field) => ({
    value,
    onChange: (editedValue) => setField(field, editedValue),
    isDisabled: isReadOnly,
  }));
  const assignmentLock = !isReassignable &&
    !isClosed && { isDisabled: true, hint: t('properties.reassignHint') };

  function saveChanges() {
    updateTicket.mutate(changes, {
      onSuccess() {
        haptics.playLightImpact();
        refetchWithoutSocket();
        onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={updateTicket.error} />
      <Button
        label={
          changeCount > 0 ? t('properties.save', { count: changeCount }) : t('common:actions.save')
        }
        isLoading={updateTicket.isPending}
        isDisabled={changeCount === 0 || isOffline}
        onPress={saveChanges}
      />
    </>
  );

  return (
    <FormSheet
      isOpen
      isDirty={changeCount > 0 && !isClosed}
      onClose={onClose}
      title={t('properties.title')}
      closeLabel={isClosed ? t('common:actions.close') : t('common:actions.cancel')}
      footer={!isClosed && footer}
    >
      {isOffline && !isClosed && <OfflineNotice />}
      {isClosed ? (
        <Notice icon="lock-closed" message={t('closed.title')} />
      ) : (
        <StatusField savedValue={ticket.status} {...fieldProps.status} />
      )}
      <PriorityField {...fieldProps.priority} />
      <RowGroup isPlain>
        <AssigneeField query={membersQuery} {...fieldProps.assigneeId} {...assignmentLock} />
        <GroupField query={groupsQuery} {...fieldProps.groupId} {...assignmentLock} />
      </RowGroup>
      <TagsField suggestions={tagsQuery.data} {...fieldProps.tags} onChange={setTags} />
    </FormSheet>
  );
}
