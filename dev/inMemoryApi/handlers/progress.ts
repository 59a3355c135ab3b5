import type {Schemas} from '../../../src/services/apiTypes';
import {voidServerLog, type Ledger} from '../ledger';
import {adminProfile, studentProfile} from '../profiles';
import {refuseRequest} from '../refuseRequest';
import type {Handlers} from '../types';

type ProgressState = {
  overview: Omit<Schemas['Progress'], 'season'>;
  lateDayCountByLogId: Record<string, number>;
};

/** Fixed figures, because participation and lateness are rules of the server alone. */
export function createProgressState(): ProgressState {
  const dailySeries = Array.from({length: 12}, (_, index) => ({
    date: `2027-02-${String(8 + index).padStart(2, '0')}`,
    ramadanDay: index + 1,
    participantCount: 13 + index,
    percentage: 52 + 4 * index,
  }));
  const inactiveStudent = {
    ...studentProfile,
    clubId: 1,
    lastLoggedDate: '2027-02-18',
  };
  return {
    overview: {
      today: '2027-02-19',
      activeStudentCount: 25,
      participation: dailySeries.at(-1) ?? null,
      dailySeries,
      averagePercentage: 74,
      inactive: {
        oneDay: {
          studentCount: 1,
          firstPage: {items: [inactiveStudent], nextCursor: null},
        },
        threeDays: {studentCount: 0, firstPage: {items: [], nextCursor: null}},
      },
      institutionRank: {rank: 2, institutionCount: 14},
    },
    lateDayCountByLogId: {},
  };
}

function buildReviewedLog(
  {lateDayCountByLogId}: ProgressState,
  log: Ledger['logs'][number],
): Schemas['ReviewedLog'] {
  return {
    ...log,
    typeLabel: log.typeCode,
    lateDayCount: lateDayCountByLogId[log.id] ?? null,
    voidedAt: log.voidReason && new Date().toISOString(),
    voidedByName: log.voidReason && adminProfile.displayName,
  };
}

export const progressHandlers: Handlers = {
  'GET /progress': (_request, {progress, sync}) => ({
    ...progress.overview,
    season: sync.season,
  }),
  'GET /progress/inactive': ({query}, {progress: {overview}}) =>
    overview.inactive?.[query.days === 1 ? 'oneDay' : 'threeDays']
      .firstPage ?? {items: [], nextCursor: null},
  'GET /students/{studentId}/dashboard': ({path}, state) => ({
    student:
      state.students.items.find(({id}) => id === path.studentId) ??
      refuseRequest(404, 'not_found'),
    season: state.sync.season,
    today: state.progress.overview.today,
    resultsFinal: state.settings.resultsFinal,
    streak: {current: 0, best: 0},
    totalActivities: state.sync.logs.filter(log => !log.rejectReason).length,
    wallet: state.sync.wallet,
    scores: state.sync.scores,
  }),
  'GET /students/{studentId}/logs': (_request, {progress, sync}) => ({
    items: sync.logs.map(log => buildReviewedLog(progress, log)).reverse(),
  }),
  'POST /students/{studentId}/logs/{logId}/void': (
    {path, body},
    {progress, sync},
  ) => {
    const log =
      sync.logs.find(({id}) => id === path.logId) ??
      refuseRequest(404, 'not_found');
    voidServerLog(sync, log, body.reason);
    return buildReviewedLog(progress, log);
  },
};
