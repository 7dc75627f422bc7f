import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { PAUSE_LENGTHS } from '../../../constants/notifications';
import { useUpcomingTimeText } from '../../../hooks/useUpcomingTimeText';

export default function PauseCard({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const { describeEnd } = useUpcomingTimeText();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = PAUSE_LENGTHS.map((value) => ({
    value,
    label: t(`pause.length.${value}`),
    icon: value === 'until_morning' ? 'sunny-outline' : 'time-outline',
    tone: 'violet',
  }));

  return (
    <>
      <RowGroup>
        {prefs.pausedUntil ? (
          <Row
            icon="pause"
            tone="amber"
            title={t('summary.paused')}
            subtitle={t('pause.until', { end: describeEnd(prefs.pausedUntil) })}
            trailing={
              <Button
                variant="accent"
                size="small"
                label={t('pause.resume')}
                isDisabled={isDisabled}
                onPress={() => onChange({ pause: 'none' })}
              />
            }
          />
        ) : (
          <Row
            icon="pause"
            tone="violet"
            title={t('pause.title')}
            value={t('pause.off')}
            isDisabled={isDisabled}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </RowGroup>
      <OptionSheet
        isOpen={isChoosing}
        title={t('pause.title')}
        subtitle={t('pause.hint')}
        options={options}
        onSelect={(pause) => onChange({ pause })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
