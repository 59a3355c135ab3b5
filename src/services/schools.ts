import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export type School = Schemas['School'];

export async function fetchSchools() {
  const {items} = await sendRequest('GET /schools');
  return items;
}

export function createSchool(body: Schemas['SchoolInput']) {
  return sendRequest('POST /schools', {body});
}

export function renameSchool(schoolId: string, body: Schemas['SchoolInput']) {
  return sendRequest('PATCH /schools/{schoolId}', {path: {schoolId}, body});
}

export function deleteSchool(schoolId: string) {
  return sendRequest('DELETE /schools/{schoolId}', {path: {schoolId}});
}
