import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Chip} from '../../components/base/Chip';
import {ChipRow} from '../../components/base/ChipRow';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SegmentedControl} from '../../components/base/SegmentedControl';
import {SkeletonBlock, SkeletonRows} from '../../components/states/Skeleton';
import {Tag} from '../../components/base/Tag';
import {Flash} from '../../constants/icons';
import {FIXED_BAR_FONT_SCALE} from '../../constants/typography';
import {
  countPodiumRows,
  isScopeAllowed,
  resolveScope,
  scopes,
  segments,
  type Scope,
  type Segment,
} from '../../domain/boards';
import {useLiveBoard} from '../../hooks/useLiveBoard';
import {BoardAgeBanner} from './components/BoardAgeBanner';
import {BoardList} from './components/BoardList';
import {PinnedRow} from './components/PinnedRow';
import {Podium} from './components/Podium';

const skeleton = (
  <>
    <SkeletonBlock className="h-52 rounded-3xl" />
    <SkeletonRows />
  </>
);

export function LeaderboardScreen() {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<Segment>('students');
  const [preferredScope, setPreferredScope] = useState<Scope>('school');
  const [pinnedRowHeight, setPinnedRowHeight] = useState(0);
  const scope = resolveScope(segment, preferredScope);
  const {boardQuery, feedStatus, refreshBoard} = useLiveBoard({segment, scope});
  const board = boardQuery.data;
  const rows = board?.rows ?? [];
  const podiumRowCount = countPodiumRows(rows);
  const ownId = board?.ownRow?.id;

  // With large text the control scrolls, because in the header it would leave no room for rows.
  const hasLargeText = useWindowDimensions().fontScale > FIXED_BAR_FONT_SCALE;
  const segmentControl = (
    <SegmentedControl
      surface={hasLargeText ? 'page' : 'card'}
      options={segments.map(value => ({
        value,
        label: t(`leaderboard.segments.${value}`),
      }))}
      value={segment}
      onChange={setSegment}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Leaderboard')}
        subtitle={t(
          segment === 'students'
            ? 'leaderboard.studentScore'
            : 'leaderboard.groupScore',
        )}
        actions={
          feedStatus === 'live' && (
            <Tag tone="accent" icon={Flash} label={t('leaderboard.live')} />
          )
        }>
        {!hasLargeText && segmentControl}
      </ScreenHeader>
      <BoardList
        key={segment}
        rows={rows.slice(podiumRowCount)}
        segment={segment}
        ownId={ownId}
        coveredHeight={pinnedRowHeight}
        onRefresh={refreshBoard}>
        {hasLargeText && segmentControl}
        <ChipRow>
          {scopes.map(value => (
            <Chip
              key={value}
              label={t(`leaderboard.scopes.${value}`)}
              isSelected={value === scope}
              isDisabled={!isScopeAllowed(segment, value)}
              onPress={() => setPreferredScope(value)}
            />
          ))}
        </ChipRow>
        <BoardAgeBanner query={boardQuery} status={feedStatus} />
        <QueryContent query={boardQuery} skeleton={skeleton}>
          {() => (
            <Podium
              rows={rows.slice(0, podiumRowCount)}
              segment={segment}
              ownId={ownId}
            />
          )}
        </QueryContent>
      </BoardList>
      {board?.ownRow && (
        <PinnedRow
          row={board.ownRow}
          nextRank={board.nextRank}
          segment={segment}
          onHeightChange={setPinnedRowHeight}
        />
      )}
    </Screen>
  );
}
