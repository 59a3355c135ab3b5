import type {Schemas} from '../../src/services/apiTypes';

export function buildActivityType(
  code: string,
  label: string,
  coins: number,
  overrides: Partial<Schemas['ActivityType']> = {},
): Schemas['ActivityType'] {
  return {
    code,
    label,
    maxPerDay: 1,
    maxCoinsPerDay: null,
    needsQuantity: false,
    isCustom: false,
    availableFrom: null,
    retiredFrom: null,
    coinValues: [{effectiveFrom: '2000-01-01', coins}],
    ...overrides,
  };
}

export function buildDefaultActivityTypes(): Schemas['ActivityType'][] {
  return [
    buildActivityType('fajr', 'Fajr', 10),
    buildActivityType('dhuhr', 'Dhuhr', 10),
    buildActivityType('asr', 'Asr', 10),
    buildActivityType('maghrib', 'Maghrib', 10),
    buildActivityType('isha', 'Isha', 10),
    buildActivityType('quran', 'Quran reading', 1, {
      maxPerDay: 5,
      maxCoinsPerDay: 50,
      needsQuantity: true,
    }),
    buildActivityType('fast', 'Fast', 20),
    buildActivityType('charity', 'Charity', 10, {maxPerDay: 3}),
    buildActivityType('dhikr', 'Dhikr', 5, {maxPerDay: 3}),
    buildActivityType('taraweeh', 'Taraweeh', 10),
  ];
}
