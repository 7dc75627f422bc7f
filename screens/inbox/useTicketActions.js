import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesProvider';
import { useCurrentUserId } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsAdmin } from '../../hooks/useMemberships';
import { useUpdateTicket } from '../../hooks/useUpdateTicket';
import { getErrorMessage } from '../../i18n/errorMessage';
import { canReassign, isResolved } from '../../utils/tickets';
import { showErrorToast, showSuccessToast } from '../../utils/toast';

/** Returns the quick actions that the user can apply to `ticket` now. Each offers Undo. */
export function useTicketActions(ticket) {
  const { t } = useTranslation('inbox');
  const { haptics } = useServices();
  const userId = useCurrentUserId();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const { mutateAsync: updateTicket } = useUpdateTicket(ticket.id);
  const { number } = ticket;

  function showError(error) {
    showErrorToast(getErrorMessage(error));
  }

  async function applyChanges({ changes, undoChanges, message }) {
    try {
      await updateTicket(changes);
      haptics.playLightImpact();
      showSuccessToast(message, {
        label: t('common:actions.undo'),
        onPress: () => updateTicket(undoChanges).catch(showError),
      });
    } catch (error) {
      showError(error);
    }
  }

  const takeAction = {
    name: 'take',
    label: t('actions.take'),
    icon: 'person-add-outline',
    tone: 'teal',
    onPress: () =>
      applyChanges({
        changes: { assigneeId: userId },
        undoChanges: { assigneeId: ticket.assigneeId ?? null },
        message: t('actions.taken', { number }),
      }),
  };
  const solveAction = {
    name: 'solve',
    label: t('actions.solve'),
    icon: 'checkmark-circle-outline',
    tone: 'green',
    onPress: () =>
      applyChanges({
        changes: { status: 'solved' },
        undoChanges: { status: ticket.status === 'new' ? 'open' : ticket.status },
        message: t('actions.solved', { number }),
      }),
  };
  const canTake = ticket.assigneeId !== userId && canReassign(ticket, { userId, isAdmin });

  if (isOffline || isResolved(ticket)) {
    return [];
  }
  return canTake ? [takeAction, solveAction] : [solveAction];
}
