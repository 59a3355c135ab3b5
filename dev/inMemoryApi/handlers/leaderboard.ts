import type {Handlers} from '../types';

export function createLeaderboardState() {
  return {};
}

export const leaderboardHandlers: Handlers = {};
