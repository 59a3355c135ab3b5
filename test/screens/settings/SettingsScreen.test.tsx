import {screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {renderApp, setOnline} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

async function openSettings(rowName?: RegExp) {
  await renderApp({profile: adminProfile, api});
  await pressButton('Settings');
  if (rowName) {
    await pressButton(rowName);
  }
}

it('prompts for the locations that schools lack', async () => {
  await openSettings();

  expect(screen.getByText(/2 schools have no location/)).toBeVisible();
});

it('says offline that changes need a connection', async () => {
  await openSettings();

  await setOnline(api, false);

  expect(screen.getByText('Offline – changes need a connection')).toBeVisible();
});

it('signs out while the server is unreachable', async () => {
  api.failure = 'timeout';
  await openSettings(/^Sign out/);

  await pressButton('Sign out');

  expect(await screen.findByText('Send me a code')).toBeVisible();
});

describe('Ramadan dates', () => {
  it('previews what today becomes', async () => {
    await openSettings(/^Ramadan dates/);

    await pressButton('A day later');

    expect(screen.getByText('Day 11')).toBeVisible();
    expect(api.listRequests('PUT /institution/season-dates')).toEqual([]);
  });

  it('saves the start date and the length', async () => {
    await openSettings(/^Ramadan dates/);

    await pressButton('A day later');
    await pressControl('tab', '29 days');
    await pressButton('Save');

    expect(api.state.settings.season).toMatchObject({
      startDate: '2027-02-09',
      dayCount: 29,
    });
  });

  it('asks before discarding an edit', async () => {
    await openSettings(/^Ramadan dates/);
    await pressButton('A day earlier');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('cannot be edited once the results are final', async () => {
    api.state.settings.resultsFinal = true;

    await openSettings(/^Ramadan dates/);

    expect(screen.getByText(/can no longer change/)).toBeVisible();
    expect(screen.queryByText('Save')).toBeNull();
  });
});

describe('time zone', () => {
  it('changes to the confirmed search result', async () => {
    await openSettings(/^Time zone/);

    await enterText('Search city or country', 'new york');
    await pressControl('radio', 'New York');
    await pressButton('Change time zone');

    expect(await screen.findByLabelText('Time zone, New York')).toBeVisible();
  });
});

describe('schools', () => {
  async function saveSchoolName(name: string) {
    await enterText('School name', name);
    await pressButton('Save');
  }

  it('discards a typed name only on Cancel', async () => {
    await openSettings(/^Schools/);
    await pressButton('Add school');
    await enterText('School name', 'East Annex');
    expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();

    await pressButton('Cancel');

    expect(screen.queryByLabelText('School name')).toBeNull();
  });

  it('lists an added school', async () => {
    await openSettings(/^Schools/);

    await pressButton('Add school');
    await saveSchoolName('East Annex');

    expect(await screen.findByText('East Annex')).toBeVisible();
  });

  it('renames a school', async () => {
    await openSettings(/^Schools/);

    await pressButton("Edit Al-Noor Boys' School");
    await saveSchoolName('Upper School');

    expect(api.state.settings.schools[0]?.name).toBe('Upper School');
  });

  it('explains a duplicate name', async () => {
    api.handlers['POST /schools'] = () =>
      refuseRequest(409, 'school_name_taken', {name: 'taken'});
    await openSettings(/^Schools/);

    await pressButton('Add school');
    await saveSchoolName("Al-Noor Boys' School");

    expect(
      screen.getByText('A school already has this name'),
    ).toBeOnTheScreen();
  });

  it('deletes an empty school after a confirmation', async () => {
    api.state.students.items = [];
    await openSettings(/^Schools/);

    await pressButton("Edit Al-Noor Boys' School");
    await pressButton('Delete school');
    await pressButton('Delete');

    expect(api.state.settings.schools).toMatchObject([{id: 'school-girls'}]);
  });

  it('says why a school with students cannot be deleted', async () => {
    await openSettings(/^Schools/);

    await pressButton("Edit Al-Noor Boys' School");

    expect(screen.getByText(/first move its students/)).toBeOnTheScreen();
  });
});
