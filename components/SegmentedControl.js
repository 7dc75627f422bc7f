import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useFormatters } from '../hooks/useFormatters';
import Text from './Text';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

const VARIANT_COLORS = {
  header: {
    track: 'headerControl',
    text: 'onHeader',
    selection: 'headerSelected',
    selectedText: 'onHeaderSelected',
  },
  surface: {
    track: 'controlFill',
    text: 'secondaryText',
    selection: 'selectedSegment',
    selectedText: 'primary',
  },
};

export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  variant = 'header',
  style,
}) {
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const colorKeys = VARIANT_COLORS[variant];

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[colorKeys.track] }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const textColor = isSelected ? colorKeys.selectedText : colorKeys.text;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors[colorKeys.selection] },
              ]}
            >
              <Text
                weight="semibold"
                color={textColor}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={0.8}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.count > 0 && (
                <Text
                  variant="secondary"
                  weight="medium"
                  color={textColor}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {formatNumber(option.count)}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
