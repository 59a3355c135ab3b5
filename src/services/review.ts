import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export type ReviewedLog = Schemas['ReviewedLog'];

export function fetchStudentDashboard(studentId: string) {
  return sendRequest('GET /students/{studentId}/dashboard', {
    path: {studentId},
  });
}

export async function fetchStudentLogs(studentId: string) {
  const {items} = await sendRequest('GET /students/{studentId}/logs', {
    path: {studentId},
  });
  return items;
}

export function voidLog(studentId: string, logId: string, reason: string) {
  return sendRequest('POST /students/{studentId}/logs/{logId}/void', {
    path: {studentId, logId},
    body: {reason},
  });
}
