import type {Language} from '../i18n/languages';
import type {PickedFile} from '../platform/FileService';
import {sendRequest} from './apiClient';
import {ApiError} from './ApiError';
import type {Schemas} from './apiTypes';

/** The server's limit, checked here too so that a refusal does not wait for the upload. */
export const MAX_ROSTER_BYTES = 5 * 1024 ** 2;
const UPLOAD_TIMEOUT_MS = 60_000;

export type ColumnMapping = Schemas['RosterColumns']['mapping'];
export type ImportReport = Schemas['ImportReport'];

export type ImportOptions = {
  mapping: ColumnMapping;
  /** The defaults for new students. */
  schoolId?: string;
  clubId?: number;
};

function buildUpload(file: PickedFile, fields: object = {}) {
  if (file.size !== null && file.size > MAX_ROSTER_BYTES) {
    throw new ApiError(413, {
      code: 'roster_too_large',
      message: `file.size is ${file.size}; the limit is ${MAX_ROSTER_BYTES}`,
    });
  }
  const body = new FormData();
  for (const [name, value] of Object.entries({
    ...fields,
    file: file.formValue,
  })) {
    if (value !== undefined) {
      body.append(name, value);
    }
  }
  return {
    body,
    // Outside a browser, axios would label the body as URL-encoded.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export function detectRosterColumns(file: PickedFile) {
  return sendRequest('POST /students/import/columns', buildUpload(file));
}

export function importRoster(
  file: PickedFile,
  options: ImportOptions & {dryRun: boolean},
) {
  const fields = {...options, mapping: JSON.stringify(options.mapping)};
  return sendRequest('POST /students/import', buildUpload(file, fields));
}

export function downloadRosterTemplate(language: Language) {
  return sendRequest('GET /students/import/template', {
    query: {language},
    responseType: 'arraybuffer',
  });
}
