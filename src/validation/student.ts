import {z} from 'zod';
import {i18n} from '../i18n';
import {emailSchema} from './email';

export const MAX_NAME_LENGTH = 100;
export const MAX_CLASS_NAME_LENGTH = 40;

export const studentSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, {error: () => i18n.t('students.validation.nameRequired')}),
  email: emailSchema.toLowerCase(),
  schoolId: z
    .string()
    .nullable()
    .pipe(
      z.string({error: () => i18n.t('students.validation.schoolRequired')}),
    ),
  clubId: z
    .number()
    .nullable()
    .pipe(z.number({error: () => i18n.t('students.validation.clubRequired')})),
  className: z
    .string()
    .trim()
    .transform(className => className || null),
  active: z.boolean(),
});

export type StudentFormValues = z.input<typeof studentSchema>;
export type StudentFields = z.output<typeof studentSchema>;

export const studentFieldNames = studentSchema.keyof().options;

/** Leaves out unchanged fields, so that a save keeps another admin's edits to them. */
export function pickChangedFields(
  fields: StudentFields,
  storedFields: StudentFields,
): Partial<StudentFields> {
  return Object.fromEntries(
    studentFieldNames
      .filter(name => fields[name] !== storedFields[name])
      .map(name => [name, fields[name]]),
  );
}
