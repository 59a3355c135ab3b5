import type {Schemas} from '../../../src/services/apiTypes';
import type {Handlers} from '../types';

type LeaderboardState = {
  boards: Partial<Record<Schemas['Segment'], Schemas['Board']>>;
};

export function createLeaderboardState(): LeaderboardState {
  return {boards: {}};
}

export const leaderboardHandlers: Handlers = {
  'GET /leaderboard': ({query}, {leaderboard}) =>
    leaderboard.boards[query.segment] ?? {
      rows: [],
      ownRow: null,
      nextRank: null,
    },
};
