import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '../../constants/auth';
import { SPACING } from '../../constants/tokens';
import { useLayoutDirection } from '../../hooks/useLayoutDirection';
import { parseCodeInput } from '../../utils/oneTimeCode';
import InputFrame from '../InputFrame';
import Text from '../Text';
import TextInput from '../TextInput';

/** Six boxes under one invisible input, so that paste, autofill and screen readers see one field. */
export default function CodeInput({ value, onChange, isInvalid, isDisabled, autoFocus }) {
  const { t } = useTranslation('auth');
  const { isRTL } = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={[styles.boxes, isRTL && styles.leftToRightBoxes]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={index === activeIndex}
            isInvalid={isInvalid}
            isDisabled={isDisabled}
            style={styles.box}
          >
            <Text variant="title" weight="semibold" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </InputFrame>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        aria-invalid={isInvalid}
        aria-disabled={isDisabled}
        editable={!isDisabled}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        inputMode="numeric"
        direction="ltr"
        value={value}
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  leftToRightBoxes: { flexDirection: 'row-reverse' },
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity below 0.01, which would prevent pasting.
  input: { opacity: 0.02, color: 'transparent' },
});
