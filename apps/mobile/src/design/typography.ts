import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` on a bundled font. */
export const fontFamilies = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

const { light, regular, semibold, bold } = fontFamilies;

export const typography = {
  timer: {
    fontFamily: light,
    fontSize: 72,
    lineHeight: 84,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 39, letterSpacing: -1.1 },
  screenTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  contextTitle: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodySmall: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Has no `lineHeight`, which misplaces the text of a single-line input on iOS. */
export const inputTypography = { fontFamily: regular, fontSize: 16 } satisfies TextStyle;
