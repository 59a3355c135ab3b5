import type {Schemas} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene} from '../support/scenes';

const BOARD_PATH = '/leaderboard';
const SOCKET_URL = /\/api\/live/;

function openLeaderboard({openTab}: SceneContext) {
  return openTab('Leaderboard');
}

/** Registers a scene whose socket never answers, so that the board comes from HTTP. */
function defineHttpScene(
  name: string,
  prepare: (context: SceneContext) => Promise<unknown>,
  isLoading = false,
) {
  defineScene(`leaderboard-${name}`, {
    login: 'student',
    isLoading,
    prepare: async context => {
      await context.page.routeWebSocket(SOCKET_URL, () => {});
      await prepare(context);
    },
    open: openLeaderboard,
  });
}

/** Registers a scene with one row per element of `rowChanges`. The first is the own row. */
function defineRowsScene(
  name: string,
  rowChanges: Partial<Schemas['BoardRow']>[],
) {
  defineHttpScene(name, ({editResponses}) =>
    editResponses<Schemas['Board']>(BOARD_PATH, board => {
      const rows = board.rows
        .slice(0, rowChanges.length)
        .map(row => ({...row, ...rowChanges[row.index]}));
      return {rows, ownRow: rows[0] ?? null, nextRank: null};
    }),
  );
}

for (const segment of [
  'students',
  'clubs',
  'schools',
  'institutions',
] as const) {
  defineScene(`leaderboard-${segment}-all`, {
    login: 'student',
    open: async context => {
      const {page, t} = context;
      await openLeaderboard(context);
      await page
        .getByRole('tab', {name: t(`leaderboard.segments.${segment}`)})
        .click();
      await page
        .getByRole('button', {name: t('leaderboard.scopes.all'), exact: true})
        .click();
    },
  });
}

defineScene('leaderboard-loaded', {login: 'student', open: openLeaderboard});

defineScene('leaderboard-polling', {
  login: 'newStudent',
  prepare: ({page}) =>
    page.routeWebSocket(SOCKET_URL, socket => socket.close()),
  open: async context => {
    await openLeaderboard(context);
    await context.page.getByRole('alert').waitFor();
  },
});

defineScene('leaderboard-offline', {
  login: 'student',
  open: async context => {
    await openLeaderboard(context);
    await context.page.getByTestId('own-row').waitFor();
    await context.goOffline();
  },
});

defineHttpScene(
  'loading',
  ({stallRequests}) => stallRequests(BOARD_PATH),
  true,
);

defineHttpScene('error', ({failRequests}) => failRequests(BOARD_PATH));

defineRowsScene('empty', Array(4).fill({rank: 1, score: '0.0000'}));

defineRowsScene('tie', [
  {rank: 1, score: '12.0000', name: 'Fatimah Az-Zahra binti Abdurrahman Yusuf'},
  {rank: 1, score: '12.0000'},
]);
