import {screen} from '@testing-library/react-native';

import {addServerLog, voidServerLog} from '../../../dev/inMemoryApi/ledger';
import {setForeground} from '../../support/renderApp';
import {getChecklistItem, renderToday} from '../../support/renderToday';
import {addServerLogs, TODAY} from '../../support/syncFixtures';
import {pressButton} from '../../support/userActions';

test('a log that another phone made first is tagged as not counted', async () => {
  const {api} = await renderToday();
  addServerLogs(api, TODAY, ['fajr']);

  await pressButton(/^Fajr,/);

  expect(screen.getByText('Not counted: daily limit')).toBeOnTheScreen();
  expect(getChecklistItem('Fajr')).toBeDisabled();
});

test("a voided log shows the administrator's reason", async () => {
  await renderToday(api => {
    const [log] = addServerLogs(api, TODAY, ['quran']);
    voidServerLog(api.state.sync, log!, 'Logged twice');
  });

  expect(screen.getByText('Reason: Logged twice')).toBeOnTheScreen();
});

test('a void on an earlier day is announced until its reason has been read', async () => {
  const {api} = await renderToday(({state}) =>
    addServerLog(state.sync, {typeCode: 'fast', activityDate: '2027-02-10'}),
  );
  voidServerLog(api.state.sync, api.state.sync.logs[0]!, 'Logged by mistake');
  await setForeground(false);
  await setForeground(true);

  await pressButton('See why');
  expect(screen.getByText('Reason: Logged by mistake')).toBeOnTheScreen();
  await pressButton('Done');

  expect(screen.queryByText('See why')).toBeNull();
});
