import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

/** `deadline` is in epoch milliseconds on the device's clock, which may differ from the server's. */
export type Quote = Schemas['Quote'] & {deadline: number};

export async function requestQuote(clubCoinsIn: number): Promise<Quote> {
  const requestedAt = Date.now();
  const quote = await sendRequest('POST /exchange/quote', {
    body: {clubCoinsIn},
  });
  return {...quote, deadline: requestedAt + quote.expiresInSeconds * 1000};
}

export function confirmQuote(quoteId: string) {
  return sendRequest('POST /exchange', {body: {quoteId}});
}

export function fetchExchanges(offset: number) {
  return sendRequest('GET /exchanges', {query: {offset}});
}
