import {expect, test} from './support/fixtures';

test("a later start of Ramadan renumbers a student's day", async ({
  institution,
  page,
  phone,
  openPhone,
}) => {
  const student = await institution.createStudent();
  const studentPhone = await openPhone();
  await studentPhone.signIn(student.email);
  await studentPhone.page.getByRole('heading', {name: 'Day 12'}).waitFor();
  await phone.signIn(institution.adminEmail);

  await phone.pressButton('Settings');
  await phone.pressButton(/^Ramadan dates/);
  await phone.pressButton('A day later');
  await phone.pressButton('Save');
  await page.getByText('Ramadan dates saved').waitFor();
  await studentPhone.launchApp();

  await expect(
    studentPhone.page.getByRole('heading', {name: 'Day 11'}),
  ).toBeVisible();
});
