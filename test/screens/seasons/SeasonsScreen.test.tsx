import {screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import type {Schemas} from '../../../src/services/apiTypes';
import {renderApp, setOnline} from '../../support/renderApp';
import {pressButton, pressControl} from '../../support/userActions';

async function openSeasons(status: Schemas['SeasonStatus']) {
  const api = new InMemoryApi();
  api.state.seasons.currentSeason.status = status;
  const app = await renderApp({profile: adminProfile, api});
  await pressButton('Settings');
  await pressButton(/^Seasons/);
  return app;
}

it('shares the results of the current season', async () => {
  const {fileService} = await openSeasons('running');

  await pressButton('Export results');

  expect(fileService.sharedWorkbooks).toEqual([
    {baseName: 'qandil-results-1448', content: expect.any(ArrayBuffer)},
  ]);
});

it('reports a failed export', async () => {
  const {api} = await openSeasons('running');
  api.failure = 'timeout';

  await pressButton('Export results');

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
});

it('says when the next season can start while the results are not final', async () => {
  await openSeasons('closing');

  expect(
    screen.getByText('You can start it from 13 March 2027'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Start/})).toBeNull();
});

it('starts the next season on the chosen day', async () => {
  const {api} = await openSeasons('final');
  await pressButton('Start Ramadan 1449');

  await pressControl('tab', '29 Jan');
  await pressButton('Start the new season');

  expect(api.listRequests('POST /seasons')).toMatchObject([
    {body: {startDate: '2028-01-29'}},
  ]);
});

it('exports the previous season after the next one has started', async () => {
  const {api} = await openSeasons('final');
  await pressButton('Start Ramadan 1449');
  await pressButton('Start the new season');

  await pressButton('Export results of Ramadan 1448');

  expect(api.listRequests('GET /seasons/{seasonId}/results')).toMatchObject([
    {path: {seasonId: 'season-1448'}, query: {language: 'en'}},
  ]);
});

it('cannot start a season offline', async () => {
  const {api} = await openSeasons('final');

  await setOnline(api, false);

  expect(
    screen.getByRole('button', {name: 'Start Ramadan 1449'}),
  ).toBeDisabled();
});
