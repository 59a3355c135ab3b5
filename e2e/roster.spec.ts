import {pickFile} from '../dev/tooling/pickFile';
import {createUniqueEmail} from './support/createInstitution';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

async function selectOption(
  phone: Phone,
  fieldName: RegExp,
  optionName: string,
) {
  await phone.pressButton(fieldName);
  await phone.page.getByRole('radio', {name: optionName}).click();
  await phone.page.getByRole('dialog').waitFor({state: 'hidden'});
}

async function chooseRoster(phone: Phone, lines: string[]) {
  await phone.pressButton('Import a spreadsheet');
  await pickFile(phone.page, lines, () => phone.pressButton('Choose a file'));
  await selectOption(phone, /^Club, Choose/, 'Creative Arts');
}

test.beforeEach(({institution, phone}) => phone.signIn(institution.adminEmail));

test('the preview counts new, updated and skipped rows', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent({className: '7A'});
  await chooseRoster(phone, [
    'Daftar siswa',
    'Nama;E-Mail;Kelas',
    `${student.displayName};${student.email.toUpperCase()};8A`,
    `Hana Noor;${createUniqueEmail()};8A`,
    'Idris Musa;;8A',
  ]);

  await phone.pressButton('Preview the import');

  for (const label of ['New: 1', 'Updated: 1', 'Unchanged: 0', 'Skipped: 1']) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
});

test('a student imported through a picked column appears in Students', async ({
  page,
  phone,
}) => {
  await chooseRoster(phone, [
    'Name,Contact',
    `Hana Noor,${createUniqueEmail()}`,
  ]);
  await selectOption(phone, /^E-mail/, 'Contact');
  await phone.pressButton('Preview the import');

  await phone.pressButton('Import 1 student');
  await phone.pressButton('Done');

  await expect(page.getByRole('button', {name: /Hana Noor/})).toBeVisible();
});
