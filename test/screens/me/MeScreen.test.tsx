import {screen} from '@testing-library/react-native';
import {setOnline} from '../../support/renderApp';
import {renderToday} from '../../support/renderToday';
import {pressButton, pressControl} from '../../support/userActions';

it('shows the name, school, class and club', async () => {
  await renderToday();
  await pressControl('tab', 'Me');
  expect(screen.getByText('Amina Rahman')).toBeOnTheScreen();
  expect(
    screen.getByText("Al-Noor Girls' School · Class 9B"),
  ).toBeOnTheScreen();
  expect(screen.getByText('Creative Arts')).toBeOnTheScreen();
});

it('signs out after a confirmation', async () => {
  await renderToday();
  await pressControl('tab', 'Me');
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(
    screen.getByRole('button', {name: 'Send me a code'}),
  ).toBeOnTheScreen();
});

it('warns of unsynced entries before signing out', async () => {
  const {api} = await renderToday();
  await setOnline(api, false);
  await pressButton(/^Fajr,/);
  await pressControl('tab', 'Me');
  await pressButton('Sign out');
  expect(screen.getByText('1 entry has not synced yet')).toBeOnTheScreen();
});
