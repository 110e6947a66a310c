import type { TextStyle } from 'react-native';

export const fontFamilies = {
  displayMedium: 'Fredoka_500Medium',
  displaySemiBold: 'Fredoka_600SemiBold',
  displayBold: 'Fredoka_700Bold',
  regular: 'NunitoSans_400Regular',
  semiBold: 'NunitoSans_600SemiBold',
  bold: 'NunitoSans_700Bold',
} as const;

export const textStyles = {
  screenTitle: { fontFamily: fontFamilies.displayBold, fontSize: 32, lineHeight: 40 },
  headlineAmount: { fontFamily: fontFamilies.displayBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.displaySemiBold, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: fontFamilies.displayMedium, fontSize: 18, lineHeight: 24 },
  tileTitle: { fontFamily: fontFamilies.displayMedium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  amount: {
    fontFamily: fontFamilies.bold,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 18 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18 },
  groupLabel: {
    fontFamily: fontFamilies.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Titles are already large, so they grow less than other text, as the system's own do. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.5,
  headlineAmount: 1.5,
  heading: 1.5,
};
