import {clsx} from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/base/Icon';
import {Crown} from '../../../constants/icons';
import {FIXED_BAR_FONT_SCALE} from '../../../constants/typography';
import type {Segment} from '../../../domain/boards';
import type {Schemas} from '../../../services/apiTypes';
import {useRowTexts} from '../hooks/useRowTexts';
import {RowAvatar} from './RowAvatar';

const FIRST_RANK_HEIGHT = 62;
const HEIGHT_STEP = 14;

/** The height follows the rank and not the row index, so tied rows are level. */
function Pedestal({rank}: {rank: number}) {
  return (
    <View
      className="mx-1 mt-1.5 items-center justify-center self-stretch rounded-t-2xl bg-white/15"
      style={{height: FIRST_RANK_HEIGHT - (rank - 1) * HEIGHT_STEP}}>
      <AppText
        variant="title"
        color={rank === 1 ? 'gold' : 'white'}
        allowFontScaling={false}>
        {rank}
      </AppText>
    </View>
  );
}

export function EmptyPodiumColumn({rank}: {rank: number}) {
  return (
    <View aria-hidden className="items-center gap-1">
      <View className="h-12 w-12 rounded-full border border-dashed border-white/40" />
      <Pedestal rank={rank} />
    </View>
  );
}

type PodiumColumnProps = {
  row: Schemas['BoardRow'];
  segment: Segment;
  isOwn: boolean;
};

export const PodiumColumn = memo(function PodiumColumnView({
  row,
  segment,
  isOwn,
}: PodiumColumnProps) {
  const {name, score, accessibilityLabel} = useRowTexts(row, segment);
  const isFirst = row.rank === 1;
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      testID={`board-row-${row.index}`}
      className="items-center">
      {isFirst && <Icon glyph={Crown} size={22} color="gold" />}
      <View
        className={clsx(
          'rounded-full border-2 p-0.5',
          isOwn ? 'border-accent' : 'border-transparent',
        )}>
        <RowAvatar row={row} segment={segment} size={isFirst ? 56 : 46} />
      </View>
      <AppText
        variant="captionStrong"
        color="white"
        numberOfLines={segment === 'students' ? 2 : 3}
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        className="mt-0.5 self-stretch text-center">
        {name}
      </AppText>
      <AppText
        variant="caption"
        color="heroMuted"
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        className="mt-0.5">
        {score}
      </AppText>
      <Pedestal rank={row.rank} />
    </View>
  );
});
