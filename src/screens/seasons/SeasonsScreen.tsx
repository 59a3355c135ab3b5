import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/base/SectionHeader';
import {SkeletonBlock, SkeletonRows} from '../../components/states/Skeleton';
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
