import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import HeaderGradient from './HeaderGradient';
import HeroTitle from './HeroTitle';
import TitleBar from './TitleBar';

// Keeps the submit button under the focused field visible above the keyboard.
const HERO_KEYBOARD_OFFSET = 150;

/**
 * The gradient header and the rounded panel that overlaps it.
 *
 * @param {object} props
 * @param {'compact' | 'large' | 'hero'} [props.variant] In "hero", the header scrolls with `children` and `footer`.
 */
export default function Screen({
  variant = 'compact',
  title,
  titleDirection,
  titleHint,
  onTitlePress,
  subtitle,
  onBack,
  hasBackButton = variant === 'compact' || Boolean(onBack),
  actions,
  headerContent,
  footer,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const headerStyle = [
    styles.header,
    { paddingTop: Math.max(insets.top + SPACING.sm, SPACING.lg) },
  ];

  if (variant === 'hero') {
    return (
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={HERO_KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.heroContent}
      >
        <HeaderGradient style={headerStyle}>
          {hasBackButton && <TitleBar hasBackButton onBack={onBack} />}
          <HeroTitle title={title} subtitle={subtitle} />
          {headerContent}
        </HeaderGradient>
        <View
          style={[styles.panel, styles.heroPanel, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
          {footer && <View style={styles.heroFooter}>{footer}</View>}
        </View>
      </KeyboardAwareScrollView>
    );
  }

  return (
    <View style={styles.screen}>
      <HeaderGradient style={headerStyle}>
        <TitleBar
          title={title}
          titleDirection={titleDirection}
          titleHint={titleHint}
          onTitlePress={onTitlePress}
          subtitle={subtitle}
          isLarge={variant === 'large'}
          hasBackButton={hasBackButton}
          onBack={onBack}
          actions={actions}
        />
        {headerContent}
      </HeaderGradient>
      <View style={[styles.panel, styles.fixedPanel]}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.screen,
      paddingBottom: RADIUS.panel + 14,
    },
    panel: {
      marginTop: -RADIUS.panel,
      borderTopStartRadius: RADIUS.panel,
      borderTopEndRadius: RADIUS.panel,
      backgroundColor: colors.background,
    },
    fixedPanel: { flex: 1, overflow: 'hidden' },
    heroContent: { flexGrow: 1 },
    heroPanel: {
      flexGrow: 1,
      gap: SPACING.lg,
      paddingTop: RADIUS.panel,
      paddingHorizontal: SPACING.xl,
    },
    heroFooter: { marginTop: 'auto' },
  });
