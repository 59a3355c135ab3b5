import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export type Institution = Schemas['Institution'];

export function fetchInstitution() {
  return sendRequest('GET /institution');
}

export async function fetchTimeZones() {
  const {items} = await sendRequest('GET /time-zones');
  return items;
}

export function changeTimeZone(timeZone: string) {
  return sendRequest('PUT /institution/time-zone', {body: {timeZone}});
}

export function changeSeasonDates(body: Schemas['SeasonDates']) {
  return sendRequest('PUT /institution/season-dates', {body});
}
