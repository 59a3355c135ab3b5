import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {IconButton} from '../../../components/base/IconButton';
import {IconDisc} from '../../../components/base/IconDisc';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {Buildings, Edit2, SunFog, Trash} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import type {School} from '../../../services/schools';
import {DeleteSchoolSheet} from './DeleteSchoolSheet';
import {SchoolSheet} from './SchoolSheet';

type SchoolCardProps = {school: School; isOnlySchool: boolean};

export function SchoolCard({school, isOnlySchool}: SchoolCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const {id: schoolId, name, studentCount, prayerSettings} = school;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <IconDisc
              icon={Buildings}
              size={36}
              backgroundColor={discColors.lavender}
            />
          }
          title={name}
          subtitle={t('settings.schools.studentCount', {count: studentCount})}
          trailing={
            <IconButton
              icon={Edit2}
              label={t('settings.schools.editNamed', {name})}
              onPress={() => setOpenSheet('edit')}
            />
          }
        />
        <ListRow
          icon={SunFog}
          title={t('settings.schools.prayerTimes')}
          value={t(
            prayerSettings
              ? 'settings.schools.prayerTimesOn'
              : 'settings.schools.addLocation',
          )}
          onPress={() => navigation.navigate('SchoolPrayerTimes', {schoolId})}
        />
      </RowGroup>
      {openSheet === 'edit' && (
        <SchoolSheet school={school} onClose={closeSheet}>
          {isOnlySchool || studentCount > 0 ? (
            <AppText variant="caption" color="muted" className="text-center">
              {t(
                isOnlySchool ? 'errors.last_school' : 'errors.school_not_empty',
              )}
            </AppText>
          ) : (
            <Button
              variant="destructive"
              icon={Trash}
              label={t('settings.schools.delete')}
              onPress={() => setOpenSheet('delete')}
            />
          )}
        </SchoolSheet>
      )}
      {openSheet === 'delete' && (
        <DeleteSchoolSheet school={school} onClose={closeSheet} />
      )}
    </>
  );
}
