import {sendRequest} from './apiClient';
import type {RequestBody} from './apiTypes';

export function requestCode(body: RequestBody<'POST /auth/code'>) {
  return sendRequest('POST /auth/code', {body});
}

export function verifyCredentials(body: RequestBody<'POST /auth/verify'>) {
  return sendRequest('POST /auth/verify', {body});
}
