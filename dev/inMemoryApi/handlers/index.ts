import type {Handlers} from '../types';
import {createAccountState, accountHandlers} from './account';
import {createAssessmentsState, assessmentsHandlers} from './assessments';
import {createLeaderboardState, leaderboardHandlers} from './leaderboard';
import {createMarketState, marketHandlers} from './market';
import {prayerSettingsHandlers} from './prayerSettings';
import {createProgressState, progressHandlers} from './progress';
import {createSeasonsState, seasonsHandlers} from './seasons';
import {createSettingsState, settingsHandlers} from './settings';
import {createStudentsState, studentsHandlers} from './students';
import {createSyncState, syncHandlers} from './sync';

export function createApiState() {
  return {
    account: createAccountState(),
    assessments: createAssessmentsState(),
    leaderboard: createLeaderboardState(),
    market: createMarketState(),
    progress: createProgressState(),
    seasons: createSeasonsState(),
    settings: createSettingsState(),
    students: createStudentsState(),
    sync: createSyncState(),
  };
}

export const defaultHandlers: Handlers = {
  ...accountHandlers,
  ...assessmentsHandlers,
  ...leaderboardHandlers,
  ...marketHandlers,
  ...prayerSettingsHandlers,
  ...progressHandlers,
  ...seasonsHandlers,
  ...settingsHandlers,
  ...studentsHandlers,
  ...syncHandlers,
};
