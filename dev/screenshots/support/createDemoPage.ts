import {type Browser, expect, type Page} from '@playwright/test';
import logins from '../../../server/dev/logins.json';
import type {Language} from '../../../src/i18n/languages';

export type Login = 'student' | 'newStudent' | 'admin' | 'newAdmin';

/** Returns a blank page of a new phone in `language`, with a stored session of `login`. */
export async function createDemoPage(
  browser: Browser,
  language: Language,
  login?: Login,
): Promise<Page> {
  const page = await browser.newPage({
    locale: language,
    reducedMotion: 'reduce',
  });
  if (login) {
    const response = await page.request.post('/api/auth/verify', {
      data: {email: logins[login], password: logins.password},
    });
    await expect(response).toBeOK();
    const account = {version: 1, state: {session: await response.json()}};
    await page.addInitScript(
      json => localStorage.setItem('qandil.account', json),
      JSON.stringify(account),
    );
  }
  return page;
}
