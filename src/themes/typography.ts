/** One family per weight. With `fontWeight` set as well, Android falls back to the system font. */
export const FONTS = {
  regular: 'NotoSans_400Regular',
  medium: 'NotoSans_500Medium',
  bold: 'NotoSans_700Bold',
};

export const TEXT_STYLES = {
  name: { fontFamily: FONTS.bold, fontSize: 64 },
  prompt: { fontFamily: FONTS.bold, fontSize: 48 },
  clock: { fontFamily: FONTS.medium, fontSize: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 28 },
  lead: { fontFamily: FONTS.regular, fontSize: 24 },
  heading: { fontFamily: FONTS.bold, fontSize: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 15 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
