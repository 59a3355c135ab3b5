import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';
import {InfoCircle, type IconGlyph} from '../../constants/icons';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {tones, type Tone} from './tones';

type BannerProps = {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: {label: string; onPress: () => void};
};

export function Banner({
  message,
  detail,
  tone = 'warning',
  icon = InfoCircle,
  action,
}: BannerProps) {
  const {background, color} = tones[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-2xl px-3.5',
        background,
      )}>
      <Icon glyph={icon} size={18} color={color} />
      <View
        accessible
        role="alert"
        aria-live="polite"
        className="flex-1 gap-0.5 py-3">
        <AppText variant="captionStrong" color={color}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={color}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center active:opacity-60">
          <AppText
            variant="captionStrong"
            color={color}
            className="text-center underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
