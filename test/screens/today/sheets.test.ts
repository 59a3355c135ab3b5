import {screen} from '@testing-library/react-native';

import {renderToday} from '../../support/renderToday';
import {enterText, pressButton} from '../../support/userActions';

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
