import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {Chart2, Key} from '../../../constants/icons';
import type {Student} from '../../../services/students';
import {IssuePasswordSheet} from './IssuePasswordSheet';

export function StudentShortcuts({student}: {student: Student}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Chart2}
          title={t('students.form.dashboard')}
          onPress={() =>
            navigation.navigate('StudentDashboard', {studentId: student.id})
          }
        />
        {student.active && (
          <ListRow
            icon={Key}
            title={t('students.password.action')}
            subtitle={t('students.password.hint')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <IssuePasswordSheet
          student={student}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
