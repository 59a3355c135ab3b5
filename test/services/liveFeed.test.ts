import {openLiveFeed} from '../../src/services/liveFeed';
import {getLatestSocket} from '../support/FakeSocket';

const query = {segment: 'students', scope: 'school'} as const;

function openFeed(apiBaseUrl = 'https://qandil.example.org') {
  const onBoard = jest.fn();
  const feed = openLiveFeed({
    apiBaseUrl,
    token: 'token',
    onBoard,
    onConnectionLost: jest.fn(),
  });
  return {feed, onBoard, socket: getLatestSocket()};
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['https://qandil.example.org', 'https://qandil.example.org', '/live'],
  [
    'https://example.org:8443/qandil/',
    'https://example.org:8443',
    '/qandil/live',
  ],
  ['/api', undefined, '/api/live'],
])('derives the origin and the path from %s', (apiBaseUrl, origin, path) => {
  expect(openFeed(apiBaseUrl).socket).toMatchObject({origin, options: {path}});
});

it('renews the subscription after a reconnect', () => {
  const {feed, socket} = openFeed();
  feed.watchBoard(query);

  socket.acceptConnection();
  socket.dropConnection();
  socket.acceptConnection();

  expect(socket.sentEvents).toEqual([
    ['watch', query],
    ['watch', query],
  ]);
});

it('merges changed rows into the previous ones and drops those past the row count', () => {
  const {socket, onBoard} = openFeed();
  const rows = ['a', 'b', 'c'].map((id, index) => ({id, index}));

  socket.receiveEvent('board', {...query, rowCount: 3, changedRows: rows});
  socket.receiveEvent('board', {
    ...query,
    rowCount: 2,
    changedRows: [{id: 'c', index: 1}],
  });

  expect(onBoard).toHaveBeenLastCalledWith(query, {
    rows: [
      {id: 'a', index: 0},
      {id: 'c', index: 1},
    ],
  });
});

it('connects again 10 seconds after the server ended the connection', () => {
  const {socket} = openFeed();

  socket.disconnect();
  jest.advanceTimersByTime(10_000);

  expect(socket.active).toBe(true);
});

it('cancels a pending reconnect when it is closed', () => {
  const {feed, socket} = openFeed();
  socket.disconnect();

  feed.close();
  jest.advanceTimersByTime(10_000);

  expect(socket.active).toBe(false);
});
