import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Lantern} from '../../../assets/Lantern';
import {AppText} from '../../../components/base/AppText';
import {HeroCard} from '../../../components/base/HeroCard';
import {HeroFigure} from '../../../components/base/HeroFigure';
import {
  SeasonHeadline,
  type SeasonHeadlineProps,
} from '../../../components/dashboard/SeasonHeadline';
import {SkeletonBlock, SkeletonRows} from '../../../components/states/Skeleton';
import {Tag} from '../../../components/base/Tag';
import {addCalendarDays} from '../../../domain/localDate';
import {formatDate} from '../../../i18n/dates';

type SeasonCardProps = Pick<SeasonHeadlineProps, 'season' | 'today'> & {
  tag?: string;
};

/** What `today` is in `season`, as students see it, and the season's key dates. */
export function SeasonCard({season, today, tag}: SeasonCardProps) {
  const {t} = useTranslation();
  const keyDates = [
    {label: t('settings.season.firstDay'), dayOffset: 0},
    {label: t('settings.season.lastDay'), dayOffset: season.dayCount - 1},
    {label: t('settings.season.eid'), dayOffset: season.dayCount},
  ];
  return (
    <HeroCard starCount={8} className="gap-3 px-[18px] pb-[18px]">
      <View className="flex-row">
        <View accessible aria-live="polite" className="flex-1 pt-[18px]">
          <SeasonHeadline
            season={season}
            today={today}
            subtitle={
              <AppText color="white">
                {t('settings.season.today', {
                  date: formatDate(today, 'dayMonth'),
                })}
              </AppText>
            }
          />
          {tag && <Tag tone="hero" label={tag} className="mt-2 self-start" />}
        </View>
        <View className="-me-2">
          <Lantern size={80} cordLength={12} />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 border-t border-white/20 pt-3">
        {keyDates.map(({label, dayOffset}) => (
          <HeroFigure
            key={label}
            label={label}
            value={formatDate(
              addCalendarDays(season.startDate, dayOffset),
              'dayMonth',
            )}
          />
        ))}
      </View>
    </HeroCard>
  );
}

export function SeasonSkeleton() {
  return (
    <>
      <SkeletonBlock className="h-44 rounded-3xl" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
