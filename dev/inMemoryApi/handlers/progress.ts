import type {Handlers} from '../types';

export function createProgressState() {
  return {};
}

export const progressHandlers: Handlers = {};
