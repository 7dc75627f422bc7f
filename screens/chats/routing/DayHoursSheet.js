import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FieldError from '../../../components/FieldError';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import OptionPills from '../../../components/OptionPills';
import SwitchRow from '../../../components/SwitchRow';
import TimeField from '../../../components/TimeField';
import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesProvider';
import { useUpdateChatRouting } from '../../../hooks/useChatRouting';
import { isOvernight, parseDayHours, serializeDayHours } from './dayHours';

const MODES = ['custom', 'allDay', 'closed'];

/** Open while mounted, so that each opening starts from the saved hours. */
export default function DayHoursSheet({ weekday, title, workingHours, onClose }) {
  const { t } = useTranslation('chats');
  const { haptics } = useServices();
  const mutation = useUpdateChatRouting();
  const savedValues = { ...parseDayHours(workingHours[weekday]), appliesToOpenDays: false };
  const [values, setValues] = useState(savedValues);
  const { mode, start, end, appliesToOpenDays } = values;
  const isDirty = !isEqual(values, savedValues);
  const hasEqualTimes = mode === 'custom' && start === end;
  const createSetter = (name) => (value) => setValues((current) => ({ ...current, [name]: value }));

  function saveHours() {
    const hours = serializeDayHours(values);
    const otherDays =
      hours && appliesToOpenDays ? mapValues(workingHours, () => hours) : workingHours;
    mutation.mutate(
      { workingHours: { ...otherDays, [weekday]: hours } },
      {
        onSuccess() {
          haptics.playLightImpact();
          onClose();
        },
      },
    );
  }

  return (
    <FormSheet
      isOpen
      isDirty={isDirty}
      onClose={onClose}
      title={title}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={mutation.isPending}
            isDisabled={!isDirty || hasEqualTimes}
            onPress={saveHours}
          />
        </>
      }
    >
      <OptionPills
        isLabelHidden
        label={t('routing.hours.title')}
        options={MODES.map((value) => ({ value, label: t(`routing.hours.modes.${value}`) }))}
        value={mode}
        onChange={createSetter('mode')}
      />
      {mode === 'custom' && (
        <View style={styles.times}>
          <TimeField
            label={t('routing.hours.opens')}
            value={start}
            onChange={createSetter('start')}
            style={styles.time}
          />
          <TimeField
            label={t('routing.hours.closes')}
            value={end}
            onChange={createSetter('end')}
            style={styles.time}
          />
        </View>
      )}
      {hasEqualTimes && <FieldError message={t('routing.hours.equalTimes')} />}
      {isOvernight(values) && <Notice icon="moon" message={t('routing.hours.overnight')} />}
      {mode !== 'closed' && (
        <SwitchRow
          title={t('routing.hours.applyToOpenDays')}
          value={appliesToOpenDays}
          onValueChange={createSetter('appliesToOpenDays')}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: SPACING.cardGap },
  time: { flex: 1 },
});
