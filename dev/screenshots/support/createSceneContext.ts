import {expect, type Page} from '@playwright/test';
import {i18n} from '../../../src/i18n';
import type {Language} from '../../../src/i18n/languages';
import type {en} from '../../../translations/en';
import {setOffline} from '../../tooling/setOffline';

type TabName = keyof typeof en.common.tabs;
/** An API path without its query, such as `/market/rates`, or a pattern for one. */
export type ApiPath = string | RegExp;
export type SceneContext = ReturnType<typeof createSceneContext>;

function createUrlMatcher(apiPath: ApiPath) {
  return ({pathname}: URL) =>
    typeof apiPath === 'string'
      ? pathname === `/api${apiPath}`
      : pathname.startsWith('/api/') &&
        apiPath.test(pathname.replace('/api', ''));
}

/** Returns the actions of a scene. Find controls through `t`, because a scene also runs in Arabic. */
export function createSceneContext(page: Page, language: Language) {
  const t = i18n.getFixedT(language);
  return {
    page,
    t,
    openTab: (name: TabName) =>
      page
        .getByRole('tab', {name: t(`common.tabs.${name}`), exact: true})
        .click(),
    /** Presses the first button whose accessible name contains `name`. */
    pressButton: (name: string | RegExp) =>
      page.getByRole('button', {name}).first().click(),
    goOffline: () => setOffline(page, true),
    waitUntilLoaded: () =>
      expect(
        page.getByRole('progressbar').and(page.locator('[aria-busy=true]')),
      ).toHaveCount(0),
    /** Leaves requests unanswered. */
    stallRequests: (apiPath: ApiPath) =>
      page.route(createUrlMatcher(apiPath), () => {}),
    failRequests: (apiPath: ApiPath, status = 500, code = 'internal_error') =>
      page.route(createUrlMatcher(apiPath), route =>
        route.fulfill({status, json: {code, message: code}}),
      ),
    /** Replaces the server's JSON response with the result of `transform`. */
    editResponses: <Body>(apiPath: ApiPath, transform: (body: Body) => Body) =>
      page.route(createUrlMatcher(apiPath), async route => {
        const response = await route.fetch();
        await route.fulfill({response, json: transform(await response.json())});
      }),
  };
}
