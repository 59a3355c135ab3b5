import {screen} from '@testing-library/react-native';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {openAssessments, openScoreGrid} from '../../support/assessmentFixtures';
import {setOnline} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

async function openNewForm() {
  const api = await openAssessments();
  await pressButton('Add assessment');
  return api;
}

async function openEditForm() {
  const context = await openScoreGrid();
  await pressButton('Edit assessment');
  return context;
}

it('creates an assessment from the entered fields', async () => {
  const api = await openNewForm();

  await enterText('Title', ' Calligraphy ');
  await pressButton(/^Club/);
  await pressControl('radio', /Creative Arts/);
  await pressButton(/^Date/);
  await enterText('yyyy-MM-dd', '2027-02-21');
  await pressButton('Done');
  await enterText('Maximum score', '٥٠');
  await pressButton('Create assessment');

  expect(api.state.assessments.items).toMatchObject([
    {title: 'Calligraphy', clubId: 1, date: '2027-02-21', maxScore: 50},
  ]);
});

it('opens the grid of a new assessment', async () => {
  await openNewForm();

  await enterText('Title', 'Seerah quiz');
  await enterText('Maximum score', '25');
  await pressButton('Create assessment');

  expect(
    await screen.findByLabelText('Score for Amina Rahman, out of 25'),
  ).toBeOnTheScreen();
});

it('asks for a title', async () => {
  await openNewForm();

  await pressButton('Create assessment');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
});

it.each(['', '0', '1001', '12.5'])(
  'refuses the maximum score %j',
  async text => {
    await openNewForm();

    await enterText('Maximum score', text);
    await pressButton('Create assessment');

    expect(
      screen.getByText('Enter a whole number, 1 to 1000'),
    ).toBeOnTheScreen();
  },
);

it('returns to the grid with the edited title', async () => {
  await openEditForm();

  await enterText('Title', 'Tajweed final');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Tajweed final'}),
  ).toBeOnTheScreen();
});

it('says why the maximum cannot drop below an existing score', async () => {
  const {api} = await openEditForm();
  api.handlers['PUT /assessments/{assessmentId}'] = () =>
    refuseRequest(409, 'max_score_below_scores', {maxScore: 'below 17'});

  await enterText('Maximum score', '10');
  await pressButton('Save');

  expect(
    screen.getByText('A student already has a higher score'),
  ).toBeOnTheScreen();
});

it('asks before an edited form is left', async () => {
  await openEditForm();

  await enterText('Title', 'Tajweed final');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the list after a confirmed delete, also from an edited form', async () => {
  await openEditForm();
  await enterText('Title', 'Tajweed final');

  await pressButton('Delete assessment');
  await pressButton('Delete');

  expect(await screen.findByText('No assessments yet')).toBeOnTheScreen();
});

it('disables saving while offline', async () => {
  const {api} = await openEditForm();

  await setOnline(api, false);

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});
