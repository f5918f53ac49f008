import type {TextStyle} from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  /** The screen edge. */
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  thumbnail: 8,
  card: 12,
  field: 14,
  sheet: 20,
  pill: 25,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  searchField: 50,
  tabBar: 56,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0px 1px 3px rgba(0, 0, 0, 0.08)',
  floating: '0px 2px 8px rgba(0, 0, 0, 0.16)',
  sheet: '0px -2px 16px rgba(0, 0, 0, 0.14)',
} as const;

export const durationsMs = {short: 150, medium: 250} as const;

/** Limits on the system text size. Titles grow less, as they do in both phones' own type scales. */
export const maxFontScales = {text: 2, title: 1.6, toolbar: 1.3} as const;

export const typography = {
  screenTitle: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  sheetTitle: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  cardTitle: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 23, fontWeight: '400'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  secondary: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  secondaryStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  /** Credits, badges and tab labels. */
  small: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
