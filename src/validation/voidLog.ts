import {z} from 'zod';
import {i18n} from '../i18n';

export const MAX_VOID_REASON_LENGTH = 200;

export const voidLogSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, {error: () => i18n.t('progress.void.reasonRequired')}),
});
