import {z} from 'zod';
import {i18n} from '../i18n';

export const MAX_EMAIL_LENGTH = 254;

/** Catches typing mistakes only. The server decides which addresses are valid. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
    error: () => i18n.t('signIn.emailInvalid'),
  });
