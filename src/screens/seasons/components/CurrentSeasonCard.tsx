import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {HeroCard} from '../../../components/base/HeroCard';
import {HeroCount} from '../../../components/base/HeroCount';
import {Tag} from '../../../components/base/Tag';
import {Calendar, Cup, Export, Moon, Timer1} from '../../../constants/icons';
import {useExportResults} from '../../../hooks/useSeasons';
import type {Schemas} from '../../../services/apiTypes';
import {formatSeasonDates} from '../formatSeasonDates';

const statusIcons = {
  upcoming: Calendar,
  running: Moon,
  closing: Timer1,
  final: Cup,
};

export function CurrentSeasonCard({
  season,
}: {
  season: Schemas['SeasonSummary'];
}) {
  const {t} = useTranslation();
  const exportResults = useExportResults();
  return (
    <HeroCard className="gap-4 p-[18px]">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="shrink">
          <AppText role="heading" variant="title" color="white">
            {t('seasons.name', {year: season.hijriYear})}
          </AppText>
          <AppText variant="caption" color="heroMuted">
            {formatSeasonDates(season)}
          </AppText>
        </View>
        <Tag
          tone="hero"
          icon={statusIcons[season.status]}
          label={t(`seasons.status.${season.status}`)}
        />
      </View>
      {season.status === 'upcoming' ? (
        <AppText color="heroMuted">{t('seasons.upcomingMessage')}</AppText>
      ) : (
        <>
          <View className="flex-row flex-wrap gap-x-8 gap-y-2">
            <HeroCount
              label={t('seasons.participants')}
              count={season.participantCount}
            />
            <HeroCount
              label={t('seasons.activities')}
              count={season.activityCount}
            />
          </View>
          <Button
            variant="accent"
            icon={Export}
            label={t('seasons.export')}
            isLoading={exportResults.isPending}
            onPress={() => exportResults.mutate(season)}
          />
        </>
      )}
    </HeroCard>
  );
}
