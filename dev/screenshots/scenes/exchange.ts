import {expect} from '@playwright/test';
import type {Schemas} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene} from '../support/scenes';

const exchangeResult: Schemas['ExchangeResult'] = {
  exchange: {
    id: 'exchange',
    clubId: 1,
    clubCoinsIn: 100,
    rate: '0.1200',
    skillCoinsOut: '12.0000',
    kind: 'quote',
    status: 'done',
    at: '2027-02-19T12:00:00Z',
  },
  wallet: {
    seasonId: 'season',
    clubId: 1,
    clubCoins: 540,
    skillCoins: '70.2400',
    revision: 1,
  },
};

async function openSheet({openTab, page, t}: SceneContext) {
  await openTab('Market');
  await page
    .getByRole('button', {name: t('market.exchange'), exact: true})
    .click();
  // A click while the sheet slides in would scroll its container.
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.5});
}

async function requestQuote(context: SceneContext) {
  await openSheet(context);
  await context.pressButton(/^100$/);
}

async function confirmQuote(context: SceneContext) {
  await requestQuote(context);
  await context.waitUntilLoaded();
  await context.pressButton(context.t('market.confirm'));
}

defineScene('exchange-empty', {login: 'student', open: openSheet});

defineScene('exchange-tooFewCoins', {login: 'newStudent', open: openSheet});

defineScene('exchange-invalid', {
  login: 'student',
  open: async context => {
    await openSheet(context);
    await context.page.getByRole('textbox').fill('99999');
  },
});

defineScene('exchange-loading', {
  login: 'student',
  isLoading: true,
  prepare: ({stallRequests}) => stallRequests('/exchange/quote'),
  open: requestQuote,
});

defineScene('exchange-quoted', {login: 'student', open: requestQuote});

defineScene('exchange-error', {
  login: 'student',
  prepare: ({failRequests}) => failRequests('/exchange/quote'),
  open: requestQuote,
});

defineScene('exchange-expired', {
  login: 'student',
  prepare: async ({failRequests, editResponses}) => {
    const firstTerms = [{rate: '0.1500', skillCoinsOut: '15.0000'}];
    await editResponses<Schemas['Quote']>('/exchange/quote', quote => ({
      ...quote,
      ...firstTerms.pop(),
    }));
    await failRequests('/exchange', 409, 'quote_expired');
  },
  open: confirmQuote,
});

defineScene('exchange-refused', {
  login: 'student',
  prepare: ({failRequests}) =>
    failRequests('/exchange', 422, 'insufficient_balance'),
  open: confirmQuote,
});

defineScene('exchange-noAnswer', {
  login: 'student',
  prepare: ({failRequests}) => failRequests('/exchange', 504),
  open: async context => {
    await confirmQuote(context);
    await context.page.getByText(context.t('market.noAnswer')).waitFor();
  },
});

defineScene('exchange-offline', {
  login: 'student',
  open: async context => {
    await requestQuote(context);
    await context.waitUntilLoaded();
    await context.goOffline();
  },
});

defineScene('exchange-success', {
  login: 'student',
  prepare: ({page}) =>
    page.route('/api/exchange', route => route.fulfill({json: exchangeResult})),
  open: confirmQuote,
});
