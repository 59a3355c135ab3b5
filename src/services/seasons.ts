import type {Language} from '../i18n/languages';
import {sendRequest} from './apiClient';

const EXPORT_TIMEOUT_MS = 60_000;

export function fetchSeasons() {
  return sendRequest('GET /seasons');
}

export function startNextSeason(startDate: string) {
  return sendRequest('POST /seasons', {body: {startDate}});
}

export function downloadResults(seasonId: string, language: Language) {
  return sendRequest('GET /seasons/{seasonId}/results', {
    path: {seasonId},
    query: {language},
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
}
