export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  screen: 16,
  cardGap: 10,
  cardPadding: 14,
};

export const RADIUS = { chip: 8, control: 12, button: 14, card: 16, panel: 28, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;

// For text whose container neither scrolls nor wraps, such as the header.
export const MAX_COMPACT_FONT_SCALE = 1.4;

export const TRANSITION_DURATION_MS = 200;

// One family per weight: Android replaces a runtime-loaded font with the system font at fontWeight >= 700.
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
};
