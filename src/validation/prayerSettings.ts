import {z} from 'zod';
import {formatCoordinates, parseCoordinates} from '../domain/coordinates';
import {
  ASR_RULES,
  CALCULATION_METHODS,
  PRAYERS,
  type PrayerSettings,
} from '../domain/prayerTimes';
import {i18n} from '../i18n';

export const EXAMPLE_COORDINATES = '11.05, 76.07';

const coordinatesSchema = z
  .string()
  .transform(parseCoordinates)
  .pipe(
    z.object(
      {latitude: z.number(), longitude: z.number()},
      {
        error: () =>
          i18n.t('prayerTimes.coordinatesInvalid', {
            example: EXAMPLE_COORDINATES,
          }),
      },
    ),
  );

export const prayerSettingsSchema = z
  .object({
    coordinates: coordinatesSchema,
    method: z.enum(CALCULATION_METHODS),
    asrRule: z.enum(ASR_RULES),
    adjustments: z.record(z.enum(PRAYERS), z.number()),
  })
  .transform(({coordinates, ...parameters}): PrayerSettings => ({
    ...coordinates,
    ...parameters,
  }));

export type PrayerSettingsFormValues = z.input<typeof prayerSettingsSchema>;

export function buildFormValues(
  settings: PrayerSettings | null,
): PrayerSettingsFormValues {
  return {
    coordinates: settings ? formatCoordinates(settings) : '',
    method: settings?.method ?? 'MuslimWorldLeague',
    asrRule: settings?.asrRule ?? 'standard',
    adjustments: settings?.adjustments ?? {
      fajr: 0,
      dhuhr: 0,
      asr: 0,
      maghrib: 0,
      isha: 0,
    },
  };
}
