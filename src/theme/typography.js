// iOS selects a bundled font by its PostScript name, so each weight is a family of its own.
export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

// `maxFontScale` limits Dynamic Type: reading sizes double, and display sizes grow less.
export const TEXT_VARIANTS = {
  tabLabel: {fontSize: 12, lineHeight: 16, weight: 'medium', maxFontScale: 1.3},
  caption: {fontSize: 13, lineHeight: 18, weight: 'regular', maxFontScale: 2},
  secondary: {fontSize: 15, lineHeight: 20, weight: 'regular', maxFontScale: 2},
  body: {fontSize: 17, lineHeight: 23, weight: 'regular', maxFontScale: 2},
  cardTitle: {fontSize: 17, lineHeight: 23, weight: 'semiBold', maxFontScale: 1.6},
  heading: {fontSize: 22, lineHeight: 28, weight: 'semiBold', maxFontScale: 1.6},
  transcript: {fontSize: 26, lineHeight: 33, weight: 'medium', maxFontScale: 1.4},
  title: {fontSize: 34, lineHeight: 41, weight: 'bold', maxFontScale: 1.4},
  countdownDigit: {fontSize: 64, lineHeight: 76, weight: 'bold', maxFontScale: 1},
};

// The limit for text in bars and other areas that do not scroll, as in the system's own bars.
export const FIXED_AREA_FONT_SCALE = 1.3;
