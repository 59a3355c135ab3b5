import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

async function exportResults(phone: Phone, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test('Progress exports the results as a workbook', async ({
  institution,
  phone,
}) => {
  await phone.signIn(institution.adminEmail);
  await phone.openTab('Progress');

  const {name, content} = await exportResults(phone, /^Export results/);

  expect(name).toMatch(/^qandil-results-\d{4}\.xlsx$/);
  expect(content.includes('xl/workbook.xml')).toBe(true);
});

test.describe('after the results are final', () => {
  test.use({ramadanDay: 34});

  test('the next season leaves the previous export unchanged', async ({
    institution,
    page,
    phone,
  }) => {
    await institution.createStudent();
    await phone.signIn(institution.adminEmail);
    await phone.pressButton('Settings');
    await phone.pressButton(/^Seasons/);
    const expectedExport = await exportResults(phone, 'Export results');

    await phone.pressButton(/^Start Ramadan/);
    await phone.pressButton('Start the new season');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
    await institution.createStudent({displayName: 'Bilal Khan'});

    expect(await exportResults(phone, /^Export results of/)).toEqual(
      expectedExport,
    );
  });
});
