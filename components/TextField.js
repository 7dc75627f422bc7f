import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useFormatters } from '../hooks/useFormatters';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import Icon from './Icon';
import InputFrame from './InputFrame';
import Text from './Text';
import TextInput from './TextInput';

/**
 * @param {object} props
 * @param {string} [props.error] Replaces `hint` under the field.
 * @param {{count: number, limit: number}} [props.counter]
 */
export default function TextField({
  label,
  error,
  hint,
  counter,
  icon,
  trailing,
  toolbar,
  frameStyle,
  multiline,
  isDisabled = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { formatNumber } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      {toolbar}
      <InputFrame
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        isDisabled={isDisabled}
        style={frameStyle}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          multiline={multiline}
          editable={!isDisabled}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </InputFrame>
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="secondary" color="secondaryText">
                {hint}
              </Text>
            )}
          </View>
          {counter && (
            <Text
              variant="secondary"
              color={counter.count > counter.limit ? 'danger' : 'secondaryText'}
            >
              {`${formatNumber(counter.count)} / ${formatNumber(counter.limit)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { flex: 1, minHeight: 50 },
  multilineInput: { minHeight: 116, maxHeight: 220, paddingVertical: SPACING.md },
  trailing: { marginEnd: -SPACING.cardGap },
  footer: { flexDirection: 'row', gap: SPACING.md, marginHorizontal: 2 },
  message: { flex: 1 },
});
