import {parseDecimalNumber} from './numberInput';

export const MAX_SCORE_LIMIT = 1000;
const MAX_DECIMAL_PLACES = 2;

export type ScoreError = 'outOfRange' | 'tooManyDecimals';

/** `score` is a decimal string, or null for a blank, which is not zero. */
type ParsedScore =
  {score: string | null; error: null} | {score: null; error: ScoreError};

export function parseScore(text: string, maxScore: number): ParsedScore {
  if (text.trim() === '') {
    return {score: null, error: null};
  }
  const value = parseDecimalNumber(text);
  if (value === null || value > maxScore) {
    return {score: null, error: 'outOfRange'};
  }
  if (Number(value.toFixed(MAX_DECIMAL_PLACES)) !== value) {
    return {score: null, error: 'tooManyDecimals'};
  }
  return {score: String(value), error: null};
}
