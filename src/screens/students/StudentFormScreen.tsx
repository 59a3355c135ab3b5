import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/base/Avatar';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useSchools} from '../../hooks/useSchools';
import {useSession} from '../../hooks/useSession';
import {useStudent} from '../../hooks/useStudents';
import type {ScreenProps} from '../../types/navigation';
import {AddStudentForm} from './components/AddStudentForm';
import {EditStudentForm} from './components/EditStudentForm';
import {FormContent} from './components/FormContent';

export function StudentFormScreen({route}: ScreenProps<'StudentForm'>) {
  const studentId = route.params?.studentId;
  return studentId ? (
    <EditStudentScreen key={studentId} studentId={studentId} />
  ) : (
    <AddStudentScreen />
  );
}

function AddStudentScreen() {
  const {t} = useTranslation();
  const {profile} = useSession();
  const schoolsQuery = useSchools();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('students.add')}
        subtitle={profile.institutionName}
      />
      <FormContent query={schoolsQuery}>
        {schools => <AddStudentForm schools={schools} />}
      </FormContent>
    </Screen>
  );
}

function EditStudentScreen({studentId}: {studentId: string}) {
  const {t} = useTranslation();
  const studentQuery = useStudent(studentId);
  const {displayName, clubId, active} = studentQuery.data ?? {};
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('students.form.editTitle')}
        subtitle={displayName}
        actions={
          displayName ? (
            <Avatar
              name={displayName}
              clubId={active ? clubId : null}
              size={44}
            />
          ) : null
        }
      />
      <FormContent query={studentQuery}>
        {student => <EditStudentForm student={student} />}
      </FormContent>
    </Screen>
  );
}
