import {hex as getContrastRatio} from 'wcag-contrast';
import {AVATAR_COLORS, COLOR_SCHEMES, TONES} from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'primaryText',
  'successText',
  'errorText',
  'warningText',
];
const SURFACE_TOKENS = ['background', 'barBackground', 'surface'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(foreground =>
    SURFACE_TOKENS.map(background => ({foreground, background})),
  ),
  ...Object.values(TONES),
  // The label of a selected tile.
  {foreground: 'text', background: 'primarySurface'},
];

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (schemeName, colors) => {
  test.each(TOKEN_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({foreground, background}) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});

test.each(AVATAR_COLORS)('initials on %s have a contrast of at least 4.5', avatarColor => {
  expect(getContrastRatio(COLOR_SCHEMES.dark.textOnAccent, avatarColor)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
