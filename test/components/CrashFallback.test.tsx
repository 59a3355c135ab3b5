import {screen} from '@testing-library/react-native';
import {studentProfile} from '../../dev/inMemoryApi/profiles';
import * as names from '../../src/domain/names';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(names, 'getFirstName').mockImplementation(() => {
    throw new Error('render failed');
  });
});

it('replaces a screen that throws with an explanation', async () => {
  await renderApp({profile: studentProfile});

  expect(screen.getByText(/Everything you saved is safe/)).toBeOnTheScreen();
});

it('renders the app again on Retry', async () => {
  await renderApp({profile: studentProfile});
  jest.mocked(names.getFirstName).mockRestore();

  await pressButton('Retry');

  expect(screen.getByText('Salam, Amina')).toBeOnTheScreen();
});
