import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {Trash} from '../../../constants/icons';
import {useDeleteStudent, type CachedStudent} from '../../../hooks/useStudents';
import {notifySuccess} from '../../../services/toast';

type DeleteStudentButtonProps = {student: CachedStudent; onDeleted: () => void};

export function DeleteStudentButton({
  student,
  onDeleted,
}: DeleteStudentButtonProps) {
  const {t} = useTranslation();
  const deletion = useDeleteStudent();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = student.displayName;

  function closeSheet() {
    setIsConfirming(false);
    deletion.reset();
  }

  function deleteStudent() {
    deletion.mutate(student.id, {
      onSuccess: () => {
        closeSheet();
        notifySuccess(t('students.delete.done', {name}));
        onDeleted();
      },
    });
  }

  if (student.hasLogs) {
    return (
      <AppText variant="caption" color="muted" className="px-3 text-center">
        {t('students.delete.unavailable')}
      </AppText>
    );
  }
  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('students.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('students.delete.title', {name})}
          message={t('students.delete.message')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={deleteStudent}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
