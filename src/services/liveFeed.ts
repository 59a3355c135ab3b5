import {io, type Socket} from 'socket.io-client';
import type {Schemas} from './apiTypes';

const CONNECT_TIMEOUT_MS = 10_000;
const REFUSAL_RETRY_DELAY_MS = 10_000;
const ORIGIN_PATTERN = /^https?:\/\/[^/]+/;

type BoardQuery = Schemas['BoardQuery'];

type LiveSocket = Socket<
  {board: (update: Schemas['BoardUpdate']) => void},
  {watch: (query: BoardQuery) => void}
>;

type LiveFeedOptions = {
  apiBaseUrl: string;
  token: string;
  onBoard: (query: BoardQuery, board: Schemas['Board']) => void;
  onConnectionLost: () => void;
};

export type LiveFeed = {
  /** Replaces the watched board. The subscription is renewed after a reconnect. */
  watchBoard: (query: BoardQuery) => void;
  /** Requests the whole watched board again. */
  renewSubscription: () => void;
  close: () => void;
};

function createSocket(apiBaseUrl: string, token: string): LiveSocket {
  // Socket.IO would read a path in the address as a namespace.
  const origin = ORIGIN_PATTERN.exec(apiBaseUrl)?.[0];
  const pathPrefix = apiBaseUrl.replace(ORIGIN_PATTERN, '').replace(/\/$/, '');
  return io(origin, {
    path: `${pathPrefix}/live`,
    auth: {token},
    // HTTP long-polling would need sticky routing between workers.
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    forceNew: true,
  });
}

export function openLiveFeed({
  apiBaseUrl,
  token,
  onBoard,
  onConnectionLost,
}: LiveFeedOptions): LiveFeed {
  const socket = createSocket(apiBaseUrl, token);
  let watchedQuery: BoardQuery | undefined;
  let rows: Schemas['BoardRow'][] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function renewSubscription() {
    if (watchedQuery && socket.connected) {
      socket.emit('watch', watchedQuery);
    }
  }

  function handleConnectionLost() {
    onConnectionLost();
    // Socket.IO reconnects by itself, except after the server refused or ended the connection.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', renewSubscription);
  socket.on('connect_error', handleConnectionLost);
  socket.on('disconnect', handleConnectionLost);
  socket.on('board', ({segment, scope, rowCount, changedRows, ...summary}) => {
    rows = rows.slice(0, rowCount);
    for (const row of changedRows) {
      rows[row.index] = row;
    }
    onBoard({segment, scope}, {...summary, rows});
  });

  return {
    watchBoard(query) {
      watchedQuery = query;
      renewSubscription();
    },
    renewSubscription,
    close() {
      clearTimeout(retryTimer);
      socket.removeAllListeners();
      socket.disconnect();
    },
  };
}
