import {screen} from '@testing-library/react-native';

import {buildActivityType} from '../../../dev/inMemoryApi/activityTypes';
import * as checklist from '../../../src/domain/checklist';
import {advanceTime} from '../../support/renderApp';
import {getChecklistItem, renderToday} from '../../support/renderToday';
import {
  addFullMonthOfLogs,
  addServerLogs,
  delayNextResponse,
  setLocalTime,
  TODAY,
  YESTERDAY,
} from '../../support/syncFixtures';
import {pressButton, pressControl} from '../../support/userActions';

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

test('a tap floats its coins for one second', async () => {
  await renderToday();

  await pressButton(/^Dhikr,/);
  expect(
    screen.getByText('+5', {includeHiddenElements: true}),
  ).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.queryByText('+5', {includeHiddenElements: true})).toBeNull();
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
