import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {toLocalDate} from '../../../domain/localDate';
import {useSaveAssessment} from '../../../hooks/useAssessments';
import type {Assessment} from '../../../services/assessments';
import {assessmentSchema} from '../../../validation/assessment';
import {setServerError} from '../../../validation/serverErrors';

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

  return {
    control,
    submitForm: handleSubmit(fields =>
      mutation.mutate(fields, {
        onError: error =>
          setServerError(setError, error, assessmentSchema.keyof().options),
      }),
    ),
    isSaving: mutation.isPending,
    hasChanges: isDirty && !savedId,
  };
}
