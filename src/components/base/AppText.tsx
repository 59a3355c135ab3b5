import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../../constants/theme';
import {MAX_FONT_SCALE, type TextVariant} from '../../constants/typography';
import {useTextStyle} from '../../hooks/useTextStyle';

type AppTextProps = TextProps & {variant?: TextVariant; color?: ColorName};

export function AppText({
  variant = 'body',
  color = 'foreground',
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = useTextStyle(variant, color);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
