import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {FormErrorBanner} from '../../../components/fields/FormErrorBanner';
import {UnsavedChangesGuard} from '../../../components/fields/UnsavedChangesGuard';
import {useGoBackWhen} from '../../../hooks/useGoBackWhen';
import {useUpdateStudent, type CachedStudent} from '../../../hooks/useStudents';
import {notifySuccess} from '../../../services/toast';
import {
  pickChangedFields,
  type StudentFields,
} from '../../../validation/student';
import {useStudentForm} from '../hooks/useStudentForm';
import {DeleteStudentButton} from './DeleteStudentButton';
import {StudentConfirmationSheet} from './StudentConfirmationSheet';
import {StudentFormFields} from './StudentFormFields';
import {StudentShortcuts} from './StudentShortcuts';

export function EditStudentForm({student}: {student: CachedStudent}) {
  const {t} = useTranslation();
  const update = useUpdateStudent(student.id);
  const [isDone, setIsDone] = useState(false);
  const {displayName, email, schoolId, clubId, className, active} = student;
  const {form, confirmationRequest, isSubmitting, handleSubmit} =
    useStudentForm(
      {
        displayName,
        email,
        schoolId,
        clubId,
        className: className ?? '',
        active,
      },
      student,
    );
  useGoBackWhen(isDone);

  async function saveChanges(fields: StudentFields) {
    await update.mutateAsync(pickChangedFields(fields, student));
    notifySuccess(t('students.form.saved'));
    setIsDone(true);
  }

  return (
    <>
      <StudentShortcuts student={student} />
      <StudentFormFields form={form} />
      <FormErrorBanner control={form.control} />
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={handleSubmit(saveChanges)}
      />
      <DeleteStudentButton
        student={student}
        onDeleted={() => setIsDone(true)}
      />
      {confirmationRequest && (
        <StudentConfirmationSheet {...confirmationRequest} />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isDone} />
    </>
  );
}
