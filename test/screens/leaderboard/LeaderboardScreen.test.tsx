import {act, screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {studentProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import type {Schemas} from '../../../src/services/apiTypes';
import {getLatestSocket} from '../../support/FakeSocket';
import {recordTextRenders} from '../../support/recordTextRenders';
import {
  advanceTime,
  renderApp,
  setForeground,
  setOnline,
} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

const NAMES = [
  'Hana',
  'Yusuf',
  'Bilal',
  'Safiya',
  'Idris',
  'Maryam',
  'Zaid',
  'Amina',
];

function buildRow(name: string, index: number): Schemas['BoardRow'] {
  return {
    id: name,
    index,
    rank: index + 1,
    name,
    score: `${90 - index}.0000`,
    clubId: 2,
  };
}

const summary = {
  ownRow: buildRow('Amina', 7),
  nextRank: {rank: 7, scoreGap: '1.0000'},
};

async function openLeaderboard(rows = NAMES.map(buildRow)) {
  const api = new InMemoryApi();
  api.state.leaderboard.boards.students = {...summary, rows};
  await renderApp({profile: studentProfile, api});
  await pressControl('tab', 'Leaderboard');
  return api;
}

async function pushRows(changedRows: Schemas['BoardRow'][]) {
  const update = {
    ...summary,
    segment: 'students',
    scope: 'school',
    rowCount: NAMES.length,
    changedRows,
  };
  await act(async () =>
    getLatestSocket().receiveEvent('board', JSON.parse(JSON.stringify(update))),
  );
  await advanceTime(100);
}

async function connectSocket() {
  getLatestSocket().acceptConnection();
  await pushRows(NAMES.map(buildRow));
}

async function dropSocket() {
  act(() => getLatestSocket().dropConnection());
  await advanceTime(100);
}

async function countRequestsDuring(api: InMemoryApi, milliseconds: number) {
  const initialCount = api.listRequests('GET /leaderboard').length;
  await advanceTime(milliseconds);
  return api.listRequests('GET /leaderboard').length - initialCount;
}

describe('board', () => {
  it('shows the rank, name and score of a row', async () => {
    await openLeaderboard();

    expect(screen.getByLabelText('Rank 4, Safiya, 87.00')).toBeOnTheScreen();
  });

  it('pins the own row with the gap to the next rank', async () => {
    await openLeaderboard();

    expect(
      screen.getByLabelText('Rank 8, You, 83.00, 1.00 behind rank 7'),
    ).toBeOnTheScreen();
  });

  it('shows two tied rows on the podium with one rank', async () => {
    await openLeaderboard([
      buildRow('Hana', 0),
      {...buildRow('Yusuf', 0), index: 1},
    ]);

    expect(screen.getAllByLabelText(/^Rank 1,/)).toHaveLength(2);
  });

  it('has no podium until someone scores', async () => {
    await openLeaderboard([{...buildRow('Hana', 0), score: '0.0000'}]);

    expect(screen.getByText('No scores yet')).toBeOnTheScreen();
  });

  it('says how the score of a group is worked out', async () => {
    await openLeaderboard();

    await pressControl('tab', 'Clubs');

    expect(screen.getByText('Average activities per member')).toBeOnTheScreen();
  });

  it('replaces a scope that could give only one row', async () => {
    const api = await openLeaderboard();

    await pressControl('tab', 'Schools');

    expect(screen.getByRole('button', {name: 'My school'})).toBeDisabled();
    expect(api.listRequests('GET /leaderboard').at(-1)?.query).toEqual({
      segment: 'schools',
      scope: 'institution',
    });
  });

  it('shows the cached rows and their age offline', async () => {
    const api = await openLeaderboard();

    await setOnline(api, false);
    await advanceTime(5 * 60_000);

    expect(screen.getByText('Last updated 15:00')).toBeOnTheScreen();
    expect(screen.getByText('Safiya')).toBeOnTheScreen();
  });
});

describe('live feed', () => {
  let api: InMemoryApi;

  beforeEach(async () => {
    api = await openLeaderboard();
    await connectSocket();
  });

  it('reorders the rows', async () => {
    await pushRows([buildRow('Safiya', 2), buildRow('Bilal', 3)]);

    expect(screen.getByTestId('board-row-2')).toHaveTextContent(/Safiya/);
    expect(screen.getByTestId('board-row-3')).toHaveTextContent(/Bilal/);
  });

  it('re-renders only the changed rows', async () => {
    const texts = await recordTextRenders(() =>
      pushRows([buildRow('Maryam', 4), buildRow('Idris', 5)]),
    );

    expect(texts.filter(text => [...NAMES, 'You'].includes(text))).toEqual([
      'Maryam',
      'Idris',
    ]);
  });

  it('watches another board on the same connection', async () => {
    const socket = getLatestSocket();

    await pressControl('tab', 'Clubs');

    expect(socket.sentEvents.at(-1)).toEqual([
      'watch',
      {segment: 'clubs', scope: 'school'},
    ]);
  });

  it('polls every 10 seconds after the socket dropped', async () => {
    await dropSocket();

    expect(await countRequestsDuring(api, 35_000)).toBe(3);
  });

  it('replaces the Live tag with the age of the board after the socket dropped', async () => {
    expect(screen.getByText('Live')).toBeOnTheScreen();

    await dropSocket();

    expect(screen.queryByText('Live')).toBeNull();
    expect(screen.getByText('Last updated 15:00')).toBeOnTheScreen();
  });

  it('stops polling after a reconnect', async () => {
    await dropSocket();

    await connectSocket();

    expect(await countRequestsDuring(api, 35_000)).toBe(0);
  });

  it('signs out a student whose socket ended on deactivation', async () => {
    api.handlers['GET /leaderboard'] = () => refuseRequest(403, 'not_enrolled');

    await dropSocket();

    expect(
      await screen.findByText('Ask your administrator to enrol you'),
    ).toBeOnTheScreen();
  });

  it('disconnects on another tab', async () => {
    await pressControl('tab', 'Market');

    expect(getLatestSocket().active).toBe(false);
  });

  it('disconnects in the background', async () => {
    await setForeground(false);

    expect(getLatestSocket().active).toBe(false);
  });
});
