import type {Handlers} from '../types';

export function createPrayerSettingsState() {
  return {};
}

export const prayerSettingsHandlers: Handlers = {};
