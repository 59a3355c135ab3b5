import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/CachedDataBanner';
import {FormScrollView} from '../../components/FormScrollView';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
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
