import type {Schemas} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

const RATES_PATH = '/market/rates';

function openMarket({openTab}: SceneContext) {
  return openTab('Market');
}

async function openCoin(context: SceneContext, symbol = 'ARTS') {
  await openMarket(context);
  await context.pressButton(new RegExp(`^${symbol},`));
}

async function openHistory(context: SceneContext) {
  await openMarket(context);
  await context.pressButton(context.t('market.history'));
}

function removeTicks({editResponses}: SceneContext) {
  return editResponses<Schemas['MarketRates']>(RATES_PATH, market => ({
    ...market,
    meanLogCount: 0,
    items: market.items.map(coin => ({
      ...coin,
      rate: coin.baseRate,
      logCount: 0,
      ticks: [],
    })),
  }));
}

defineScreenScenes('market', {
  login: 'student',
  apiPath: RATES_PATH,
  open: openMarket,
});

defineScene('market-empty', {
  login: 'newStudent',
  prepare: removeTicks,
  open: openMarket,
});

defineScene('market-closed', {
  login: 'student',
  height: 1300,
  prepare: ({editResponses}) =>
    editResponses<Schemas['MarketRates']>(RATES_PATH, market => ({
      ...market,
      nextUpdateAt: null,
    })),
  open: openMarket,
});

defineScene('coinDetail-loaded', {login: 'student', open: openCoin});

defineScene('coinDetail-empty', {
  login: 'newStudent',
  prepare: removeTicks,
  open: openCoin,
});

defineScene('coinDetail-touched', {
  login: 'student',
  open: async context => {
    await openCoin(context, 'QLAM');
    await context.page.getByRole('slider').click();
  },
});

defineScene('coinDetail-offline', {
  login: 'student',
  open: async context => {
    await openCoin(context);
    await context.goOffline();
  },
});

defineScreenScenes('exchangeHistory', {
  login: 'student',
  apiPath: '/exchanges',
  open: openHistory,
});

defineScene('exchangeHistory-empty', {login: 'newStudent', open: openHistory});
