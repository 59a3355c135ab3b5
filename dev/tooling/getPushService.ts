import type {Page} from '@playwright/test';
import type {FakePushService} from '../fakes/FakePushService';

/** Returns a handle to the preview's fake, whose `evaluate` runs in the browser. */
export function getPushService(page: Page) {
  return page.evaluateHandle<FakePushService>(
    'window.qandilPreview.pushService',
  );
}
