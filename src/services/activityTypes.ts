import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export async function fetchActivityTypes() {
  const {items} = await sendRequest('GET /activity-types');
  return items;
}

export function createActivityType(body: Schemas['NewActivityType']) {
  return sendRequest('POST /activity-types', {body});
}

export function updateActivityType(
  typeCode: string,
  body: Schemas['ActivityTypeChanges'],
) {
  return sendRequest('PATCH /activity-types/{typeCode}', {
    path: {typeCode},
    body,
  });
}
