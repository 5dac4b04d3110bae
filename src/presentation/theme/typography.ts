import { StyleSheet } from 'react-native';

/** Each weight is its own font family, so no style sets `fontWeight`. */
const fonts = {
  display: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 36, lineHeight: 44 },
  screenTitle: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  headerTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  article: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 27 },
  metadata: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  option: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tile: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  chip: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof typography;
