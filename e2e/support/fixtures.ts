import os from 'node:os';
import {test as baseTest, expect, type Page} from '@playwright/test';
import {Client} from 'pg';
import {
  createInstitution,
  type Institution,
  type InstitutionOptions,
} from './createInstitution';
import {DaytimeZone} from '../../dev/tooling/DaytimeZone';
import {Phone} from './Phone';
import {stack} from './settings';

interface Fixtures {
  /** The Ramadan day number of today. Set it with `test.use({ramadanDay})`. */
  ramadanDay: number;
  /** The time zone of every institution and phone of the test. */
  zone: DaytimeZone;
  /** The test's own institution, with one school, one admin and no students. */
  institution: Institution;
  createInstitution: (
    options?: Partial<InstitutionOptions>,
  ) => Promise<Institution>;
  /** The phone that shows the `page` fixture. */
  phone: Phone;
  /** Opens another phone, with its own storage and connection. */
  openPhone: () => Promise<Phone>;
  /** For set-up that the API does not offer, such as a rate tick. */
  database: Client;
  /** Fails the test if the given page throws an uncaught error. */
  watchPageErrors: (page: Page) => void;
}

export const test = baseTest.extend<Fixtures>({
  ramadanDay: [12, {option: true}],

  zone: ({}, provide) => provide(new DaytimeZone()),

  timezoneId: ({zone}, provide) => provide(zone.name),

  createInstitution: ({zone, ramadanDay}, provide) =>
    provide(options => createInstitution(zone, {ramadanDay, ...options})),

  institution: async ({zone, ramadanDay}, provide) =>
    provide(await createInstitution(zone, {ramadanDay})),

  watchPageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(page => page.on('pageerror', error => errors.push(error)));
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  page: ({page, watchPageErrors}, provide) => {
    watchPageErrors(page);
    return provide(page);
  },

  phone: ({page}, provide) => provide(new Phone(page)),

  openPhone: async ({browser, watchPageErrors}, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      watchPageErrors(page);
      return new Phone(page);
    });
    await Promise.all(pages.map(page => page.close()));
  },

  database: async ({}, provide) => {
    // libpq defaults to the operating system's user, but pg only to $USER, which can be unset.
    process.env.PGUSER ??= os.userInfo().username;
    const client = new Client(stack.databaseUrl);
    await client.connect();
    await provide(client);
    await client.end();
  },
});

export {expect};
