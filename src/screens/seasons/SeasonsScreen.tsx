import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/CachedDataBanner';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {useSeasons} from '../../hooks/useSeasons';
import {CurrentSeasonCard} from './components/CurrentSeasonCard';
import {EarlierSeasons} from './components/EarlierSeasons';
import {NextSeasonCard} from './components/NextSeasonCard';

export function SeasonsScreen() {
  const {t} = useTranslation();
  const seasonsQuery = useSeasons();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('seasons.title')}
        subtitle={t('seasons.subtitle')}
      />
      <ScreenScrollView onRefresh={seasonsQuery.refetch}>
        <CachedDataBanner query={seasonsQuery} />
        <QueryContent
          query={seasonsQuery}
          skeleton={
            <>
              <SkeletonBlock className="h-56 rounded-3xl" />
              <SkeletonRows rowCount={3} />
            </>
          }>
          {({items: [currentSeason, ...earlierSeasons], nextSeason}) =>
            currentSeason && (
              <>
                <CurrentSeasonCard season={currentSeason} />
                <SectionHeader title={t('seasons.nextTitle')} />
                <NextSeasonCard
                  currentSeason={currentSeason}
                  nextSeason={nextSeason}
                />
                <SectionHeader title={t('seasons.earlierTitle')} />
                <EarlierSeasons seasons={earlierSeasons} />
              </>
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
