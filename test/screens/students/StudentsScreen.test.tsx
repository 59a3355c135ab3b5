import {fireEvent, screen} from '@testing-library/react-native';
import {buildStudent} from '../../../dev/inMemoryApi/handlers/students';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {advanceTime, renderApp, setOnline} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

async function openStudents() {
  await renderApp({profile: adminProfile, api});
  await advanceTime(100);
}

async function searchStudents(text: string) {
  await enterText('Search name, e-mail or class', text);
  await advanceTime(300);
  await advanceTime(100);
}

it('invites an institution without students to add the first', async () => {
  api.state.students.items = [];

  await openStudents();

  expect(screen.getByText('No students yet – add your first')).toBeVisible();
});

it('shows the class and the club of a student', async () => {
  await openStudents();

  expect(screen.getByText('9B · Creative Arts')).toBeVisible();
});

it('counts only active students in the header', async () => {
  api.state.students.items.push(
    buildStudent({id: 'student-jamal', active: false}),
  );

  await openStudents();

  expect(screen.getByText('2 active in 2 schools')).toBeVisible();
});

it('marks a deactivated student', async () => {
  api.state.students.items = [buildStudent({active: false})];

  await openStudents();

  expect(screen.getByText('Deactivated')).toBeVisible();
});

it('lists only the students that match the search', async () => {
  await openStudents();

  await searchStudents('Bilal');

  expect(screen.getByText('Bilal Khan')).toBeVisible();
  expect(screen.queryByText('Amina Rahman')).toBeNull();
});

it('returns to all students from a search without matches', async () => {
  await openStudents();
  await searchStudents('Xavier');

  await pressButton('Show all students');

  expect(await screen.findByText('Amina Rahman')).toBeVisible();
});

it.each([
  ['School, All schools', "Al-Noor Boys' School"],
  ['Club, All clubs', 'Oratory & Performing Arts'],
  ['Class, All classes', '10A'],
  ['Status, Any status', 'Deactivated'],
])('filters with the chip %s', async (chipName, optionName) => {
  api.state.students.items[1]!.active = false;
  await openStudents();

  await pressButton(chipName);
  await pressControl('radio', optionName);

  expect(screen.getByText('Bilal Khan')).toBeVisible();
  expect(screen.queryByText('Amina Rahman')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  api.state.students.items = Array.from({length: 60}, (_, index) =>
    buildStudent({id: `student-${index}`}),
  );
  await openStudents();

  fireEvent(screen.getAllByText('Amina Rahman')[0]!, 'endReached');
  await advanceTime(100);

  expect(api.listRequests('GET /students').at(-1)?.query.cursor).toBe('50');
});

it('loads the list on Retry after a failure', async () => {
  api.failure = 'timeout';
  await openStudents();
  api.failure = null;

  await pressButton('Retry');

  expect(screen.getByText('Amina Rahman')).toBeVisible();
});

describe('offline', () => {
  beforeEach(async () => {
    await openStudents();
    await setOnline(api, false);
  });

  it('shows the cached list with its age', () => {
    expect(screen.getByText('Amina Rahman')).toBeVisible();
    expect(screen.getByText('Last updated 15:00')).toBeVisible();
  });

  it('opens a student who was only listed', async () => {
    await pressButton(/^Bilal Khan/);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'bilal@example.org',
    );
  });

  it('does not present the cached list as a search result', async () => {
    await searchStudents('Bilal');

    expect(screen.queryByText('Amina Rahman')).toBeNull();
  });
});
