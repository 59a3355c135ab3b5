import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {parseScore} from '../domain/score';

/** `profileId` is the admin who types, so that drafts never pass to the next user. */
export type ScoreCell = {
  profileId: string;
  assessmentId: string;
  studentId: string;
};

/** A typed score that the server has not confirmed. Each change creates a new object. */
export type ScoreDraft = ScoreCell & {
  text: string;
  score: string | null;
  status: 'editing' | 'invalid' | 'queued' | 'failed';
};

type ScoreDraftState = {drafts: ScoreDraft[]};

export const useScoreDraftStore = create<ScoreDraftState>()(
  persist((): ScoreDraftState => ({drafts: []}), {
    name: 'qandil.scoreDrafts',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function isSameCell(first: ScoreCell, second: ScoreCell): boolean {
  return (
    first.studentId === second.studentId &&
    first.assessmentId === second.assessmentId &&
    first.profileId === second.profileId
  );
}

export function setDraftText(
  cell: ScoreCell,
  text: string,
  maxScore: number,
): void {
  const {score, error} = parseScore(text, maxScore);
  useScoreDraftStore.setState(({drafts}) => ({
    drafts: [
      ...drafts.filter(draft => !isSameCell(draft, cell)),
      {...cell, text, score, status: error ? 'invalid' : 'editing'},
    ],
  }));
}

export function setDraftStatus(
  status: ScoreDraft['status'],
  predicate: (draft: ScoreDraft) => boolean,
): void {
  const {drafts} = useScoreDraftStore.getState();
  // Every setState call writes to storage.
  if (drafts.some(predicate)) {
    useScoreDraftStore.setState({
      drafts: drafts.map(draft =>
        predicate(draft) ? {...draft, status} : draft,
      ),
    });
  }
}

/** Passes the matching drafts to the outbox, except invalid ones. */
export function queueDrafts(predicate: (draft: ScoreDraft) => boolean): void {
  setDraftStatus(
    'queued',
    draft =>
      (draft.status === 'editing' || draft.status === 'failed') &&
      predicate(draft),
  );
}

export function queueFailedDrafts(): void {
  queueDrafts(draft => draft.status === 'failed');
}

export function removeDrafts(predicate: (draft: ScoreDraft) => boolean): void {
  useScoreDraftStore.setState(({drafts}) => ({
    drafts: drafts.filter(draft => !predicate(draft)),
  }));
}
