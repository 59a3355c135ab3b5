import type {Page} from '@playwright/test';
import {setOffline} from '../../dev/tooling/setOffline';
import {receiveCode} from './mailbox';

/** The app on one phone, in English. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Starts the app, or kills and restarts it. Stored data is kept. */
  async launchApp() {
    await this.page.goto('/');
  }

  /** Submits `email` on the sign-in screen, and launches the app first if it is not running. */
  async submitEmail(email: string) {
    if (this.page.url() === 'about:blank') {
      await this.launchApp();
    }
    await this.page.getByRole('textbox', {name: 'E-mail'}).fill(email);
    await this.pressButton('Send me a code');
  }

  /** Signs in with a mailed code and waits for the tab bar. */
  async signIn(email: string) {
    const code = await receiveCode(email, () => this.submitEmail(email));
    await this.page.getByRole('textbox', {name: 'Code'}).fill(code);
    await this.page.getByRole('tab').first().waitFor();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name, exact: true}).click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  async setOffline(isOffline: boolean) {
    await setOffline(this.page, isOffline);
  }
}
