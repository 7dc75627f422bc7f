import { Children, createContext, isValidElement, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useLayoutDirection } from '../hooks/useLayoutDirection';
import { getTextDirection, isolateLtr } from '../utils/bidi';

const IsNestedContext = createContext(false);

/**
 * Themed text. A nested Text inherits every style that it does not set.
 *
 * @param {object} props
 * @param {string} [props.color] A key of the theme's `colors`.
 * @param {'ltr' | 'content'} [props.direction] "content" follows the first letter. Defaults to the layout direction.
 * @param {'start' | 'center' | 'end' | 'content'} [props.align] "content" is the side on which `direction` starts.
 */
export default function Text({
  variant,
  weight,
  color,
  tone,
  align = 'start',
  direction,
  style,
  children,
  ...textProps
}) {
  const { colors, tones } = useTheme();
  const { direction: layoutDirection, isRTL } = useLayoutDirection();
  const isNested = useContext(IsNestedContext);

  const ownDirection =
    direction === 'content' ? getTextDirection(getPlainText(children)) : direction;
  const writingDirection = ownDirection ?? layoutDirection;
  const contentAlignment = writingDirection === layoutDirection ? 'start' : 'end';
  // Android ignores writingDirection, so a string without letters, such as a phone number, needs an isolate.
  const needsIsolate = isRTL && direction === 'ltr' && typeof children === 'string';

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          !isNested && [
            styles.body,
            styles[align === 'content' ? contentAlignment : align],
            { color: colors.text, writingDirection },
          ],
          variant && styles[variant],
          weight && { fontFamily: FONTS[weight] },
          color && { color: colors[color] },
          tone && { color: tones[tone].text },
          style,
        ]}
        {...textProps}
      >
        {needsIsolate ? isolateLtr(children) : children}
      </NativeText>
    </IsNestedContext>
  );
}

function getPlainText(children) {
  return Children.toArray(children)
    .map((child) => (isValidElement(child) ? getPlainText(child.props.children) : child))
    .join('');
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // React Native swaps "left" and "right" for Text in an RTL layout.
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
