import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { isSlotConflict } from '../../utils/bookings';

/** The submit button of `mutation`, under the reason why it failed or cannot run. */
export default function BookingFooter({ mutation, isDisabled = false, ...buttonProps }) {
  const { t } = useTranslation('calendar');
  const isOffline = useIsOffline();

  function renderNotice() {
    if (isOffline) {
      return <OfflineNotice />;
    }
    if (isSlotConflict(mutation.error)) {
      return (
        <Notice
          variant="warning"
          title={t('slots.conflictTitle')}
          message={t('slots.conflictMessage')}
        />
      );
    }
    return <ErrorNotice error={mutation.error} namespace="calendar" />;
  }

  return (
    <>
      {renderNotice()}
      <Button
        isLoading={mutation.isPending}
        isDisabled={isDisabled || isOffline}
        {...buttonProps}
      />
    </>
  );
}
