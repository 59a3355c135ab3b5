import type {Handlers} from '../types';

export function createStudentsState() {
  return {};
}

export const studentsHandlers: Handlers = {};
