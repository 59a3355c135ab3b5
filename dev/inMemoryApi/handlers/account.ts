import type {Schemas} from '../../../src/services/apiTypes';
import {
  adminProfile,
  createSession,
  PASSWORD,
  SIGN_IN_CODE,
  studentProfile,
} from '../profiles';
import {refuseRequest} from '../refuseRequest';
import type {ApiState, Handlers} from '../types';

export function createAccountState() {
  return {profiles: [{...studentProfile}, {...adminProfile}]};
}

export function getCaller(
  state: ApiState,
  token: string | undefined,
): Schemas['Profile'] {
  return (
    state.account.profiles.find(profile => profile.id === token) ??
    refuseRequest(401, 'unauthorized')
  );
}

function getEnrolledProfile(state: ApiState, email: string) {
  return (
    state.account.profiles.find(profile => profile.email === email) ??
    refuseRequest(403, 'not_enrolled')
  );
}

export const accountHandlers: Handlers = {
  'POST /auth/code': ({body}, state) => {
    getEnrolledProfile(state, body.email);
    return {expiresInSeconds: 600};
  },
  'POST /auth/verify': ({body}, state) => {
    const profile = getEnrolledProfile(state, body.email);
    if (body.code !== SIGN_IN_CODE && body.password !== PASSWORD) {
      refuseRequest(401, body.code ? 'invalid_code' : 'invalid_password');
    }
    return createSession(profile);
  },
  'GET /me': ({token}, state) => getCaller(state, token),
  'PUT /me/password': ({token}, state) =>
    createSession(Object.assign(getCaller(state, token), {hasPassword: true})),
};
