import {View} from 'react-native';
import type {IconGlyph} from '../../constants/icons';
import type {ColorName} from '../../constants/theme';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';

type IconDiscProps = {
  icon: IconGlyph;
  size?: number;
  /** A pastel from `discColors` or a club's colour. Defaults to the inset colour. */
  backgroundColor?: string;
  iconColor?: ColorName;
};

export function IconDisc({
  icon,
  size = 44,
  backgroundColor,
  iconColor = backgroundColor ? 'ink' : 'foreground',
}: IconDiscProps) {
  const {colors} = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: backgroundColor ?? colors.inset,
      }}>
      <Icon glyph={icon} size={size / 2} color={iconColor} />
    </View>
  );
}
