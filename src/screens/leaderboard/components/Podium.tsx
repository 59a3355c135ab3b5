import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {EmptyState} from '../../../components/states/EmptyState';
import {HeroCard} from '../../../components/base/HeroCard';
import type {Segment} from '../../../domain/boards';
import type {Schemas} from '../../../services/apiTypes';
import {EmptyPodiumColumn, PodiumColumn} from './PodiumColumn';

const ROW_INDEX_BY_COLUMN = [1, 0, 2];

type PodiumProps = {
  rows: Schemas['BoardRow'][];
  segment: Segment;
  ownId: string | undefined;
};

export function Podium({rows, segment, ownId}: PodiumProps) {
  const {t} = useTranslation();
  if (rows.length === 0) {
    return (
      <EmptyState
        isCompact
        title={t('leaderboard.emptyTitle')}
        message={t('leaderboard.emptyMessage')}
      />
    );
  }
  return (
    <HeroCard starCount={13} className="flex-row items-end px-2.5 pt-3">
      {ROW_INDEX_BY_COLUMN.map(index => {
        const row = rows[index];
        return (
          <Animated.View
            key={row?.id ?? `empty-${index}`}
            layout={LinearTransition}
            style={styles.column}>
            {row ? (
              <PodiumColumn
                row={row}
                segment={segment}
                isOwn={row.id === ownId}
              />
            ) : (
              <EmptyPodiumColumn rank={index + 1} />
            )}
          </Animated.View>
        );
      })}
    </HeroCard>
  );
}

const styles = StyleSheet.create({column: {flex: 1}});
