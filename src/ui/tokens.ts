import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F7F2E9',
  card: '#FFFDF7',
  sheet: '#FBF6EC',
  track: '#F0EDE2',
  text: '#453E35',
  secondaryText: '#6E6355',
  accentText: '#A0522F',
  accentSurface: '#FAEBDF',
  primary: '#B05C3A',
  onPrimary: '#FFFDF7',
  danger: '#9E4A35',
  greenBadge: '#E7EDE1',
  onGreenBadge: '#4F6851',
  amberBadge: '#F7E7D4',
  onAmberBadge: '#8A5429',
  inverseSurface: '#453E35',
  onInverseSurface: '#F7F0E4',
  inverseAccent: '#F2C08C',
  gold: '#D9A32E',
  divider: 'rgba(120, 100, 75, 0.14)',
  controlOutline: '#968975',
  scrim: 'rgba(45, 36, 28, 0.45)',
  shadow: 'rgba(105, 84, 60, 0.09)',
  floatingShadow: 'rgba(105, 84, 60, 0.2)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#211E26',
  card: '#2D2933',
  sheet: '#28242E',
  track: '#39343F',
  text: '#F7F0E4',
  secondaryText: '#C4B8A8',
  accentText: '#EBA57F',
  accentSurface: '#483636',
  primary: '#EBA57F',
  onPrimary: '#211E26',
  danger: '#F0A08C',
  greenBadge: '#303B32',
  onGreenBadge: '#B5CBAE',
  amberBadge: '#463527',
  onAmberBadge: '#F2C08C',
  inverseSurface: '#4D4655',
  onInverseSurface: '#F7F0E4',
  inverseAccent: '#F2C08C',
  gold: '#EDBE55',
  divider: 'rgba(247, 240, 228, 0.1)',
  controlOutline: '#857C8C',
  scrim: 'rgba(10, 8, 14, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  floatingShadow: 'rgba(0, 0, 0, 0.45)',
};

/** Chart fills, equal in both themes. Their contrast is too low for text. */
export const CHART_COLORS = {
  terracotta: '#C4704E',
  peach: '#E0A375',
  amber: '#C98A3F',
  sage: '#8CA58A',
  lightSage: '#A9BC9B',
};

export const SPACING = { xs: 4, sm: 8, md: 13, card: 18, screen: 20, xl: 28 };
export const RADII = { block: 16, card: 24, sheet: 30, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const READABLE_WIDTH = 640;
export const TWO_PANE_WIDTH = 1100;

/** Android requires one font family per weight. */
export const FONT_FAMILIES = {
  '200': 'Nunito_200ExtraLight',
  '300': 'Nunito_300Light',
  '400': 'Nunito_400Regular',
  '600': 'Nunito_600SemiBold',
  '700': 'Nunito_700Bold',
  '800': 'Nunito_800ExtraBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TYPOGRAPHY = {
  hero: { fontWeight: '200', fontSize: 72, letterSpacing: -2 },
  figure: { fontWeight: '300', fontSize: 32, lineHeight: 42, letterSpacing: -0.5 },
  screenTitle: { fontWeight: '700', fontSize: 21, lineHeight: 28 },
  cardTitle: { fontWeight: '700', fontSize: 16, lineHeight: 22 },
  body: { fontWeight: '400', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontWeight: '600', fontSize: 15, lineHeight: 21 },
  control: { fontWeight: '700', fontSize: 14, lineHeight: 19 },
  caption: { fontWeight: '600', fontSize: 13, lineHeight: 18 },
  small: { fontWeight: '700', fontSize: 12, lineHeight: 16 },
  micro: { fontWeight: '700', fontSize: 11, lineHeight: 15 },
  sectionLabel: {
    fontWeight: '800',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
