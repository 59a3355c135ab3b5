import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/CachedDataBanner';
import {EmptyState} from '../../components/EmptyState';
import {FormScrollView} from '../../components/FormScrollView';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useInstitution} from '../../hooks/useInstitution';
import {useSchools} from '../../hooks/useSchools';
import type {ScreenProps} from '../../types/navigation';
import {PrayerSettingsForm} from './components/PrayerSettingsForm';

export function SchoolPrayerTimesScreen({
  route,
}: ScreenProps<'SchoolPrayerTimes'>) {
  const {t} = useTranslation();
  const institutionQuery = useInstitution();
  const schoolsQuery = useSchools();
  const school = schoolsQuery.data?.find(
    ({id}) => id === route.params.schoolId,
  );
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('prayerTimes.title')}
        subtitle={school?.name}
      />
      <FormScrollView>
        <CachedDataBanner query={schoolsQuery} />
        <QueryContent query={institutionQuery}>
          {institution => (
            <QueryContent query={schoolsQuery}>
              {() =>
                school ? (
                  <PrayerSettingsForm
                    school={school}
                    institution={institution}
                  />
                ) : (
                  <EmptyState title={t('errors.not_found')} />
                )
              }
            </QueryContent>
          )}
        </QueryContent>
      </FormScrollView>
    </Screen>
  );
}
