import {z} from 'zod';

import {isValidQuantity, MAX_QUANTITY, MIN_QUANTITY} from '../domain/coinAward';
import {parseWholeNumber} from '../domain/numberInput';
import {i18n} from '../i18n';

export const pagesSchema = z.object({
  pages: z
    .string()
    .transform(text => parseWholeNumber(text) ?? 0)
    .refine(isValidQuantity, {
      error: () =>
        i18n.t('today.pagesSheet.invalid', {
          min: MIN_QUANTITY,
          max: MAX_QUANTITY,
        }),
    }),
});
