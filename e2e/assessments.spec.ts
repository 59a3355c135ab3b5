import type {Institution} from './support/createInstitution';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

/** Several screens of rows, so that the list recycles them. */
const STUDENT_NAMES = Array.from(
  {length: 45},
  (_, index) => `Student ${String(index).padStart(2, '0')}`,
);

async function createQuiz(
  phone: Phone,
  institution: Institution,
  maxScore: number,
) {
  await phone.signIn(institution.adminEmail);
  await phone.openTab('Assessments');
  await phone.page
    .getByRole('button', {name: 'Add assessment'})
    .first()
    .click();
  await phone.page.getByRole('textbox', {name: 'Title'}).fill('Tajweed quiz');
  await phone.page
    .getByRole('textbox', {name: 'Maximum score'})
    .fill(String(maxScore));
  await phone.pressButton('Create assessment');
}

function getScoreInput({page}: Phone, name: string) {
  return page.getByRole('textbox', {name: `Score for ${name}`});
}

async function submitScore(phone: Phone, name: string, text: string) {
  await getScoreInput(phone, name).fill(text);
  await phone.page.keyboard.press('Enter');
}

test("a score of 17 out of 20 appears on the student's dashboard", async ({
  institution,
  phone,
  page,
  openPhone,
}) => {
  const student = await institution.createStudent();
  await createQuiz(phone, institution, 20);

  await submitScore(phone, student.displayName, '17');
  await page.getByRole('img', {name: 'Saved'}).waitFor();

  const studentPhone = await openPhone();
  await studentPhone.signIn(student.email);
  await expect(studentPhone.page.getByText('17/20')).toBeVisible();
});

test('a score of 21 out of 20 is refused', async ({
  institution,
  phone,
  page,
}) => {
  const student = await institution.createStudent();
  await createQuiz(phone, institution, 20);

  await submitScore(phone, student.displayName, '21');

  await expect(page.getByText('Enter 0 to 20')).toBeVisible();
  const studentApi = await institution.getStudentApi(student);
  expect(await studentApi.send('GET', '/me/dashboard')).toMatchObject({
    scores: [],
  });
});

test('a score typed offline is saved after a restart', async ({
  institution,
  phone,
  page,
}) => {
  const student = await institution.createStudent();
  const studentApi = await institution.getStudentApi(student);
  await createQuiz(phone, institution, 20);
  await getScoreInput(phone, student.displayName).waitFor();
  await phone.setOffline(true);
  await submitScore(phone, student.displayName, '14,5');
  await page.getByRole('img', {name: 'Waiting to save'}).waitFor();

  await phone.launchApp();
  await page.getByRole('tab', {name: 'Assessments'}).waitFor();
  await phone.setOffline(false);

  await expect
    .poll(() => studentApi.send('GET', '/me/dashboard'))
    .toMatchObject({scores: [{score: '14.5'}]});
});

test.describe('a long grid', () => {
  test.beforeEach(async ({institution, phone}) => {
    for (const displayName of STUDENT_NAMES) {
      await institution.createStudent({displayName});
    }
    await createQuiz(phone, institution, 100);
  });

  test('Next gives each unscored student their own score', async ({
    institution,
    phone,
    page,
  }) => {
    test.slow();
    await phone.pressButton('Not scored');
    await getScoreInput(phone, 'Student 00').click();

    for (const [index, name] of STUDENT_NAMES.entries()) {
      await expect(getScoreInput(phone, name)).toBeFocused();
      await page.keyboard.type(`${index}\n`);
    }

    const {
      items: [{id}],
    } = await institution.adminApi.send<{items: [{id: string}]}>(
      'GET',
      '/assessments',
    );
    await expect
      .poll(() =>
        institution.adminApi.send(
          'GET',
          `/scores?assessmentId=${id}&limit=100`,
        ),
      )
      .toMatchObject({
        items: STUDENT_NAMES.map((displayName, index) => ({
          displayName,
          score: String(index),
        })),
      });
  });

  test('typed text stays with its student while rows are recycled', async ({
    phone,
    page,
  }) => {
    await getScoreInput(phone, 'Student 00').click();
    await page.keyboard.type('101');

    await page.mouse.wheel(0, 2400);
    await getScoreInput(phone, 'Student 40').waitFor();
    await page.mouse.wheel(0, -2400);

    await expect(getScoreInput(phone, 'Student 00')).toHaveValue('101');
    await expect(page.getByText('Enter 0 to 100')).toHaveCount(1);
  });
});
