import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Lantern} from '../../assets/Lantern';
import {getClub} from '../../constants/clubs';
import {Clock, Flash} from '../../constants/icons';
import type {Streak} from '../../domain/streak';
import type {AssessmentScore, Wallet} from '../../domain/studentData';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {AppText} from '../base/AppText';
import {HeroCard} from '../base/HeroCard';
import {HeroFigure} from '../base/HeroFigure';
import {Icon} from '../base/Icon';
import {ScoreList} from './ScoreList';
import {SeasonHeadline, type SeasonHeadlineProps} from './SeasonHeadline';
import {Tag} from '../base/Tag';

const LATEST_SCORE_COUNT = 3;

type StudentDashboardProps = SeasonHeadlineProps & {
  wallet: Pick<Wallet, 'clubId' | 'clubCoins' | 'skillCoins'>;
  /** The expected change of `wallet.clubCoins`. Negative while an undo is unsynced. */
  pendingCoins?: number;
  totalActivities: number;
  streak: Streak;
  /** False when the screen shows the current streak elsewhere. */
  showsCurrentStreak?: boolean;
  /** Newest first. */
  scores: AssessmentScore[];
};

/** A student's day, balances, totals and latest scores. */
export function StudentDashboard({
  wallet,
  pendingCoins = 0,
  totalActivities,
  streak,
  showsCurrentStreak = true,
  scores,
  ...headlineProps
}: StudentDashboardProps) {
  const {t} = useTranslation();
  const isSingleRow = !useIsNarrowLayout();
  const statistics = [
    {
      label: t('today.dashboard.clubCoins', {
        symbol: getClub(wallet.clubId).symbol,
      }),
      value: wallet.clubCoins,
    },
    {label: t('common.skillCoins'), value: wallet.skillCoins},
    {label: t('today.dashboard.activities'), value: totalActivities},
    {label: t('today.dashboard.bestStreak'), value: streak.best},
  ];
  return (
    <View className="gap-3">
      <HeroCard starCount={8} className="px-[18px] py-4">
        <View className="absolute end-0 top-0">
          <Lantern size={100} />
        </View>
        <View className="min-h-[70px] items-start gap-1.5 pe-16">
          <SeasonHeadline {...headlineProps} />
          {showsCurrentStreak && (
            <Tag
              tone="hero"
              icon={Flash}
              label={t('today.streak.length', {count: streak.current})}
            />
          )}
        </View>
        <View
          aria-live="polite"
          className="my-0.5 min-h-6 flex-row items-center gap-2">
          {pendingCoins !== 0 && (
            <View className="shrink flex-row items-center gap-1">
              <Icon glyph={Clock} size={14} color="gold" />
              <AppText variant="captionStrong" color="gold" className="shrink">
                {t(
                  pendingCoins > 0
                    ? 'today.pendingCoins'
                    : 'today.pendingDeduction',
                  {coins: Math.abs(pendingCoins)},
                )}
              </AppText>
            </View>
          )}
          <View className="h-px flex-1 bg-white/20" />
        </View>
        <View
          className={clsx(
            'flex-row',
            isSingleRow ? 'justify-between gap-x-1.5' : 'flex-wrap gap-y-2',
          )}>
          {statistics.map(({label, value}) => (
            <HeroFigure
              key={label}
              label={label}
              value={value}
              className={isSingleRow ? 'shrink' : 'min-w-[50%] pe-2'}
            />
          ))}
        </View>
      </HeroCard>
      {scores.length > 0 && (
        <ScoreList scores={scores.slice(0, LATEST_SCORE_COUNT)} />
      )}
    </View>
  );
}
