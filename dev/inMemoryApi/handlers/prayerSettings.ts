import {toLocalDate} from '../../../src/domain/localDate';
import {refuseRequest} from '../refuseRequest';
import type {ApiState, Handlers} from '../types';

const KOLKATA_OFFSET_MINUTES = 330;

function getSchool(state: ApiState, schoolId: string) {
  return (
    state.settings.schools.find(({id}) => id === schoolId) ??
    refuseRequest(404, 'not_found')
  );
}

export const prayerSettingsHandlers: Handlers = {
  'GET /schools/{schoolId}/prayer-settings': ({path}, state) => {
    const school = getSchool(state, path.schoolId);
    return {
      schoolName: school.name,
      settings: school.prayerSettings,
      season: state.settings.season,
      timeZone: 'Asia/Kolkata',
      today: toLocalDate(new Date()),
      utcOffsetMinutes: KOLKATA_OFFSET_MINUTES,
    };
  },
  'PUT /schools/{schoolId}/prayer-settings': ({path, body}, state) => {
    getSchool(state, path.schoolId).prayerSettings = body;
    return body;
  },
  'DELETE /schools/{schoolId}/prayer-settings': ({path}, state) => {
    getSchool(state, path.schoolId).prayerSettings = null;
  },
};
