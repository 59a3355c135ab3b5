import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';
import {InMemoryApi} from '../dev/inMemoryApi/InMemoryApi';
import {createSession, studentProfile} from '../dev/inMemoryApi/profiles';
import {refuseRequest} from '../dev/inMemoryApi/refuseRequest';
import {sendRequest} from '../src/services/apiClient';
import {renderApp} from './support/renderApp';

function sendRefusedRequest(token?: string) {
  return act(() => expect(sendRequest('GET /me', {token})).rejects.toThrow());
}

it('opens offline with a stored token', async () => {
  const api = new InMemoryApi();
  api.failure = 'offline';
  await AsyncStorage.setItem(
    'qandil.account',
    JSON.stringify({
      version: 1,
      state: {session: createSession(studentProfile)},
    }),
  );

  await renderApp({api});

  expect(await screen.findByRole('tab', {name: 'Market'})).toBeOnTheScreen();
});

it('opens in the stored language', async () => {
  await AsyncStorage.setItem(
    'qandil.settings',
    JSON.stringify({version: 1, state: {appearance: 'dark', language: 'ar'}}),
  );

  await renderApp();

  expect(
    await screen.findByRole('button', {name: 'أرسل لي رمزًا'}),
  ).toBeOnTheScreen();
});

it('returns a deactivated student to sign-in with the enrolment message', async () => {
  const {api} = await renderApp({profile: studentProfile});
  api.handlers['GET /me'] = () => refuseRequest(403, 'not_enrolled');

  await sendRefusedRequest();

  expect(
    await screen.findByText('Ask your administrator to enrol you'),
  ).toBeOnTheScreen();
});

it('stays signed in when an earlier token is refused', async () => {
  await renderApp({profile: studentProfile});

  await sendRefusedRequest('token-before-password-change');

  expect(screen.getByRole('tab', {name: 'Market'})).toBeOnTheScreen();
});
