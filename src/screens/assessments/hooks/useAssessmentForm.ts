import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {toLocalDate} from '../../../domain/localDate';
import {useSaveAssessment} from '../../../hooks/useAssessments';
import {translateError} from '../../../i18n/errors';
import {ApiError} from '../../../services/ApiError';
import type {Assessment} from '../../../services/assessments';
import {assessmentSchema} from '../../../validation/assessment';

function findRefusedField(error: Error | null) {
  return assessmentSchema
    .keyof()
    .options.find(
      name => error instanceof ApiError && name in error.fieldErrors,
    );
}

/** Edits `assessment` and goes back, or creates an assessment and opens its grid. */
export function useAssessmentForm(assessment: Assessment | undefined) {
  const navigation = useNavigation();
  const mutation = useSaveAssessment(assessment?.id);
  const {
    control,
    formState: {isDirty},
    handleSubmit,
    setError,
  } = useForm({
    resolver: zodResolver(assessmentSchema),
    defaultValues: {
      title: assessment?.title ?? '',
      clubId: assessment?.clubId ?? null,
      date: assessment?.date ?? toLocalDate(new Date()),
      maxScore: String(assessment?.maxScore ?? ''),
    },
  });
  const isNew = assessment === undefined;
  const savedId = mutation.data?.id;

  // An effect, so that UnsavedChangesGuard is released before the screen closes.
  useEffect(() => {
    if (savedId) {
      navigation.dispatch(
        isNew
          ? StackActions.replace('ScoreGrid', {assessmentId: savedId})
          : StackActions.pop(),
      );
    }
  }, [isNew, navigation, savedId]);

  function showFieldError(error: Error) {
    const fieldName = findRefusedField(error);
    if (fieldName) {
      setError(fieldName, {message: translateError(error)});
    }
  }

  return {
    control,
    submitForm: handleSubmit(fields =>
      mutation.mutate(fields, {onError: showFieldError}),
    ),
    isSaving: mutation.isPending,
    hasChanges: isDirty && !savedId,
    formError: findRefusedField(mutation.error) ? null : mutation.error,
  };
}
