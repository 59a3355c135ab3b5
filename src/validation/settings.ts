import {z} from 'zod';
import {parseWholeNumber} from '../domain/numberInput';
import {i18n} from '../i18n';

export const MAX_SCHOOL_NAME_LENGTH = 100;
export const MAX_ACTIVITY_LABEL_LENGTH = 40;

const nameSchema = z
  .string()
  .trim()
  .min(1, {error: () => i18n.t('settings.validation.nameRequired')});

function createCountSchema(max: number) {
  const error = () => i18n.t('settings.validation.range', {max});
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.number({error}).min(1, {error}).max(max, {error}));
}

export const schoolSchema = z.object({name: nameSchema});

export const activityTypeSchema = z.object({
  label: nameSchema,
  coins: createCountSchema(100),
});

export const newActivityTypeSchema = activityTypeSchema.extend({
  maxPerDay: createCountSchema(10),
});
