import {z} from 'zod';
import {parseWholeNumber} from '../domain/numberInput';
import {MAX_SCORE_LIMIT} from '../domain/score';
import {i18n} from '../i18n';

export const MAX_TITLE_LENGTH = 100;

export const assessmentSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, {error: () => i18n.t('assessments.form.titleRequired')}),
  clubId: z.number().nullable(),
  date: z.string(),
  maxScore: z
    .string()
    .transform(parseWholeNumber)
    .pipe(
      z
        .number({
          error: () =>
            i18n.t('assessments.form.maxScoreInvalid', {
              limit: MAX_SCORE_LIMIT,
            }),
        })
        .min(1)
        .max(MAX_SCORE_LIMIT),
    ),
});
