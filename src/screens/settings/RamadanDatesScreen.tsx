import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/base/Banner';
import {Button} from '../../components/base/Button';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {Lock} from '../../constants/icons';
import {useInstitution} from '../../hooks/useInstitution';
import type {Institution} from '../../services/institution';
import {RamadanDatesForm} from './components/RamadanDatesForm';
import {SeasonCard, SeasonSkeleton} from './components/SeasonCard';

export function RamadanDatesScreen() {
  const {t} = useTranslation();
  const query = useInstitution();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('settings.dates.title')}
        subtitle={t('settings.dates.subtitle')}
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <CachedDataBanner query={query} />
        <QueryContent query={query} skeleton={<SeasonSkeleton />}>
          {institution =>
            institution.resultsFinal ? (
              <FinalDates institution={institution} />
            ) : (
              <RamadanDatesForm institution={institution} />
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}

function FinalDates({institution}: {institution: Institution}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SeasonCard season={institution.season} today={institution.today} />
      <Banner
        tone="info"
        icon={Lock}
        message={t('errors.season_dates_locked')}
      />
      <Button
        label={t('settings.dates.startNext')}
        onPress={() => navigation.navigate('Seasons')}
      />
    </>
  );
}
