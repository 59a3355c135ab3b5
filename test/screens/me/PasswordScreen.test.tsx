import {screen} from '@testing-library/react-native';
import type {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {studentProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {getToken} from '../../../src/store/accountStore';
import {setOnline} from '../../support/renderApp';
import {renderToday} from '../../support/renderToday';
import {enterText, pressButton, pressControl} from '../../support/userActions';

let api: InMemoryApi;

beforeEach(async () => {
  ({api} = await renderToday());
  await pressControl('tab', 'Me');
  await pressButton('Password');
});

async function submitPassword(password: string, confirmation = password) {
  await enterText('New password', password);
  await enterText('Repeat the password', confirmation);
  await pressButton('Save password');
}

it('continues with the token that the server returns', async () => {
  api.handlers['PUT /me/password'] = () => ({
    token: 'new-token',
    profile: studentProfile,
  });
  await submitPassword('dates and water');
  expect(getToken()).toBe('new-token');
  expect(screen.getByText('Password saved')).toBeOnTheScreen();
});

it.each([
  ['a short password', 'dates', 'dates', 'Use at least 8 characters'],
  [
    'a different confirmation',
    'dates and water',
    'dates and milk',
    'The two passwords are different',
  ],
])(
  'refuses %s',
  async (_description, password, confirmation, expectedError) => {
    await submitPassword(password, confirmation);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(api.listRequests('PUT /me/password')).toEqual([]);
  },
);

it("explains the refusal of a sibling's password", async () => {
  api.handlers['PUT /me/password'] = () =>
    refuseRequest(409, 'password_in_use');
  await submitPassword('dates and water');
  expect(screen.getByText(/Choose another/)).toBeOnTheScreen();
});

it('disables saving while offline', async () => {
  await setOnline(api, false);
  expect(screen.getByRole('button', {name: 'Save password'})).toBeDisabled();
});
