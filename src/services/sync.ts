import type {ActivityLog} from '../domain/activityLog';
import {sendRequest} from './apiClient';

/** The server's limit on the logs of one upload. */
export const MAX_UPLOAD_LOG_COUNT = 100;

export function uploadLogs(logs: ActivityLog[]) {
  return sendRequest('POST /sync/logs', {
    body: {
      logs: logs.map(log => ({
        id: log.id,
        typeCode: log.typeCode,
        activityDate: log.activityDate,
        clientTime: log.clientTime,
        quantity: log.quantity,
        note: log.note,
        deletedAt: log.deletedAt,
      })),
    },
  });
}

/** Without `cursor`, the response holds every log of the season. */
export function downloadState(cursor: string | undefined) {
  return sendRequest('GET /sync/state', {query: {cursor}});
}
