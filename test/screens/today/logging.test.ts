import {screen} from '@testing-library/react-native';

import {buildActivityType} from '../../../dev/inMemoryApi/activityTypes';
import {addServerLog, voidServerLog} from '../../../dev/inMemoryApi/ledger';
import * as checklist from '../../../src/domain/checklist';
import {setForeground} from '../../support/renderApp';
import {getChecklistItem, renderToday} from '../../support/renderToday';
import {
  addFullMonthOfLogs,
  addServerLogs,
  delayNextResponse,
  setLocalTime,
  TODAY,
  YESTERDAY,
} from '../../support/syncFixtures';
import {enterText, pressButton, pressControl} from '../../support/userActions';

test('a day without logs invites the first tap', async () => {
  await renderToday();

  expect(
    screen.getByText('No activities yet today – tap one to start'),
  ).toBeOnTheScreen();
});

test('a tap shows pending coins while the request hangs', async () => {
  await renderToday(api => delayNextResponse(api, 'POST /sync/logs'));

  await pressButton(/^Fajr,/);

  expect(screen.getByText('+10 pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('ARTS coins: 0')).toBeOnTheScreen();
});

test('pending coins join the balance after the sync', async () => {
  await renderToday();

  await pressButton(/^Fajr,/);

  expect(screen.getByLabelText('ARTS coins: 10')).toBeOnTheScreen();
  expect(screen.queryByText('+10 pending')).toBeNull();
});

test('an item is disabled at its daily limit', async () => {
  await renderToday(api => addServerLogs(api, TODAY, ['dhikr', 'dhikr']));

  await pressButton(/^Dhikr,/);

  expect(getChecklistItem('Dhikr')).toBeDisabled();
});

test.each(['١٢', '۱۲', ' 12 '])(
  'pages typed as "%s" are logged as 12',
  async text => {
    const {api} = await renderToday();

    await pressButton(/^Quran reading,/);
    await enterText('Pages read', text);
    await pressButton('Log reading');

    expect(api.state.sync.logs).toMatchObject([
      {quantity: 12, coinsAwarded: 12},
    ]);
  },
);

test.each(['', '605', '1.5'])('pages typed as "%s" are refused', async text => {
  await renderToday();

  await pressButton(/^Quran reading,/);
  await enterText('Pages read', text);
  await pressButton('Log reading');

  expect(
    screen.getByText('Enter a whole number from 1 to 604'),
  ).toBeOnTheScreen();
});

test.each([
  ['Yes, I fasted', 1],
  ['No', 0],
])('answering "%s" creates %i fast logs', async (answer, expectedCount) => {
  const {api} = await renderToday();

  await pressButton(/^Fast,/);
  await pressButton(answer);

  expect(api.state.sync.logs).toHaveLength(expectedCount);
});

test.each([
  ['Gave dates', 'Gave dates'],
  ['', null],
])('charity with the note "%s" is stored with %p', async (text, note) => {
  const {api} = await renderToday();

  await pressButton(/^Charity,/);
  await enterText('Note (optional)', text);
  await pressButton('Log charity');

  expect(api.state.sync.logs).toMatchObject([{typeCode: 'charity', note}]);
});

test('a failed local write is shown and keeps the typed note', async () => {
  const {database} = await renderToday();
  await pressButton(/^Charity,/);
  await enterText('Note (optional)', 'Gave dates');
  jest
    .spyOn(database, 'executeTransaction')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Log charity');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Gave dates')).toBeOnTheScreen();
});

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

test("the institution's own type earns the value in force today", async () => {
  const coinValues = [
    {effectiveFrom: YESTERDAY, coins: 5},
    {effectiveFrom: TODAY, coins: 15},
    {effectiveFrom: '2027-02-20', coins: 25},
  ];
  await renderToday(api =>
    api.state.sync.activityTypes.push(
      buildActivityType('custom', 'Tahajjud', 5, {coinValues}),
    ),
  );

  await pressButton('Tahajjud, 15 coins');

  expect(screen.getByLabelText('ARTS coins: 15')).toBeOnTheScreen();
});

test('a type that is retired from today is offered for yesterday only', async () => {
  await renderToday(api =>
    api.state.sync.activityTypes.push(
      buildActivityType('custom', 'Tahajjud', 5, {retiredFrom: TODAY}),
    ),
  );
  expect(screen.queryByText('Tahajjud')).toBeNull();

  await pressControl('tab', 'Yesterday');

  expect(getChecklistItem('Tahajjud')).toBeEnabled();
});

test('with a full month of logs, a tap and its sync re-render no other item', async () => {
  setLocalTime('2027-03-09');
  const {api} = await renderToday(addFullMonthOfLogs);
  setLocalTime('2027-03-09', '15:02');
  const buildChecklistItem = jest.spyOn(checklist, 'buildChecklistItem');

  await pressButton(/^Dhikr,/);

  const renderedCodes = buildChecklistItem.mock.calls.map(([{code}]) => code);
  expect(new Set(renderedCodes)).toEqual(new Set(['dhikr']));
  expect(api.listRequests('GET /sync/state')).toHaveLength(2);
});
