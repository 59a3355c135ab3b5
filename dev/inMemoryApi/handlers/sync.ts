import type {Handlers} from '../types';

export function createSyncState() {
  return {};
}

export const syncHandlers: Handlers = {};
