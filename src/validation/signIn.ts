import {z} from 'zod';
import {i18n} from '../i18n';
import {emailSchema} from './email';

export const CODE_LENGTH = 6;

export const signInSchema = z
  .object({
    method: z.enum(['code', 'password']),
    email: emailSchema,
    password: z.string(),
  })
  .refine(({method, password}) => method === 'code' || password !== '', {
    path: ['password'],
    error: () => i18n.t('signIn.passwordRequired'),
  });

export type SignInValues = z.infer<typeof signInSchema>;
