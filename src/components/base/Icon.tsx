import {StyleSheet, View} from 'react-native';
import {
  ArrowLeft2,
  ArrowRight,
  ArrowRight2,
  Back,
  type IconGlyph,
} from '../../constants/icons';
import type {ColorName} from '../../constants/theme';
import {useTheme} from '../../hooks/useTheme';

const directionalGlyphs = [ArrowLeft2, ArrowRight, ArrowRight2, Back];

type IconProps = {
  glyph: IconGlyph;
  /** Bold for objects, Linear for actions. */
  variant?: 'Bold' | 'Linear';
  size?: number;
  color?: ColorName;
};

export function Icon({
  glyph: Glyph,
  variant = 'Bold',
  size = 20,
  color = 'foreground',
}: IconProps) {
  const {colors, isRtl} = useTheme();
  const isMirrored = isRtl && directionalGlyphs.includes(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph variant={variant} size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
