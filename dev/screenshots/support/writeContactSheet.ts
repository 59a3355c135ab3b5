import type {Browser} from '@playwright/test';

export interface Capture {
  label: string;
  image: Buffer;
}

const STYLE = `
  main { display: inline-flex; gap: 12px; padding: 12px; background: #c8c8d0; }
  figure { margin: 0; width: min-content; }
  figcaption { height: 26px; overflow: hidden; font: 600 16px/26px sans-serif; }
  img { display: block; border-radius: 12px; }`;

/** Writes one PNG that shows `captures` side by side, each under its label. */
export async function writeContactSheet(
  browser: Browser,
  captures: Capture[],
  outputPath: string,
) {
  const figures = captures.map(
    ({label, image}) =>
      `<figure><figcaption>${label}</figcaption><img src="data:image/png;base64,${image.toString('base64')}"></figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<style>${STYLE}</style><main>${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({path: outputPath});
  await page.close();
}
