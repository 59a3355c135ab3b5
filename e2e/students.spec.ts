import {createUniqueEmail} from './support/createInstitution';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const ENROLMENT_MESSAGE = 'Ask your administrator to enrol you';

async function deactivateStudent(adminPhone: Phone, name: string) {
  await adminPhone.pressButton(new RegExp(name));
  await adminPhone.page.getByRole('switch', {name: 'Active'}).click();
  await adminPhone.pressButton('Save');
  await adminPhone.pressButton('Deactivate');
  await adminPhone.page.getByRole('button', {name: /Deactivated/}).waitFor();
}

test('the first student of an empty institution is listed and can sign in', async ({
  institution,
  page,
  phone,
  openPhone,
}) => {
  const email = createUniqueEmail();
  await phone.signIn(institution.adminEmail);
  await expect(
    page.getByText('No students yet – add your first'),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Add student'}).last().click();
  await page.getByRole('textbox', {name: 'Full name'}).fill('Hana Noor');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await phone.pressButton('Club, Choose a club');
  await page.getByRole('radio', {name: 'Creative Arts'}).click();
  await phone.pressButton('Save');
  const studentPhone = await openPhone();
  await expect(
    page.getByRole('button', {name: 'Hana Noor, Creative Arts'}),
  ).toBeVisible();
  await studentPhone.signIn(email);

  await expect(studentPhone.page.getByText('Salam, Hana')).toBeVisible();
});

test('a deactivated student cannot sign in', async ({
  institution,
  phone,
  openPhone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(institution.adminEmail);

  await deactivateStudent(phone, student.displayName);
  const studentPhone = await openPhone();
  await studentPhone.submitEmail(student.email);

  await expect(studentPhone.page.getByText(ENROLMENT_MESSAGE)).toBeVisible();
});

test("a deactivated student leaves a classmate's leaderboard", async ({
  institution,
  phone,
  openPhone,
}) => {
  const student = await institution.createStudent({displayName: 'Bilal Khan'});
  const classmate = await institution.createStudent();
  await institution.logActivities(student, ['fajr']);
  await phone.signIn(institution.adminEmail);
  const classmatePhone = await openPhone();
  await classmatePhone.signIn(classmate.email);
  await classmatePhone.openTab('Leaderboard');
  const row = classmatePhone.page.getByText('Bilal Khan');
  await expect(row).toBeVisible();

  await deactivateStudent(phone, 'Bilal Khan');

  await expect(row).toBeHidden();
});

test('deactivation signs out a student who has the leaderboard open', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await phone.openTab('Leaderboard');
  await page.getByText('Live', {exact: true}).waitFor();

  await institution.adminApi.send('PATCH', `/students/${student.id}`, {
    active: false,
  });

  await expect(page.getByText(ENROLMENT_MESSAGE)).toBeVisible();
});

test('deactivation ends a stored token', async ({institution, page, phone}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await page.goto('about:blank');

  await institution.adminApi.send('PATCH', `/students/${student.id}`, {
    active: false,
  });
  await phone.launchApp();

  await expect(page.getByText(ENROLMENT_MESSAGE)).toBeVisible();
});

test('a student signs in with the password that the admin issued', async ({
  institution,
  page,
  phone,
  openPhone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(institution.adminEmail);
  await phone.pressButton(new RegExp(student.displayName));
  await phone.pressButton(/^Issue a password/);
  await phone.pressButton('Issue password');
  const password = await page.getByText(/^[a-z]{10}$/).innerText();

  const studentPhone = await openPhone();
  await studentPhone.launchApp();
  await studentPhone.page
    .getByRole('textbox', {name: 'E-mail'})
    .fill(student.email);
  await studentPhone.pressButton('Use a password');
  await studentPhone.page.getByLabel('Password', {exact: true}).fill(password);
  await studentPhone.pressButton('Sign in');

  await expect(studentPhone.page.getByText('Salam, Amina')).toBeVisible();
});
