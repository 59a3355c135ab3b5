import type {PrayerSettings} from '../domain/prayerTimes';
import {sendRequest} from './apiClient';

export function fetchPrayerSettings(schoolId: string) {
  return sendRequest('GET /schools/{schoolId}/prayer-settings', {
    path: {schoolId},
  });
}

export function savePrayerSettings(schoolId: string, body: PrayerSettings) {
  return sendRequest('PUT /schools/{schoolId}/prayer-settings', {
    path: {schoolId},
    body,
  });
}

export function deletePrayerSettings(schoolId: string) {
  return sendRequest('DELETE /schools/{schoolId}/prayer-settings', {
    path: {schoolId},
  });
}
