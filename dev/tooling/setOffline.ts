import type {Page, Route} from '@playwright/test';

const isPreviewAsset = (url: URL) => !url.pathname.startsWith('/api/');

/** Node fetches the asset, so the browser's offline mode does not apply. */
async function serveAsset(route: Route) {
  await route.fulfill({response: await route.fetch()});
}

/** Switches airplane mode. The app's own files still load, as those of an installed app do. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) {
    await page.route(isPreviewAsset, serveAsset);
  } else {
    await page.unroute(isPreviewAsset);
  }
  await page.context().setOffline(isOffline);
  // NetInfo listens for this event, which Chromium's emulation does not always dispatch.
  await page.evaluate(
    "navigator.connection.dispatchEvent(new Event('change'))",
  );
}
