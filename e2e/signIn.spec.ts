import {expect, test} from './support/fixtures';

test('an admin who enters the mailed code gets the admin tabs', async ({
  institution,
  page,
  phone,
}) => {
  await phone.signIn(institution.adminEmail);

  await expect(page.getByRole('tab', {name: 'Assessments'})).toBeVisible();
});

test('a student who enters the mailed code gets the student tabs', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();

  await phone.signIn(student.email);

  await expect(page.getByRole('tab', {name: 'Market'})).toBeVisible();
});

test('an unknown address gets the enrolment message', async ({page, phone}) => {
  await phone.submitEmail('unknown@example.org');

  await expect(
    page.getByText('Ask your administrator to enrol you'),
  ).toBeVisible();
});

test('a stored token opens the app offline', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);

  await phone.setOffline(true);
  await phone.launchApp();

  await expect(page.getByRole('tab', {name: 'Market'})).toBeVisible();
});
