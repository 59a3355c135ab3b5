import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export type Progress = Schemas['Progress'];
export type InactivePeriod = Schemas['InactivePeriod'];
export type ProgressFilters = {schoolId?: string; className?: string};

export function fetchProgress(filters: ProgressFilters) {
  return sendRequest('GET /progress', {query: filters});
}

export function fetchInactiveStudents(
  filters: ProgressFilters,
  days: InactivePeriod,
  cursor: string | undefined,
) {
  return sendRequest('GET /progress/inactive', {
    query: {...filters, days, cursor},
  });
}
