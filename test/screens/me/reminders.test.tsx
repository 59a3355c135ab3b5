import {act, screen} from '@testing-library/react-native';
import {FakePushService} from '../../../dev/fakes/FakePushService';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {createSession, studentProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {signOut, startSession} from '../../../src/store/accountStore';
import {useReminderSettingsStore} from '../../../src/store/reminderSettingsStore';
import {setLanguage} from '../../../src/store/settingsStore';
import {requestSync} from '../../../src/sync/studentSync';
import {buildPrayerSettings} from '../../support/prayerFixtures';
import {
  advanceTime,
  renderApp,
  setForeground,
  setOnline,
} from '../../support/renderApp';
import {setLocalTime} from '../../support/syncFixtures';
import {enterText, pressButton, pressControl} from '../../support/userActions';

let api: InMemoryApi;
let pushService: FakePushService;

beforeEach(() => {
  useReminderSettingsStore.setState({settingsByProfileId: {}});
  api = new InMemoryApi();
  api.state.sync.prayerSettings = buildPrayerSettings();
  pushService = new FakePushService();
});

async function openMe() {
  await renderApp({api, pushService, profile: studentProfile});
  await pressControl('tab', 'Me');
}

async function enableDailyReminder() {
  await openMe();
  await pressControl('switch', 'Daily reminder');
}

async function runAction(action: () => unknown) {
  await act(async () => {
    action();
  });
  await advanceTime(1000);
}

function listScheduled() {
  return [...pushService.scheduledNotifications.values()];
}

describe('the schedule', () => {
  it('holds the daily reminder for each remaining day', async () => {
    await enableDailyReminder();
    expect(listScheduled()).toHaveLength(19);
  });

  it('is built while offline', async () => {
    await openMe();
    await setOnline(api, false);
    await pressControl('switch', 'Prayer reminders');
    expect(
      pushService.scheduledNotifications.get('2027-02-19-maghrib')?.title,
    ).toBe('Time for Maghrib');
  });

  it('follows the chosen time', async () => {
    await enableDailyReminder();
    await pressButton('Reminder time, 20:30');
    await enterText('HH:mm', '21:15');
    await pressButton('Done');
    expect(listScheduled()[0]?.timestamp).toBe(
      new Date(2027, 1, 19, 21, 15).getTime(),
    );
  });

  it('follows the language', async () => {
    await enableDailyReminder();
    await runAction(() => setLanguage('id'));
    expect(listScheduled()[0]?.title).toBe('Ramadan hari ke-12');
  });

  it('drops day 30 when the month is shortened', async () => {
    await enableDailyReminder();
    api.state.sync.season.dayCount = 29;
    await runAction(requestSync);
    expect(listScheduled().at(-1)?.title).toBe('Ramadan day 29');
  });

  it('is emptied when the toggle is switched off', async () => {
    await enableDailyReminder();
    await pressControl('switch', 'Daily reminder');
    expect(listScheduled()).toEqual([]);
  });

  it('survives closing the app', async () => {
    await enableDailyReminder();
    await runAction(screen.unmount);
    expect(listScheduled()).toHaveLength(19);
  });

  it('is cancelled on sign-out', async () => {
    await enableDailyReminder();
    await runAction(signOut);
    expect(listScheduled()).toEqual([]);
  });

  it('is cancelled when the server ends the session', async () => {
    await enableDailyReminder();
    api.handlers['GET /sync/state'] = () => refuseRequest(403, 'not_enrolled');
    await runAction(requestSync);
    expect(listScheduled()).toEqual([]);
  });

  it('does not carry over to the next user', async () => {
    const sibling = {...studentProfile, id: 'student-sibling'};
    api.state.account.profiles.push(sibling);
    await enableDailyReminder();
    await runAction(signOut);
    await runAction(() => startSession(createSession(sibling)));
    await pressControl('tab', 'Me');
    expect(
      screen.getByRole('switch', {name: 'Daily reminder'}),
    ).not.toBeChecked();
    expect(listScheduled()).toEqual([]);
  });

  it('reports a failure to schedule', async () => {
    await openMe();
    jest
      .spyOn(pushService, 'schedule')
      .mockRejectedValue(new Error('native failure'));
    await pressControl('switch', 'Daily reminder');
    expect(screen.getByText(/Couldn't set your reminders/)).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  beforeEach(() => {
    pushService.isPermissionGranted = false;
  });

  it('is requested when a toggle is first switched on', async () => {
    await openMe();
    expect(pushService.registrationCount).toBe(0);
    await pressControl('switch', 'Daily reminder');
    expect(pushService.registrationCount).toBe(1);
  });

  it('offers the system settings after a denial', async () => {
    await enableDailyReminder();
    await pressButton('Prayer reminders, Enable in settings');
    expect(pushService.openSettingsCount).toBe(1);
  });

  it('is read again on return from the system settings', async () => {
    await enableDailyReminder();
    await setForeground(false);
    pushService.isPermissionGranted = true;
    await setForeground(true);
    await advanceTime(1000);
    expect(screen.getByRole('switch', {name: 'Daily reminder'})).toBeChecked();
    expect(listScheduled()).toHaveLength(19);
  });
});

describe("day 3's reminder, pressed at 00:10 on day 4", () => {
  const pressReminder = () =>
    pushService.emitMessage('pressed', {activityDate: '2027-02-10'});

  beforeEach(() => setLocalTime('2027-02-11', '00:10'));

  it('opens Yesterday from another screen', async () => {
    await openMe();
    await pressButton('My Ramadan');
    await runAction(pressReminder);
    expect(screen.getByRole('tab', {name: 'Yesterday'})).toBeSelected();
  });

  it('opens Yesterday from a cold start', async () => {
    await pressReminder();
    await renderApp({api, pushService, profile: studentProfile});
    expect(await screen.findByRole('tab', {name: 'Yesterday'})).toBeSelected();
  });
});

it('explains why prayer reminders are unavailable without coordinates', async () => {
  api.state.sync.prayerSettings = null;
  await openMe();
  expect(screen.getByRole('switch', {name: 'Prayer reminders'})).toBeDisabled();
  expect(
    screen.getByText('Your school has not set its prayer times yet'),
  ).toBeOnTheScreen();
});

it('says so when the location has no prayer times today', async () => {
  api.state.sync.prayerSettings = buildPrayerSettings({latitude: 85});
  await openMe();
  expect(
    screen.getByText(/Prayer times can't be worked out/),
  ).toBeOnTheScreen();
});

it('offers the alarm settings when exact alarms are not permitted', async () => {
  pushService.areExactAlarmsPermitted = false;
  await enableDailyReminder();
  await pressButton('Allow');
  expect(pushService.openSettingsCount).toBe(1);
});
