import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export function fetchBoard(query: Schemas['BoardQuery']) {
  return sendRequest('GET /leaderboard', {query});
}
