import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {marketHandlers} from '../../../dev/inMemoryApi/handlers/market';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {selectWallet, useStudentStore} from '../../../src/store/studentStore';
import {recordTextRenders} from '../../support/recordTextRenders';
import {advanceTime, setForeground, setOnline} from '../../support/renderApp';
import {enterText, pressButton} from '../../support/userActions';
import {openMarket} from './openMarket';

async function openQuote(amountText = '100') {
  const api = await openMarket();
  await pressButton('Exchange');
  await enterText('Coins to exchange', amountText);
  await advanceTime(400);
  await advanceTime(100);
  return api;
}

function getStoredWallet() {
  return selectWallet(useStudentStore.getState());
}

describe('amount', () => {
  it('quotes the rate and the amount received for a quick choice', async () => {
    await openQuote('');

    await pressButton('Half');

    expect(await screen.findByText('6.0000')).toBeOnTheScreen();
    expect(screen.getByText('1 ARTS = 0.1200')).toBeOnTheScreen();
  });

  it.each([
    ['9', 'The smallest exchange is 10'],
    ['101', 'You have only 100'],
    ['10.5', 'Enter a whole number'],
  ])('refuses %s without requesting a quote', async (amountText, message) => {
    const api = await openQuote(amountText);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(api.listRequests('POST /exchange/quote')).toEqual([]);
  });

  it('cannot confirm the quote of the previous amount', async () => {
    await openQuote('100');

    await enterText('Coins to exchange', '10');

    expect(
      screen.getByRole('button', {name: 'Confirm exchange'}),
    ).toBeDisabled();
  });

  it('explains how to earn coins when the balance is below the minimum', async () => {
    await openMarket(api => {
      api.state.sync.wallet.clubCoins = 5;
    });

    await pressButton('Exchange');

    expect(
      screen.getByText('You need at least 10 ARTS to exchange'),
    ).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  it('is right after the app was in the background', async () => {
    await openQuote();
    await setForeground(false);

    jest.setSystemTime(Date.now() + 20_000);
    await setForeground(true);

    expect(screen.getByText('Rate held for 10 s')).toBeOnTheScreen();
  });

  it('re-renders only itself', async () => {
    await openQuote();

    expect(await recordTextRenders(() => advanceTime(3000))).toEqual([
      'Rate held for 27 s',
    ]);
  });
});

describe('confirmation', () => {
  it('stores both new balances', async () => {
    await openQuote();

    await pressButton('Confirm exchange');

    expect(screen.getByText('+12.0000')).toBeOnTheScreen();
    expect(getStoredWallet()).toMatchObject({
      clubCoins: 0,
      skillCoins: '12.0000',
    });
  });

  it('re-quotes an expired quote, shows what changed and waits', async () => {
    const api = await openQuote();
    await advanceTime(31_000);
    api.state.market.rate = '0.1100';

    await pressButton('Confirm exchange');

    expect(
      screen.getByText(
        'The rate went from 0.1200 to 0.1100, so you receive 11.0000 instead of 12.0000.',
      ),
    ).toBeOnTheScreen();
    expect(api.state.market.exchanges).toEqual([]);
  });

  it('exchanges at the new rate once the new quote is confirmed', async () => {
    const api = await openQuote();
    await advanceTime(31_000);
    api.state.market.rate = '0.1100';
    await pressButton('Confirm exchange');

    await pressButton('Confirm new quote');

    expect(screen.getByText('+11.0000')).toBeOnTheScreen();
  });

  it('rolls the balance back and shows the reason after a refusal', async () => {
    const api = await openQuote();
    api.handlers['POST /exchange'] = async () => {
      await new Promise<void>(resolve => setTimeout(resolve, 1000));
      return refuseRequest(422, 'insufficient_balance');
    };
    await pressButton('Confirm exchange');
    expect(screen.getByText('Balance 0')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Balance 100')).toBeOnTheScreen();
    expect(screen.getByText(/Nothing was exchanged/)).toBeOnTheScreen();
  });

  it('retries with the same quote id after lost responses', async () => {
    const api = await openQuote();
    api.handlers['POST /exchange'] = (request, state) => {
      marketHandlers['POST /exchange']?.(request, state);
      throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    };
    await pressButton('Confirm exchange');
    await advanceTime(40_000);

    Object.assign(api.handlers, marketHandlers);
    await pressButton('Retry');

    const quoteIds = api
      .listRequests('POST /exchange')
      .map(({body}) => body.quoteId);
    expect(quoteIds).toEqual(['quote-0', 'quote-0', 'quote-0']);
    expect(screen.getByText('+12.0000')).toBeOnTheScreen();
  });

  it('is disabled when the connection is lost', async () => {
    const api = await openQuote();

    await setOnline(api, false);

    expect(
      screen.getByRole('button', {name: 'Confirm exchange'}),
    ).toBeDisabled();
  });
});

describe('history', () => {
  it('is empty before the first exchange', async () => {
    await openMarket();

    await pressButton('Exchange history');

    expect(screen.getByText('No exchanges yet')).toBeOnTheScreen();
  });

  it('lists a confirmed exchange', async () => {
    await openQuote('30');
    await pressButton('Confirm exchange');
    await pressButton('Done');

    await pressButton('Exchange history');

    expect(screen.getByText('30 ARTS')).toBeOnTheScreen();
  });
});
