import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import FieldLabel from './FieldLabel';
import OptionPill from './OptionPill';

const CELL_PADDING = 3;

/** A single choice, or a multiple choice if `value` is an array. Without `columnCount`, pills share each line. */
export default function OptionPills({
  options,
  value,
  onChange,
  label,
  isLabelHidden = false,
  columnCount,
  isDisabled,
}) {
  const isMultiple = Array.isArray(value);
  const cellWidthStyle = columnCount
    ? { width: `${Math.floor(10000 / columnCount) / 100}%` }
    : styles.flexibleCell;

  return (
    <View style={styles.field}>
      {Boolean(label) && !isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={[styles.cell, cellWidthStyle]}>
            <OptionPill
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-label={option.accessibilityLabel}
              label={option.label}
              isSelected={isMultiple ? value.includes(option.value) : value === option.value}
              isDisabled={isDisabled}
              hitSlop={CELL_PADDING}
              onPress={() => onChange(isMultiple ? xor(value, [option.value]) : option.value)}
              style={columnCount && styles.fixedPill}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  flexibleCell: { flexGrow: 1 },
  fixedPill: { flexGrow: 1, paddingHorizontal: 0 },
});
