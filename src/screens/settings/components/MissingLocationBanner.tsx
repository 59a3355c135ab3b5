import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {Location} from '../../../constants/icons';
import type {School} from '../../../services/schools';

export function MissingLocationBanner({
  schools = [],
}: {
  schools: School[] | undefined;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const schoolsWithoutLocation = schools.filter(
    school => !school.prayerSettings,
  );
  const [firstSchool] = schoolsWithoutLocation;
  if (!firstSchool) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Location}
      message={t('settings.schools.missingLocation', {
        count: schoolsWithoutLocation.length,
      })}
      detail={t('settings.schools.missingLocationEffect')}
      action={{
        label: t('settings.schools.addLocationShort'),
        onPress: () =>
          navigation.navigate('SchoolPrayerTimes', {schoolId: firstSchool.id}),
      }}
    />
  );
}
