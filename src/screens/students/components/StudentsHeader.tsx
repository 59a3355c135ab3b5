import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/base/IconButton';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {SettingsButton} from '../../../components/admin/SettingsButton';
import {Add, Import} from '../../../constants/icons';
import {useSession} from '../../../hooks/useSession';
import type {School} from '../../../services/schools';

type StudentsHeaderProps = PropsWithChildren<{
  schools: School[] | undefined;
  hasNoStudents: boolean;
}>;

export function StudentsHeader({
  schools,
  hasNoStudents,
  children,
}: StudentsHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile} = useSession();
  const subtitle =
    schools && !hasNoStudents
      ? t('students.summary', {
          count: schools.length,
          activeCount: schools.reduce(
            (total, school) => total + school.activeStudentCount,
            0,
          ),
        })
      : profile.institutionName;
  return (
    <ScreenHeader
      title={t('students.title')}
      subtitle={subtitle}
      actions={
        <>
          {!hasNoStudents && (
            <IconButton
              icon={Import}
              label={t('students.import')}
              onPress={() => navigation.navigate('RosterImport')}
            />
          )}
          <SettingsButton />
          <IconButton
            variant="accent"
            icon={Add}
            label={t('students.add')}
            onPress={() => navigation.navigate('StudentForm')}
          />
        </>
      }>
      {children}
    </ScreenHeader>
  );
}
