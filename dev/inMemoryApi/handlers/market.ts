import {addMinutes} from 'date-fns/addMinutes';
import {subHours} from 'date-fns/subHours';
import {clubs} from '../../../src/constants/clubs';
import type {Schemas} from '../../../src/services/apiTypes';
import {refuseRequest} from '../refuseRequest';
import type {Handlers} from '../types';

const QUOTE_LIFETIME_SECONDS = 30;

type MarketState = {
  /** The latest rate of every club. */
  rate: string;
  /** The rates before `rate`, one an hour, oldest first. */
  earlierRates: string[];
  isClosed: boolean;
  quotes: (Schemas['Quote'] & {expiresAt: number})[];
  exchanges: Schemas['Exchange'][];
};

export function createMarketState(): MarketState {
  return {
    rate: '0.1200',
    earlierRates: ['0.1000', '0.1300'],
    isClosed: false,
    quotes: [],
    exchanges: [],
  };
}

export const marketHandlers: Handlers = {
  'GET /market/rates': (_, {market}) => {
    const now = new Date();
    const ticks = [...market.earlierRates, market.rate].map((rate, index) => ({
      at: subHours(now, market.earlierRates.length - index).toISOString(),
      rate,
    }));
    return {
      items: clubs.map(({id, symbol}) => ({
        clubId: id,
        name: symbol,
        coinSymbol: symbol,
        baseRate: '0.1000',
        rate: market.rate,
        logCount: 140,
        ticks,
      })),
      meanLogCount: 100,
      minClubCoinsIn: 10,
      nextUpdateAt: market.isClosed ? null : addMinutes(now, 15).toISOString(),
    };
  },
  'POST /exchange/quote': ({body: {clubCoinsIn}}, {market, sync}) => {
    const quote = {
      quoteId: `quote-${market.quotes.length}`,
      clubId: sync.wallet.clubId,
      clubCoinsIn,
      rate: market.rate,
      skillCoinsOut: (clubCoinsIn * Number(market.rate)).toFixed(4),
      expiresInSeconds: QUOTE_LIFETIME_SECONDS,
    };
    market.quotes.push({
      ...quote,
      expiresAt: Date.now() + QUOTE_LIFETIME_SECONDS * 1000,
    });
    return quote;
  },
  'POST /exchange': ({body: {quoteId}}, {market, sync: {wallet}}) => {
    const previousExchange = market.exchanges.find(({id}) => id === quoteId);
    if (previousExchange) {
      return {exchange: previousExchange, wallet};
    }
    const quote = market.quotes.find(
      candidate => candidate.quoteId === quoteId,
    );
    if (!quote || Date.now() > quote.expiresAt) {
      return refuseRequest(409, 'quote_expired');
    }
    const exchange: Schemas['Exchange'] = {
      ...quote,
      id: quoteId,
      kind: 'quote',
      status: 'done',
      at: new Date().toISOString(),
    };
    market.exchanges.unshift(exchange);
    wallet.clubCoins -= quote.clubCoinsIn;
    wallet.skillCoins = (
      Number(wallet.skillCoins) + Number(quote.skillCoinsOut)
    ).toFixed(4);
    wallet.revision += 1;
    return {exchange, wallet};
  },
  'GET /exchanges': (_, {market}) => ({
    items: market.exchanges,
    nextOffset: null,
  }),
};
