import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import TimeZoneSheet from '../../../components/TimeZoneSheet';
import { useDeviceTimeZone } from '../../../hooks/useDeviceSetting';
import { useTimeZoneLabel } from '../../../hooks/useTimeZoneLabel';

export default function QuietTimeZoneRow({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const deviceTimeZone = useDeviceTimeZone();
  const label = useTimeZoneLabel(prefs.quietTz);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Row
        title={t('timeZone.title')}
        subtitle={prefs.isQuietTzPinned ? t('timeZone.pinned') : t('timeZone.automatic')}
        value={label}
        isDisabled={isDisabled}
        onPress={() => setIsChoosing(true)}
      />
      <TimeZoneSheet
        isOpen={isChoosing}
        value={prefs.isQuietTzPinned ? prefs.quietTz : null}
        deviceTimeZone={deviceTimeZone}
        onSelect={(quietTz) => onChange({ quietTz })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
