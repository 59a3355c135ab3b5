import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {FormErrorBanner} from '../../../components/fields/FormErrorBanner';
import {UnsavedChangesGuard} from '../../../components/fields/UnsavedChangesGuard';
import {useGoBackWhen} from '../../../hooks/useGoBackWhen';
import {useCreateStudent} from '../../../hooks/useStudents';
import type {School} from '../../../services/schools';
import {notifySuccess} from '../../../services/toast';
import type {StudentFields} from '../../../validation/student';
import {useStudentForm} from '../hooks/useStudentForm';
import {StudentConfirmationSheet} from './StudentConfirmationSheet';
import {StudentFormFields} from './StudentFormFields';

export function AddStudentForm({schools}: {schools: School[]}) {
  const {t} = useTranslation();
  const creation = useCreateStudent();
  const [isDone, setIsDone] = useState(false);
  const onlySchool = schools.length === 1 ? schools[0] : undefined;
  const {form, confirmationRequest, isSubmitting, handleSubmit} =
    useStudentForm({
      displayName: '',
      email: '',
      schoolId: onlySchool?.id ?? null,
      clubId: null,
      className: '',
      active: true,
    });
  useGoBackWhen(isDone);

  async function enrolStudent(fields: StudentFields) {
    await creation.mutateAsync(fields);
    notifySuccess(t('students.form.added', {name: fields.displayName}));
  }

  async function saveAndLeave(fields: StudentFields) {
    await enrolStudent(fields);
    setIsDone(true);
  }

  /** Keeps the school, club and class, because students are usually entered by group. */
  async function saveAndAddAnother(fields: StudentFields) {
    await enrolStudent(fields);
    form.reset(
      {...form.getValues(), displayName: '', email: '', active: true},
      {keepDirtyValues: false, keepFieldsRef: true},
    );
    form.setFocus('displayName');
  }

  return (
    <>
      <StudentFormFields form={form} />
      <FormErrorBanner control={form.control} />
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={handleSubmit(saveAndLeave)}
        className="mt-auto"
      />
      <Button
        variant="surface"
        label={t('students.form.saveAndAdd')}
        isDisabled={isSubmitting}
        onPress={handleSubmit(saveAndAddAnother)}
      />
      {confirmationRequest && (
        <StudentConfirmationSheet {...confirmationRequest} />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isDone} />
    </>
  );
}
