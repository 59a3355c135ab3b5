import {screen} from '@testing-library/react-native';

import {InMemoryApi} from '../../dev/inMemoryApi/InMemoryApi';
import {studentProfile} from '../../dev/inMemoryApi/profiles';
import {renderApp} from './renderApp';

/** Launches the app as the student, after `prepareServer`, and waits for the dashboard. */
export async function renderToday(prepareServer?: (api: InMemoryApi) => void) {
  const api = new InMemoryApi();
  prepareServer?.(api);
  const app = await renderApp({api, profile: studentProfile});
  await screen.findByText('Ramadan 1448');
  return app;
}

export function getChecklistItem(name: string) {
  return screen.getByRole('button', {name: new RegExp(`^${name},`)});
}
