/** Android selects a custom font by file name, so each weight is its own family. */
export const fontFamilies = {
  latin: {
    medium: 'Poppins-Medium',
    semibold: 'Poppins-SemiBold',
    bold: 'Poppins-Bold',
  },
  arabic: {
    medium: 'IBMPlexSansArabic-Medium',
    semibold: 'IBMPlexSansArabic-SemiBold',
    bold: 'IBMPlexSansArabic-Bold',
  },
} as const;

export const textVariants = {
  display: {fontSize: 28, lineHeight: 34, weight: 'bold'},
  title: {fontSize: 20, lineHeight: 26, weight: 'bold'},
  heading: {fontSize: 16, lineHeight: 24, weight: 'semibold'},
  label: {fontSize: 14, lineHeight: 20, weight: 'semibold'},
  body: {fontSize: 14, lineHeight: 20, weight: 'medium'},
  captionStrong: {fontSize: 12, lineHeight: 16, weight: 'semibold'},
  caption: {fontSize: 12, lineHeight: 16, weight: 'medium'},
} as const;

export type TextVariant = keyof typeof textVariants;

/** Arabic ascenders and descenders are clipped below this line height ratio. */
export const ARABIC_LINE_HEIGHT_RATIO = 1.5;
export const MAX_FONT_SCALE = 2;
/** The header does not scroll, so its text grows less than the content. */
export const FIXED_BAR_FONT_SCALE = 1.2;
