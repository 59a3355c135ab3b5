import type {Handlers} from '../types';

export function createSeasonsState() {
  return {};
}

export const seasonsHandlers: Handlers = {};
