import type {Page} from '@playwright/test';

// The small device is first: an open sheet follows a window that grows, but not one that
// shrinks below the sheet's height.
export const DEVICES = [
  // Android with three navigation buttons.
  {width: 320, height: 640, insets: {top: 24, bottom: 48}},
  // An iPhone with a notch.
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
] as const;

/** Returns a function that gives `page` the size and the safe area of a device. */
export async function createDeviceEmulator(page: Page, fixedHeight?: number) {
  const devTools = await page.context().newCDPSession(page);
  return async ({width, height, insets}: (typeof DEVICES)[number]) => {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height: fixedHeight ?? height});
  };
}
