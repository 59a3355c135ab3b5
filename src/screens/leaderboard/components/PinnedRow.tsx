import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {fixedColors, shadows} from '../../../constants/theme';
import {formatScore, type Segment} from '../../../domain/boards';
import {useBottomInset} from '../../../hooks/useBottomInset';
import type {Schemas} from '../../../services/apiTypes';
import {useRowTexts} from '../hooks/useRowTexts';
import {RowAvatar} from './RowAvatar';
import {RowContent} from './RowContent';

type PinnedRowProps = {
  row: Schemas['BoardRow'];
  nextRank: Schemas['NextRank'] | null;
  segment: Segment;
  onHeightChange: (height: number) => void;
};

/** The student's own row, or that of their club, school or institution, above the tab bar. */
export const PinnedRow = memo(function PinnedRowView({
  row,
  nextRank,
  segment,
  onHeightChange,
}: PinnedRowProps) {
  const {t} = useTranslation();
  const bottom = useBottomInset();
  const {name, score} = useRowTexts(row, segment);
  const title = segment === 'students' ? t('leaderboard.you') : name;
  const detail = nextRank
    ? t('leaderboard.behind', {
        gap: formatScore(nextRank.scoreGap),
        rank: nextRank.rank,
      })
    : t(Number(row.score) > 0 ? 'leaderboard.leading' : 'leaderboard.noScore');
  return (
    <View
      testID="own-row"
      className="absolute inset-x-0 px-5 pb-2 pt-3"
      style={{bottom}}
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}>
      {/* Hides the rows that would show between this row and the tab bar. */}
      <View
        className="absolute inset-x-0 top-10 bg-page"
        style={{bottom: -bottom}}
      />
      <View
        className="rounded-3xl bg-accent pe-[17px] ps-[13px]"
        style={shadows.floating}>
        <RowContent
          isPinned
          rank={row.rank}
          avatar={
            <RowAvatar
              row={row}
              segment={segment}
              backgroundColor={fixedColors.white}
            />
          }
          name={title}
          detail={detail}
          score={score}
          accessibilityLabel={`${t('leaderboard.rowLabel', {rank: row.rank, name: title, score})}, ${detail}`}
        />
      </View>
    </View>
  );
});
