import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {
  FIXED_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
} from '../../../constants/typography';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

/** With less room for the name, the score wraps to its own line. */
const MIN_NAME_WIDTH = 64;

type RowContentProps = {
  rank: number;
  avatar: ReactNode;
  name: string;
  detail: string;
  score: string;
  accessibilityLabel: string;
  isPinned?: boolean;
};

export function RowContent({
  rank,
  avatar,
  name,
  detail,
  score,
  accessibilityLabel,
  isPinned = false,
}: RowContentProps) {
  const {fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const maxFontScale = isPinned ? FIXED_BAR_FONT_SCALE : MAX_FONT_SCALE;
  const color = isPinned ? 'ink' : 'foreground';
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      className="min-h-[60px] flex-row items-center gap-2.5 py-2">
      <AppText
        maxFontSizeMultiplier={maxFontScale}
        variant="label"
        color={color}
        className="min-w-6 text-center">
        {rank}
      </AppText>
      {!isNarrow && avatar}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View
          className="shrink grow"
          style={{
            flexBasis: MIN_NAME_WIDTH * Math.min(fontScale, maxFontScale),
          }}>
          <AppText
            maxFontSizeMultiplier={maxFontScale}
            variant="label"
            color={color}
            numberOfLines={isPinned ? 2 : undefined}>
            {name}
          </AppText>
          <AppText
            maxFontSizeMultiplier={maxFontScale}
            variant="caption"
            color={isPinned ? 'ink' : 'muted'}
            numberOfLines={isPinned ? 2 : 1}>
            {detail}
          </AppText>
        </View>
        <AppText
          maxFontSizeMultiplier={maxFontScale}
          variant="label"
          color={color}>
          {score}
        </AppText>
      </View>
    </View>
  );
}
