import path from 'node:path';
import {type Browser, expect, type Page} from '@playwright/test';
import type {Language} from '../../../src/i18n/languages';
import {auditPage} from './auditPage';
import {createSceneContext, type SceneContext} from './createSceneContext';
import {createDemoPage, type Login} from './createDemoPage';
import {createDeviceEmulator, DEVICES} from './devices';
import {fontScale, outputDirectory} from './settings';
import {type Capture, writeContactSheet} from './writeContactSheet';

export interface Scene {
  /** Omit it for a scene before sign-in. */
  login?: Login;
  /** The window height. A large one shows all of a screen that scrolls. */
  height?: number;
  /** Runs before the app starts. Intercept requests here. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Navigates from the first screen to the state to capture. */
  open?: (context: SceneContext) => Promise<unknown>;
  /** Captures without waiting for skeletons to disappear. */
  isLoading?: boolean;
}

const COLOR_SCHEMES = {en: ['light', 'dark'], ar: ['light']} as const;
const CAPTURE_INTERVAL_MS = 150;
const MAX_CAPTURE_COUNT = 4;

/** Captures until two consecutive images are equal. A spinner never settles, hence the limit. */
async function captureStableImage(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const previousImage = image;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** Loads the app once, and captures each window size and colour scheme. */
async function captureVariants(
  browser: Browser,
  scene: Scene,
  language: Extract<Language, 'en' | 'ar'>,
): Promise<Capture[]> {
  const page = await createDemoPage(browser, language, scene.login);
  const context = createSceneContext(page, language);
  const findings = new Set<string>();
  page.on('pageerror', error => expect.soft(error).toBeUndefined());

  const captures: Capture[] = [];
  const emulateDevice = await createDeviceEmulator(page, scene.height);
  await emulateDevice(DEVICES[0]);
  await scene.prepare?.(context);
  await page.goto(fontScale === 1 ? '/' : `/?fontScale=${fontScale}`);
  await page
    .getByRole(scene.login ? 'tab' : 'textbox')
    .first()
    .waitFor();
  await scene.open?.(context);
  if (!scene.isLoading) {
    await context.waitUntilLoaded();
  }
  for (const device of DEVICES) {
    await emulateDevice(device);
    for (const colorScheme of COLOR_SCHEMES[language]) {
      await page.emulateMedia({colorScheme});
      captures.push({
        label: `${device.width} ${language} ${colorScheme}`,
        image: await captureStableImage(page),
      });
    }
    (await auditPage(page)).forEach(finding => findings.add(finding));
  }
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.close();
  findings.forEach(finding => console.log(`      ${language}: ${finding}`));
  return captures;
}

/** Writes the contact sheet of `scene` and prints its accessibility findings. */
export async function captureScene(
  browser: Browser,
  name: string,
  scene: Scene,
) {
  const captures = [
    ...(await captureVariants(browser, scene, 'en')),
    ...(await captureVariants(browser, scene, 'ar')),
  ].sort((first, second) => second.label.localeCompare(first.label));
  const suffix = fontScale === 1 ? '' : `@${fontScale}x-text`;
  await writeContactSheet(
    browser,
    captures,
    path.join(outputDirectory, `${name}${suffix}.png`),
  );
}
