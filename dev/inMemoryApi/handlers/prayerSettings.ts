import {refuseRequest} from '../refuseRequest';
import type {ApiState, Handlers} from '../types';

export function createPrayerSettingsState() {
  return {};
}

function getSchool(state: ApiState, schoolId: string) {
  return (
    state.settings.schools.find(({id}) => id === schoolId) ??
    refuseRequest(404, 'not_found')
  );
}

export const prayerSettingsHandlers: Handlers = {
  'PUT /schools/{schoolId}/prayer-settings': ({path, body}, state) => {
    getSchool(state, path.schoolId).prayerSettings = body;
    return body;
  },
  'DELETE /schools/{schoolId}/prayer-settings': ({path}, state) => {
    getSchool(state, path.schoolId).prayerSettings = null;
  },
};
