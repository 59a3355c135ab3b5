import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SkeletonBlock, SkeletonRows} from '../../components/states/Skeleton';
import {usePrayerSettings} from '../../hooks/usePrayerSettings';
import type {ScreenProps} from '../../types/navigation';
import {PrayerSettingsForm} from './components/PrayerSettingsForm';

export function SchoolPrayerTimesScreen({
  route,
}: ScreenProps<'SchoolPrayerTimes'>) {
  const {t} = useTranslation();
  const {schoolId} = route.params;
  const query = usePrayerSettings(schoolId);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('prayerTimes.title')}
        subtitle={query.data?.schoolName}
      />
      <FormScrollView>
        <CachedDataBanner query={query} />
        <QueryContent
          query={query}
          skeleton={
            <>
              <SkeletonBlock className="my-5 h-[50px] rounded-2xl" />
              <SkeletonBlock className="mb-5 h-[50px] rounded-2xl" />
              <SkeletonRows rowCount={5} />
            </>
          }>
          {school => <PrayerSettingsForm schoolId={schoolId} school={school} />}
        </QueryContent>
      </FormScrollView>
    </Screen>
  );
}
