import {focusManager, onlineManager} from '@tanstack/react-query';
import {hasErrorCode} from '../services/ApiError';
import {saveScore, type ScoreSummary} from '../services/scores';
import {
  queueDrafts,
  queueFailedDrafts,
  removeDrafts,
  setDraftStatus,
  useScoreDraftStore,
  type ScoreDraft,
} from '../store/scoreDraftStore';

/** These refusals mean that the draft's row is no longer in the grid. */
const MISSING_ROW_CODES = ['not_found', 'student_not_assessed'];

type ScoreOutboxOptions = {
  profileId: string;
  token: string;
  /** The draft stays in the store until the returned promise resolves. */
  onSaved: (draft: ScoreDraft, summary: ScoreSummary) => Promise<void>;
  onError: (error: unknown) => void;
};

/**
 * Sends the queued drafts of `profileId` one at a time, so that a later score is never
 * overwritten by an earlier one. Returns a function that stops the outbox.
 */
export function startScoreOutbox({
  profileId,
  token,
  onSaved,
  onError,
}: ScoreOutboxOptions): () => void {
  let isFlushing = false;
  let isStopped = false;

  function findNextDraft() {
    if (isStopped || !onlineManager.isOnline()) {
      return undefined;
    }
    return useScoreDraftStore
      .getState()
      .drafts.find(
        draft => draft.profileId === profileId && draft.status === 'queued',
      );
  }

  async function sendDraft(sentDraft: ScoreDraft) {
    // Text that is typed during the request is a new draft, which this result must not affect.
    const isSentDraft = (draft: ScoreDraft) => draft === sentDraft;
    try {
      await onSaved(sentDraft, await saveScore(sentDraft, token));
      removeDrafts(isSentDraft);
    } catch (error) {
      if (MISSING_ROW_CODES.some(code => hasErrorCode(error, code))) {
        removeDrafts(isSentDraft);
      } else {
        setDraftStatus('failed', isSentDraft);
      }
      onError(error);
    }
  }

  async function flushDrafts() {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    for (let draft = findNextDraft(); draft; draft = findNextDraft()) {
      await sendDraft(draft);
    }
    isFlushing = false;
  }

  function resumeSending() {
    queueFailedDrafts();
    flushDrafts();
  }

  const unsubscribeFunctions = [
    useScoreDraftStore.subscribe(flushDrafts),
    useScoreDraftStore.persist.onFinishHydration(() =>
      queueDrafts(draft => draft.profileId === profileId),
    ),
    onlineManager.subscribe(resumeSending),
    focusManager.subscribe(resumeSending),
  ];
  useScoreDraftStore.persist.rehydrate();

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
