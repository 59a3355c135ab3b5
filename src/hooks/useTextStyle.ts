import type {TextStyle} from 'react-native';
import type {ColorName} from '../constants/theme';
import {
  ARABIC_LINE_HEIGHT_RATIO,
  fontFamilies,
  textVariants,
  type TextVariant,
} from '../constants/typography';
import {useTheme} from './useTheme';

export function useTextStyle(
  variant: TextVariant,
  color: ColorName,
): TextStyle {
  const {colors, isRtl} = useTheme();
  const {fontSize, lineHeight, weight} = textVariants[variant];
  return {
    color: colors[color],
    fontFamily: fontFamilies[isRtl ? 'arabic' : 'latin'][weight],
    fontSize,
    lineHeight: isRtl ? fontSize * ARABIC_LINE_HEIGHT_RATIO : lineHeight,
    writingDirection: isRtl ? 'rtl' : 'ltr',
  };
}
