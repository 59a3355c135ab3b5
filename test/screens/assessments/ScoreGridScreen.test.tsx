import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';
import type {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {useScoreDraftStore} from '../../../src/store/scoreDraftStore';
import {openAssessments, openScoreGrid} from '../../support/assessmentFixtures';
import {
  advanceTime,
  renderApp,
  setForeground,
  setOnline,
} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

const AMINA = /^Score for Amina/;
const BILAL = /^Score for Bilal/;
const SAVE_ENDPOINT = 'PUT /scores/{assessmentId}/{studentId}';
const DRAFTS_STORAGE_KEY = 'qandil.scoreDrafts';
const RESPONSE_DELAY_MS = 1000;

beforeEach(() => {
  useScoreDraftStore.setState({drafts: []});
});

async function submitScore(label: RegExp, text: string) {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(10);
}

function waitForResponseDelay() {
  return new Promise<void>(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
}

async function returnFromBackground() {
  await setForeground(false);
  await setForeground(true);
  await advanceTime(10);
}

async function quitWithUnsavedScore(api: InMemoryApi) {
  await setOnline(api, false);
  await submitScore(AMINA, '17');
  screen.unmount();
  // Only storage outlives the process.
  const storedDrafts = await AsyncStorage.getItem(DRAFTS_STORAGE_KEY);
  await useScoreDraftStore.setState({drafts: []});
  await AsyncStorage.setItem(DRAFTS_STORAGE_KEY, storedDrafts!);
  await setOnline(api, true);
}

it('saves a score typed with a decimal comma', async () => {
  const {assessment} = await openScoreGrid();

  await submitScore(AMINA, '14,5');

  expect(assessment.scoreByStudentId).toEqual({'student-amina': '14.5'});
  expect(screen.getByLabelText('Saved')).toBeOnTheScreen();
});

it('updates the count and the average after a save', async () => {
  await openScoreGrid({'student-amina': '17'});

  await submitScore(BILAL, '14');

  expect(screen.getByText('2 of 2 scored')).toBeOnTheScreen();
  expect(screen.getByText('Average 15.5')).toBeOnTheScreen();
});

it('refuses a score above the maximum without sending it', async () => {
  const {api} = await openScoreGrid();

  await enterText(AMINA, '2');
  await submitScore(AMINA, '21');
  await advanceTime(5000);

  expect(screen.getByText('Enter 0 to 20')).toBeOnTheScreen();
  expect(api.listRequests(SAVE_ENDPOINT)).toEqual([]);
});

it('deletes a score that is cleared', async () => {
  const {assessment} = await openScoreGrid({'student-amina': '17'});

  await submitScore(AMINA, '');

  expect(assessment.scoreByStudentId).toEqual({});
});

it('saves after a pause without rewriting the typed text', async () => {
  await openScoreGrid();

  await enterText(AMINA, '14,');
  await advanceTime(3000);

  expect(screen.getByLabelText('Saved')).toBeOnTheScreen();
  expect(screen.getByLabelText(AMINA)).toHaveDisplayValue('14,');
});

it('keeps the later of two scores when the first save is slow', async () => {
  const {api, assessment} = await openScoreGrid();
  const saveScore = api.handlers[SAVE_ENDPOINT]!;
  api.handlers[SAVE_ENDPOINT] = async (request, state) => {
    api.handlers[SAVE_ENDPOINT] = saveScore;
    await waitForResponseDelay();
    return saveScore(request, state);
  };

  await submitScore(AMINA, '7');
  await submitScore(AMINA, '17');
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(assessment.scoreByStudentId).toEqual({'student-amina': '17'});
});

it('keeps a saved score when an earlier refresh answers after the save', async () => {
  const {api} = await openScoreGrid();
  const listRows = api.handlers['GET /scores']!;
  api.handlers['GET /scores'] = async (request, state) => {
    const page = listRows(request, state);
    await waitForResponseDelay();
    return page;
  };
  await returnFromBackground();

  await submitScore(AMINA, '17');
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(screen.getByLabelText(AMINA)).toHaveDisplayValue('17');
});

it.each(['Retry saving the score for Amina Rahman', 'Retry'])(
  'resends a failed score with the button %j',
  async label => {
    const {api, assessment} = await openScoreGrid();
    api.failure = 'timeout';
    await submitScore(AMINA, '17');
    api.failure = null;

    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(10);

    expect(assessment.scoreByStudentId).toEqual({'student-amina': '17'});
  },
);

it('saves scores typed offline when the connection returns', async () => {
  const {api, assessment} = await openScoreGrid();
  await setOnline(api, false);
  await submitScore(AMINA, '17');
  await submitScore(BILAL, '0');

  await setOnline(api, true);
  await advanceTime(100);

  expect(assessment.scoreByStudentId).toEqual({
    'student-amina': '17',
    'student-bilal': '0',
  });
});

it('shows the number of unsaved scores in the list of assessments', async () => {
  const {api} = await openScoreGrid();
  await setOnline(api, false);
  await enterText(AMINA, '17');

  await pressButton('Back');

  expect(screen.getByText('1 score not saved yet')).toBeOnTheScreen();
});

it('saves a typed score after a restart', async () => {
  const {api, assessment} = await openScoreGrid();
  await quitWithUnsavedScore(api);

  await renderApp({api});
  await advanceTime(100);

  expect(assessment.scoreByStudentId).toEqual({'student-amina': '17'});
});

it("neither shows nor sends another admin's unsaved score", async () => {
  const {api, assessment} = await openScoreGrid();
  await quitWithUnsavedScore(api);

  await openAssessments(api, {...adminProfile, id: 'admin-other'});
  await pressButton(/Tajweed quiz/);

  expect(screen.getByLabelText(AMINA)).toHaveDisplayValue('');
  expect(assessment.scoreByStudentId).toEqual({});
});

it('keeps a row in the "Not scored" list after it is scored', async () => {
  await openScoreGrid({'student-amina': '17'});
  await pressButton('Not scored');

  await submitScore(BILAL, '12');
  await returnFromBackground();

  expect(screen.getByLabelText(/^Score for/)).toHaveDisplayValue('12');
});

it('leaves out a scored row when "Not scored" is opened again offline', async () => {
  const {api} = await openScoreGrid();
  await pressButton('Not scored');
  await submitScore(AMINA, '17');
  await pressButton('All');
  await setOnline(api, false);

  await pressButton('Not scored');

  expect(screen.getByLabelText(/^Score for/)).toHaveAccessibleName(BILAL);
});

it('lists only the chosen class', async () => {
  await openScoreGrid();

  await pressButton(/^Class/);
  await pressControl('radio', '10A');

  expect(screen.getByLabelText(/^Score for/)).toHaveAccessibleName(BILAL);
});

it('says that the assessment was deleted by another admin', async () => {
  const {api} = await openScoreGrid();
  api.state.assessments.items = [];

  await submitScore(AMINA, '17');

  expect(
    await screen.findByText('This assessment was deleted'),
  ).toBeOnTheScreen();
});
