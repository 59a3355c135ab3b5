import type {Handlers} from '../types';

export function createSettingsState() {
  return {};
}

export const settingsHandlers: Handlers = {};
