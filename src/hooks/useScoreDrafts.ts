import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {translateError} from '../i18n/errors';
import {isRetryableError} from '../services/ApiError';
import {notifyError} from '../services/toast';
import {useScoreDraftStore, type ScoreDraft} from '../store/scoreDraftStore';
import {startScoreOutbox} from '../sync/scoreOutbox';
import {assessmentKeys} from './useAssessments';
import {cacheSavedScore} from './useScores';
import {useSession} from './useSession';

/** Saves the signed-in admin's typed scores, also after the grid was closed or the app restarted. */
export function useScoreOutbox(): void {
  const queryClient = useQueryClient();
  const {token, profile} = useSession();
  useEffect(
    () =>
      startScoreOutbox({
        profileId: profile.id,
        token,
        onSaved: (draft, summary) =>
          cacheSavedScore(queryClient, draft, summary),
        onError: error => {
          if (!isRetryableError(error)) {
            notifyError(translateError(error));
            // Another admin may have changed or deleted the assessment.
            queryClient.invalidateQueries({queryKey: assessmentKeys.all});
          }
        },
      }),
    [profile.id, queryClient, token],
  );
}

export function useDraftCount(
  assessmentId: string,
  status: ScoreDraft['status'],
): number {
  const {profile} = useSession();
  return useScoreDraftStore(
    ({drafts}) =>
      drafts.filter(
        draft =>
          draft.profileId === profile.id &&
          draft.assessmentId === assessmentId &&
          draft.status === status,
      ).length,
  );
}
