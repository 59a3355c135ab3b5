import {z} from 'zod';
import {i18n} from '../i18n';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const passwordSchema = z
  .object({
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, {
        error: () => i18n.t('me.password.tooShort', {min: MIN_PASSWORD_LENGTH}),
      })
      .max(MAX_PASSWORD_LENGTH, {
        error: () => i18n.t('me.password.tooLong', {max: MAX_PASSWORD_LENGTH}),
      }),
    confirmation: z.string(),
  })
  .refine(({password, confirmation}) => password === confirmation, {
    path: ['confirmation'],
    error: () => i18n.t('me.password.mismatch'),
  });
