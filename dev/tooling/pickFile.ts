import type {Page} from '@playwright/test';

/** Answers the preview's file picker, which `openPicker` opens, with a file of `lines`. */
export async function pickFile(
  page: Page,
  lines: string[],
  openPicker: () => Promise<void>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({
    name: 'Class lists.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
