import {useMemo} from 'react';
import {parseScore} from '../../../domain/score';
import {useSession} from '../../../hooks/useSession';
import type {Assessment} from '../../../services/assessments';
import {
  isSameCell,
  queueDrafts,
  setDraftText,
  useScoreDraftStore,
} from '../../../store/scoreDraftStore';

/** Returns the draft of one student's score. Only this row re-renders when the draft changes. */
export function useScoreCell(
  {id: assessmentId, maxScore}: Assessment,
  studentId: string,
) {
  const profileId = useSession().profile.id;
  const draft = useScoreDraftStore(({drafts}) =>
    drafts.find(candidate =>
      isSameCell(candidate, {profileId, assessmentId, studentId}),
    ),
  );
  const actions = useMemo(() => {
    const cell = {profileId, assessmentId, studentId};
    return {
      changeText: (text: string) => setDraftText(cell, text, maxScore),
      commitText: () =>
        queueDrafts(
          candidate =>
            candidate.status === 'editing' && isSameCell(candidate, cell),
        ),
    };
  }, [assessmentId, maxScore, profileId, studentId]);
  // Not read from the draft's status, because `maxScore` may have changed since it was typed.
  const error = draft ? parseScore(draft.text, maxScore).error : null;
  return {draft, error, ...actions};
}
