import {InMemoryApi} from '../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../dev/inMemoryApi/profiles';
import {renderApp} from './renderApp';
import {pressButton, pressControl} from './userActions';

export async function openAssessments(
  api = new InMemoryApi(),
  profile = adminProfile,
) {
  await renderApp({profile, api});
  await pressControl('tab', 'Assessments');
  return api;
}

/** Opens the grid of a quiz out of 20. The returned `assessment` is the API's stored copy. */
export async function openScoreGrid(
  scoreByStudentId: Record<string, string> = {},
) {
  const api = new InMemoryApi();
  const assessment = {
    id: 'assessment-tajweed',
    title: 'Tajweed quiz',
    clubId: null,
    date: '2027-02-17',
    maxScore: 20,
    scoreByStudentId,
  };
  api.state.assessments.items.push(assessment);
  await openAssessments(api);
  await pressButton(/Tajweed quiz/);
  return {api, assessment};
}
