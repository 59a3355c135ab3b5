import {screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {renderApp, setOnline} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

let api: InMemoryApi;

beforeEach(async () => {
  ({api} = await renderApp({profile: adminProfile}));
  await pressButton('Add student');
});

async function fillForm(email = 'Hana@Example.org') {
  await enterText('Full name', ' Hana Noor ');
  await enterText('E-mail', email);
  await pressButton('School, Choose a school');
  await pressControl('radio', "Al-Noor Girls' School");
  await pressButton('Club, Choose a club');
  await pressControl('radio', 'Writing & Journalism');
  await enterText('Class (optional)', '8A');
}

function listSentStudents() {
  return api.listRequests('POST /students').map(request => request.body);
}

it('names each missing field', async () => {
  await pressButton('Save');

  expect(screen.getByText("Enter the student's name")).toBeVisible();
  expect(screen.getByText('Every student needs a school')).toBeVisible();
  expect(screen.getByText('Every student needs a club')).toBeVisible();
});

it('sends normalised fields', async () => {
  await fillForm();

  await pressButton('Save');

  expect(listSentStudents()).toEqual([
    {
      displayName: 'Hana Noor',
      email: 'hana@example.org',
      schoolId: 'school-girls',
      clubId: 7,
      className: '8A',
      active: true,
    },
  ]);
});

it('returns to a list that shows the new student', async () => {
  await fillForm();

  await pressButton('Save');

  expect(await screen.findByText('8A · Writing & Journalism')).toBeVisible();
});

it('keeps only the school, club and class for the next student', async () => {
  await fillForm();

  await pressButton('Save and add another');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Club, Writing & Journalism')).toBeVisible();
  expect(screen.getByLabelText('Class (optional)')).toHaveDisplayValue('8A');
});

it('leaves without a question after Save and add another', async () => {
  await fillForm();
  await pressButton('Save and add another');

  await pressButton('Back');

  expect(screen.queryByLabelText('Full name')).toBeNull();
});

it('asks before discarding typed text', async () => {
  await enterText('Full name', 'Hana');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('enrols a confirmed sibling on an enrolled address', async () => {
  await fillForm('amina@example.org');
  await pressButton('Save');
  expect(
    await screen.findByText(/already used by Amina Rahman/),
  ).toBeOnTheScreen();

  await pressButton('Yes, a sibling');

  expect(listSentStudents()).toHaveLength(1);
});

it('enrols nobody when the sibling question is cancelled', async () => {
  await fillForm('amina@example.org');
  await pressButton('Save');

  await pressButton('Cancel');

  expect(listSentStudents()).toEqual([]);
});

it("shows the server's refusal at its field", async () => {
  api.handlers['POST /students'] = () =>
    refuseRequest(409, 'email_in_use', {email: 'in use'});
  await fillForm();

  await pressButton('Save');

  expect(screen.getByLabelText('E-mail')).toHaveProp(
    'accessibilityHint',
    'This address belongs to an administrator',
  );
});

it('can save the same input after a lost connection', async () => {
  await fillForm();
  await setOnline(api, false);
  await pressButton('Save');
  expect(screen.getByText(/Can't reach Qandil/)).toBeVisible();

  await setOnline(api, true);
  await pressButton('Save');

  expect(listSentStudents()).toHaveLength(1);
});
