import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  fetchRequiredConfirmations,
  type StudentConfirmation,
} from '../../../services/studentConfirmations';
import type {Student} from '../../../services/students';
import {setServerError} from '../../../validation/serverErrors';
import {
  studentFieldNames,
  studentSchema,
  type StudentFields,
  type StudentFormValues,
} from '../../../validation/student';

export type ConfirmationRequest = {
  confirmation: StudentConfirmation;
  fields: StudentFields;
  resolve: (isConfirmed: boolean) => void;
};

type SaveFields = (fields: StudentFields) => Promise<void>;

/** The form for `student`, or for a new one. Unedited fields follow changes of `values`. */
export function useStudentForm(values: StudentFormValues, student?: Student) {
  const form = useForm({
    resolver: zodResolver(studentSchema),
    values,
    resetOptions: {keepDirtyValues: true},
  });
  const [confirmationRequest, setConfirmationRequest] =
    useState<ConfirmationRequest | null>(null);

  async function confirmFields(fields: StudentFields): Promise<boolean> {
    for (const confirmation of await fetchRequiredConfirmations(
      fields,
      student,
    )) {
      const isConfirmed = await new Promise<boolean>(resolve =>
        setConfirmationRequest({confirmation, fields, resolve}),
      );
      setConfirmationRequest(null);
      if (!isConfirmed) {
        return false;
      }
    }
    return true;
  }

  const submission = useMutation({
    mutationFn: async ({
      fields,
      saveFields,
    }: {
      fields: StudentFields;
      saveFields: SaveFields;
    }) => {
      if (await confirmFields(fields)) {
        await saveFields(fields);
      }
    },
    onError: error => setServerError(form.setError, error, studentFieldNames),
  });

  return {
    form,
    confirmationRequest,
    isSubmitting: submission.isPending,
    /** Returns a handler that validates, asks for each confirmation and calls `saveFields`. */
    handleSubmit: (saveFields: SaveFields) =>
      form.handleSubmit(fields => submission.mutate({fields, saveFields})),
  };
}
