import {sendRequest} from './apiClient';
import type {QueryParameters, Schemas} from './apiTypes';

export type Student = Schemas['Student'];

export function fetchStudents(query: QueryParameters<'GET /students'>) {
  return sendRequest('GET /students', {query});
}

export function fetchStudent(studentId: string) {
  return sendRequest('GET /students/{studentId}', {path: {studentId}});
}

export async function fetchClassNames(query: QueryParameters<'GET /classes'>) {
  const {items} = await sendRequest('GET /classes', {query});
  return items;
}

export function createStudent(body: Schemas['NewStudent']) {
  return sendRequest('POST /students', {body});
}

export function updateStudent(
  studentId: string,
  body: Schemas['StudentChanges'],
) {
  return sendRequest('PATCH /students/{studentId}', {path: {studentId}, body});
}

export function deleteStudent(studentId: string) {
  return sendRequest('DELETE /students/{studentId}', {path: {studentId}});
}

export function previewClubChange(studentId: string) {
  return sendRequest('GET /students/{studentId}/club-change', {
    path: {studentId},
  });
}

export function issuePassword(studentId: string) {
  return sendRequest('POST /students/{studentId}/password', {
    path: {studentId},
  });
}
