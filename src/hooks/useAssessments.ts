import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createAssessment,
  deleteAssessment,
  fetchAssessments,
  updateAssessment,
  type Assessment,
  type AssessmentInput,
} from '../services/assessments';
import {removeDrafts} from '../store/scoreDraftStore';
import {scoreKeys} from './useScores';

export const assessmentKeys = {all: ['assessments']} as const;

const listOptions = {queryKey: assessmentKeys.all, queryFn: fetchAssessments};

export function useAssessments() {
  return useQuery(listOptions);
}

/** The data is null when the assessment was deleted. */
export function useAssessment(assessmentId: string | undefined) {
  return useQuery({
    ...listOptions,
    select: assessments =>
      assessments.find(({id}) => id === assessmentId) ?? null,
  });
}

/** Creates an assessment when `assessmentId` is undefined. */
export function useSaveAssessment(assessmentId: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields: AssessmentInput) =>
      assessmentId
        ? updateAssessment(assessmentId, fields)
        : createAssessment(fields),
    onSuccess: savedAssessment => {
      queryClient.setQueryData<Assessment[]>(
        assessmentKeys.all,
        (assessments = []) => [
          savedAssessment,
          ...assessments.filter(({id}) => id !== savedAssessment.id),
        ],
      );
      queryClient.invalidateQueries({queryKey: assessmentKeys.all});
      queryClient.invalidateQueries({queryKey: scoreKeys.all});
    },
  });
}

export function useDeleteAssessment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteAssessment,
    onSuccess: (_result, assessmentId) => {
      removeDrafts(draft => draft.assessmentId === assessmentId);
      queryClient.setQueryData<Assessment[]>(assessmentKeys.all, assessments =>
        assessments?.filter(({id}) => id !== assessmentId),
      );
    },
    // Another admin, or a request whose response was lost, may have deleted it.
    onError: () => {
      queryClient.invalidateQueries({queryKey: assessmentKeys.all});
    },
  });
}
