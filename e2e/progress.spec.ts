import arabicTexts from '../translations/ar/common.json';
import {expect, test} from './support/fixtures';

test('Progress counts who logged today and lists who did not', async ({
  institution,
  phone,
  page,
}) => {
  await institution.logActivities(await institution.createStudent(), ['fajr']);
  await institution.logActivities(
    await institution.createStudent({displayName: 'Omar Latif'}),
    ['fajr'],
    9,
  );

  await phone.signIn(institution.adminEmail);
  await phone.openTab('Progress');
  await phone.openTab('3 days · 1');

  await expect(page.getByText('1 of 2 students logged')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Omar Latif.*last logged on day 9/}),
  ).toBeVisible();
});

test('the student sees the reason for a voided entry and loses its coins', async ({
  institution,
  phone,
  page,
  openPhone,
}) => {
  const student = await institution.createStudent();
  await institution.logActivities(student, ['fajr', 'fast'], 11);
  await phone.signIn(institution.adminEmail);
  await phone.openTab('Progress');
  await phone.pressButton(/last logged on day 11/);
  await phone.pressButton(/^Review entries/);

  await phone.pressButton('Void Fast');
  await page
    .getByRole('textbox', {name: 'Reason'})
    .fill('Logged on the wrong day');
  await phone.pressButton('Void entry');
  await page.getByText(/^Voided by Maryam Hassan/).waitFor();

  const studentPhone = await openPhone();
  await studentPhone.signIn(student.email);
  await studentPhone.openTab('Yesterday');
  await expect(
    studentPhone.page.getByText(/Logged on the wrong day/).first(),
  ).toBeVisible();
  await expect(studentPhone.page.getByLabel('ARTS coins: 10')).toBeVisible();
});

test.describe('on day 30, 320 points wide', () => {
  test.use({ramadanDay: 30, viewport: {width: 320, height: 1200}});

  test('each chart label is under its own bar in Arabic at 200% text', async ({
    institution,
    phone,
    page,
  }) => {
    await institution.createStudent();
    await phone.signIn(institution.adminEmail);
    await phone.pressButton('Settings');
    await phone.pressButton(/^Language/);
    await page.getByRole('radio', {name: 'العربية'}).click();
    await page.goto('/?fontScale=2');
    await phone.openTab(arabicTexts.tabs.Progress);
    const chart = page.getByRole('slider');

    for (const day of ['1', '10', '20', '30']) {
      // Forced, because the chart and not the label receives the touch.
      await chart.getByText(day, {exact: true}).click({force: true});

      await expect(chart).toHaveAttribute(
        'aria-valuetext',
        new RegExp(` ${day}:`),
      );
    }
  });
});
