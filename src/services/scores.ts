import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

/** One request loads a whole sitting, so that a lost connection does not interrupt it. */
const PAGE_SIZE = 300;

export type ScoreSummary = Schemas['ScoreSummary'];
export type ScoreFilters = {
  schoolId?: string;
  className?: string;
  unscoredOnly?: boolean;
};

/** A null `score` deletes the stored one. */
export type ScoreChange = {
  assessmentId: string;
  studentId: string;
  score: string | null;
};

export function fetchScoreRows(
  assessmentId: string,
  filters: ScoreFilters,
  cursor: string | undefined,
) {
  return sendRequest('GET /scores', {
    query: {assessmentId, ...filters, cursor, limit: PAGE_SIZE},
  });
}

export async function fetchScoreSummaries() {
  return (await sendRequest('GET /scores/summaries')).items;
}

export function saveScore(
  {assessmentId, studentId, score}: ScoreChange,
  token: string,
): Promise<ScoreSummary> {
  const path = {assessmentId, studentId};
  return score === null
    ? sendRequest('DELETE /scores/{assessmentId}/{studentId}', {path, token})
    : sendRequest('PUT /scores/{assessmentId}/{studentId}', {
        path,
        token,
        body: {score},
      });
}
