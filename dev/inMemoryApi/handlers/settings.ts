import {toLocalDate} from '../../../src/domain/localDate';
import {getRamadanDay} from '../../../src/domain/season';
import type {Schemas} from '../../../src/services/apiTypes';
import {adminProfile} from '../profiles';
import {refuseRequest} from '../refuseRequest';
import type {ApiState, Handlers} from '../types';
import {activityTypeHandlers} from './activityTypes';

type StoredSchool = Pick<Schemas['School'], 'id' | 'name' | 'prayerSettings'>;

export function createSettingsState() {
  const schools: StoredSchool[] = [
    {id: 'school-boys', name: "Al-Noor Boys' School", prayerSettings: null},
    {id: 'school-girls', name: "Al-Noor Girls' School", prayerSettings: null},
  ];
  return {
    schools,
    timeZone: 'Asia/Kolkata',
    season: {
      id: 'season-1448',
      hijriYear: 1448,
      startDate: '2027-02-08',
      dayCount: 30,
    },
    resultsFinal: false,
  };
}

function describeInstitution({settings}: ApiState): Schemas['Institution'] {
  const {timeZone, season, resultsFinal} = settings;
  const today = toLocalDate(new Date());
  return {
    id: adminProfile.institutionId,
    name: adminProfile.institutionName,
    timeZone,
    today,
    ramadanDay: getRamadanDay(season, today),
    season,
    resultsFinal,
  };
}

function describeSchool(
  state: ApiState,
  school: StoredSchool,
): Schemas['School'] {
  const students = state.students.items.filter(
    ({schoolId}) => schoolId === school.id,
  );
  return {
    ...school,
    studentCount: students.length,
    activeStudentCount: students.filter(({active}) => active).length,
  };
}

export const settingsHandlers: Handlers = {
  ...activityTypeHandlers,
  'GET /institution': (_, state) => describeInstitution(state),
  'PUT /institution/season-dates': ({body}, state) => {
    Object.assign(state.settings.season, body);
    return describeInstitution(state);
  },
  'PUT /institution/time-zone': ({body}, state) => {
    state.settings.timeZone = body.timeZone;
    return describeInstitution(state);
  },
  'GET /time-zones': () => ({
    items: [
      {
        name: 'America/New_York',
        country: 'United States',
        utcOffsetMinutes: -300,
      },
      {name: 'Asia/Jakarta', country: 'Indonesia', utcOffsetMinutes: 420},
      {name: 'Asia/Kolkata', country: 'India', utcOffsetMinutes: 330},
    ],
  }),
  'GET /schools': (_, state) => ({
    items: state.settings.schools.map(school => describeSchool(state, school)),
  }),
  'POST /schools': ({body}, state) => {
    const {schools} = state.settings;
    const school = {
      ...body,
      id: `school-${schools.length}`,
      prayerSettings: null,
    };
    schools.push(school);
    return describeSchool(state, school);
  },
  'PATCH /schools/{schoolId}': ({path, body}, state) => {
    const school =
      state.settings.schools.find(({id}) => id === path.schoolId) ??
      refuseRequest(404, 'not_found');
    return describeSchool(state, Object.assign(school, body));
  },
  'DELETE /schools/{schoolId}': ({path}, {settings}) => {
    settings.schools = settings.schools.filter(({id}) => id !== path.schoolId);
  },
};
