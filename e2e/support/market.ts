import type {Client} from 'pg';
import {expect} from './fixtures';
import type {Phone} from './Phone';

/** 50 + 20 + 10 + 10 + 10 coins. */
export const ACTIVITIES_WORTH_100_COINS = [
  {typeCode: 'quran', quantity: 50},
  'fast',
  'fajr',
  'dhuhr',
  'asr',
];

/** Rates are shared by all institutions, so a test sets every rate that it relies on. */
export async function setRate(database: Client, clubId: number, rate: string) {
  await database.query(
    'INSERT INTO rate_ticks (club_id, at, rate, log_count) VALUES ($1, $2, $3, 0)',
    [clubId, new Date(), rate],
  );
}

export async function requestQuote(phone: Phone, amount: number) {
  await phone.openTab('Market');
  await phone.pressButton('Exchange');
  await phone.page.getByLabel('Coins to exchange').fill(String(amount));
  await expect(phone.page.getByText(/Rate held for/)).toBeVisible();
}
