import type {Handlers} from '../types';

export function createAssessmentsState() {
  return {};
}

export const assessmentsHandlers: Handlers = {};
