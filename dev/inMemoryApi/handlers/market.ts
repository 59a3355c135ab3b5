import type {Handlers} from '../types';

export function createMarketState() {
  return {};
}

export const marketHandlers: Handlers = {};
