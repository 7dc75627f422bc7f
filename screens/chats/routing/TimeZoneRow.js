import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import TimeZoneSheet from '../../../components/TimeZoneSheet';
import { useTimeZoneLabel } from '../../../hooks/useTimeZoneLabel';
import { useImmediateSave } from './useImmediateSave';

export default function TimeZoneRow({ timeZone, isDisabled }) {
  const { t } = useTranslation('chats');
  const { pendingChanges, saveChanges } = useImmediateSave();
  const [isOpen, setIsOpen] = useState(false);
  const selectedTimeZone = pendingChanges?.timezone ?? timeZone;
  const label = useTimeZoneLabel(selectedTimeZone);

  return (
    <>
      <Row
        icon="globe-outline"
        title={t('routing.timeZone')}
        value={label}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <TimeZoneSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={selectedTimeZone}
        onSelect={(timezone) => saveChanges({ timezone })}
      />
    </>
  );
}
