import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import OptionSheet from '../../../components/OptionSheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { SELECTABLE_STATUSES, STATUS_TONES } from '../../../constants/tickets';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeProvider';

const STATUS_ICONS = { open: 'ellipse-outline', pending: 'hourglass-outline', solved: 'checkmark' };

/** Chooses the status that commits with the message. `status` is undefined while none is queued. */
export default function NextStatusButton({ status, isDisabled, onChange }) {
  const { t } = useTranslation('ticket');
  const { tones } = useTheme();
  const [isChoosing, setIsChoosing] = useState(false);
  const title = t('composer.nextStatus.title');
  const options = [
    {
      value: undefined,
      label: t('composer.nextStatus.unchanged'),
      icon: 'remove',
      tone: 'neutral',
    },
    ...SELECTABLE_STATUSES.map((value) => ({
      value,
      label: t(`inbox:status.${value}`),
      icon: STATUS_ICONS[value],
      tone: STATUS_TONES[value],
    })),
  ];
  const { label, tone } = options.find(({ value }) => value === status) ?? options[0];

  return (
    <>
      <Touchable
        aria-label={t('common:labelledValue', { label: title, value: label })}
        isDisabled={isDisabled}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
          <Text
            variant="chip"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {t('composer.nextStatus.button')}
          </Text>
          <Icon name="chevron-down" size={12} tone={tone} />
        </View>
      </Touchable>
      <OptionSheet
        isOpen={isChoosing}
        title={title}
        subtitle={t('composer.nextStatus.hint')}
        options={options}
        value={status}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginEnd: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: SPACING.sm,
    paddingStart: SPACING.cardGap,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
