import {screen} from '@testing-library/react-native';
import {
  adminProfile,
  PASSWORD,
  SIGN_IN_CODE,
  studentProfile,
} from '../../../dev/inMemoryApi/profiles';
import {advanceTime, renderApp} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

async function requestCode(email = studentProfile.email) {
  await enterText('E-mail', email);
  await pressButton('Send me a code');
}

async function submitPassword(email: string, password: string) {
  await enterText('E-mail', email);
  await pressButton('Use a password');
  await enterText('Password', password);
  await pressButton('Sign in');
}

describe('by code', () => {
  it.each([
    ['typed', SIGN_IN_CODE],
    ['pasted with spaces', ' 482 913 '],
    ['typed in Arabic digits', '٤٨٢٩١٣'],
  ])('submits a complete code that was %s', async (_, code) => {
    await renderApp();
    await requestCode();

    await enterText('Code', code);

    expect(await screen.findByRole('tab', {name: 'Market'})).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await renderApp();
    await requestCode();

    await enterText('Code', '000000');

    expect(
      await screen.findByText('That code is wrong or has expired.'),
    ).toBeOnTheScreen();
  });

  it('shows the enrolment message for an unknown address', async () => {
    await renderApp();

    await requestCode('unknown@example.org');

    expect(
      await screen.findByText('Ask your administrator to enrol you'),
    ).toBeOnTheScreen();
  });

  it('refuses an incomplete address without a request', async () => {
    const {api} = await renderApp();

    await requestCode('amina@example');

    expect(screen.getByText('Enter a full e-mail address')).toBeOnTheScreen();
    expect(api.listRequests('POST /auth/code')).toEqual([]);
  });

  it('offers Retry after a timeout', async () => {
    const {api} = await renderApp();
    api.failure = 'timeout';
    await requestCode();
    api.failure = null;

    await pressButton('Retry');

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });

  it('disables resending during the countdown', async () => {
    await renderApp();

    await requestCode();

    expect(
      await screen.findByRole('button', {name: /New code in/}),
    ).toBeDisabled();
  });

  it('resends the code after the countdown', async () => {
    const {api} = await renderApp();
    await requestCode();
    await advanceTime(61_000);

    await pressButton('Send a new code');

    expect(api.listRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('by password', () => {
  it('opens the admin tabs for an admin', async () => {
    await renderApp();

    await submitPassword(adminProfile.email, PASSWORD);

    expect(
      await screen.findByRole('tab', {name: 'Assessments'}),
    ).toBeOnTheScreen();
  });

  it('explains a wrong password', async () => {
    await renderApp();

    await submitPassword(studentProfile.email, 'wrong-password');

    expect(
      await screen.findByText(/That password is not right/),
    ).toBeOnTheScreen();
  });
});

it('requests the mail in the chosen language', async () => {
  const {api} = await renderApp();
  await pressButton('Language');
  await pressControl('radio', 'Bahasa Indonesia');

  await enterText('E-mail', studentProfile.email);
  await pressButton('Kirimi saya kode');

  expect(api.listRequests('POST /auth/code')[0]?.body.language).toBe('id');
});
