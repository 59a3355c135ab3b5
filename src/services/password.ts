import {sendRequest} from './apiClient';

export function changePassword(password: string) {
  return sendRequest('PUT /me/password', {body: {password}});
}
