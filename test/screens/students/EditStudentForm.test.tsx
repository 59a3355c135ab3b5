import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {ISSUED_PASSWORD} from '../../../dev/inMemoryApi/handlers/students';
import type {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {advanceTime, renderApp, setForeground} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

let api: InMemoryApi;

beforeEach(async () => {
  ({api} = await renderApp({profile: adminProfile}));
  await pressButton(/^Bilal Khan/);
});

function listSentChanges() {
  return api
    .listRequests('PATCH /students/{studentId}')
    .map(request => request.body);
}

async function requestClubChange() {
  await pressButton('Club, Oratory & Performing Arts');
  await pressControl('radio', 'Creative Arts');
  await pressButton('Save');
}

it("sends only its own edit after another admin's change has loaded", async () => {
  await enterText('Class (optional)', '');
  api.state.students.items[1]!.displayName = 'Bilal Ahmed Khan';
  await setForeground(false);
  await setForeground(true);
  await advanceTime(100);

  await pressButton('Save');

  expect(listSentChanges()).toEqual([{className: null}]);
});

it('shows the conversion before it changes the club', async () => {
  api.handlers['GET /students/{studentId}/club-change'] = () => ({
    conversion: {clubCoinsIn: 125, rate: '0.1200', skillCoinsOut: '15.0000'},
  });

  await requestClubChange();

  expect(await screen.findByText('15.0000')).toBeOnTheScreen();
  expect(listSentChanges()).toEqual([]);
});

it('saves a club change and a deactivation after both are confirmed', async () => {
  await pressControl('switch', 'Active');
  await requestClubChange();

  await pressButton('Change club');
  await pressButton('Deactivate');

  expect(listSentChanges()).toEqual([{clubId: 1, active: false}]);
});

it('reactivates without a confirmation', async () => {
  await pressControl('switch', 'Active');
  await pressButton('Save');
  await pressButton('Deactivate');
  await pressButton(/^Bilal Khan.*Deactivated/);

  await pressControl('switch', 'Active');
  await pressButton('Save');

  expect(listSentChanges().at(-1)).toEqual({active: true});
});

describe('deletion', () => {
  it('removes the student from the list', async () => {
    await pressButton('Delete student');
    await pressButton('Delete');

    expect(await screen.findByText('Amina Rahman')).toBeVisible();
    expect(screen.queryByText('Bilal Khan')).toBeNull();
  });

  it('is not offered for a student with logs', async () => {
    await pressButton('Back');

    await pressButton(/^Amina Rahman/);

    expect(screen.getByText(/cannot be deleted/)).toBeVisible();
  });

  it('explains a refusal', async () => {
    api.handlers['DELETE /students/{studentId}'] = () =>
      refuseRequest(409, 'student_has_logs');

    await pressButton('Delete student');
    await pressButton('Delete');

    expect(screen.getByText(/Deactivate them instead/)).toBeOnTheScreen();
  });
});

describe('an issued password', () => {
  beforeEach(async () => {
    await pressButton(/^Issue a password/);
    await pressButton('Issue password');
  });

  it('is shared with the address that it belongs to', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({action: 'sharedAction'});

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({
      message: `Qandil sign-in for Bilal Khan\nE-mail: bilal@example.org\nPassword: ${ISSUED_PASSWORD}`,
    });
  });

  it('is shown only once', async () => {
    expect(await screen.findByText(ISSUED_PASSWORD)).toBeOnTheScreen();

    await pressButton('Done');
    await pressButton(/^Issue a password/);

    expect(screen.queryByText(ISSUED_PASSWORD)).toBeNull();
  });
});
