import isEqual from 'lodash/isEqual';
import { memo } from 'react';

import SwipeActions from '../../components/SwipeActions';
import TicketRow from '../../components/ticket/TicketRow';
import { useHasDraft } from '../../hooks/useHasDraft';
import { useTicketActions } from './useTicketActions';

function InboxRow({ ticket, hasAssigneeAvatar }) {
  const actions = useTicketActions(ticket);
  const hasDraft = useHasDraft(ticket.id);

  function runAccessibilityAction({ nativeEvent }) {
    actions.find((action) => action.name === nativeEvent.actionName)?.onPress();
  }

  return (
    <SwipeActions actions={actions}>
      {(isOpen) => (
        <TicketRow
          disabled={isOpen}
          ticket={ticket}
          hasDraft={hasDraft}
          hasAssigneeAvatar={hasAssigneeAvatar}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={runAccessibilityAction}
        />
      )}
    </SwipeActions>
  );
}

// Compares by value, because a refetch that reorders the list replaces each moved ticket object.
export default memo(InboxRow, isEqual);
