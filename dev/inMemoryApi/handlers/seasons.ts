import type {Schemas} from '../../../src/services/apiTypes';
import type {Handlers} from '../types';

export function createSeasonsState() {
  const currentSeason: Schemas['SeasonSummary'] = {
    id: 'season-1448',
    hijriYear: 1448,
    startDate: '2027-02-08',
    dayCount: 30,
    lastDate: '2027-03-09',
    finalDate: '2027-03-13',
    status: 'running',
    participantCount: 398,
    activityCount: 31_240,
  };
  const earlierSeasons: Schemas['SeasonSummary'][] = [];
  // Files are not parsed: every upload gets these two answers.
  const rosterColumns: Schemas['RosterColumns'] = {
    columns: [
      {index: 0, letter: 'A', header: 'Student', sample: 'Hana Noor'},
      {index: 1, letter: 'B', header: 'Mail', sample: 'hana@example.org'},
    ],
    mapping: {
      name: 0,
      middleName: null,
      lastName: null,
      email: 1,
      className: null,
      section: null,
      school: null,
      club: null,
      role: null,
    },
  };
  const importReport: Schemas['ImportReport'] = {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 4,
    createdRows: [
      {
        sheetName: null,
        rowNumber: 2,
        displayName: 'Hana Noor',
        email: 'hana@example.org',
        placement: {schoolId: 'school-girls', clubId: 1, className: null},
        sharesEmailWith: null,
      },
    ],
    updatedRows: [],
    rowErrors: [],
    deactivatedCount: 0,
    ignoredSheetNames: [],
    namesToVerify: [],
  };
  return {currentSeason, earlierSeasons, rosterColumns, importReport};
}

export const seasonsHandlers: Handlers = {
  'GET /seasons': (_, {seasons}) => ({
    items: [seasons.currentSeason, ...seasons.earlierSeasons],
    nextSeason: {
      hijriYear: seasons.currentSeason.hijriYear + 1,
      expectedStartDate: '2028-01-28',
      startDates: ['2028-01-27', '2028-01-28', '2028-01-29'],
    },
  }),
  'POST /seasons': ({body}, {seasons}) => {
    const hijriYear = seasons.currentSeason.hijriYear + 1;
    seasons.earlierSeasons.unshift(seasons.currentSeason);
    seasons.currentSeason = {
      ...seasons.currentSeason,
      ...body,
      id: `season-${hijriYear}`,
      hijriYear,
      status: 'upcoming',
    };
    return seasons.currentSeason;
  },
  'GET /seasons/{seasonId}/results': () => new ArrayBuffer(8),
  'GET /students/import/template': () => new ArrayBuffer(4),
  'POST /students/import/columns': (_, {seasons}) => seasons.rosterColumns,
  'POST /students/import': (_, {seasons}) => seasons.importReport,
};
