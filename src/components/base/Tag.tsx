import {clsx} from 'clsx';
import {View} from 'react-native';
import type {IconGlyph} from '../../constants/icons';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {tones, type Tone} from './tones';

type TagProps = {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
  className?: string;
};

export function Tag({label, tone = 'neutral', icon, className}: TagProps) {
  const {background, color} = tones[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1',
        background,
        className,
      )}>
      {icon && <Icon glyph={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
