import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Linking, Platform} from 'react-native';
import {createNotifeePushService} from '../../../src/platform/native/notifeePushService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const mockedNotifee = jest.mocked(notifee);
const MESSAGE = {activityDate: '2027-02-10'};
const EVENT_DETAIL = {
  notification: {data: MESSAGE},
  pressAction: {id: 'default'},
};

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  } as NotificationSettings);
}

async function scheduleNotification(timestamp = Date.now() + 3_600_000) {
  const notification = {
    ...MESSAGE,
    id: 'fajr',
    title: 'Fajr',
    body: 'Day 3',
    timestamp,
  };
  await createNotifeePushService().schedule([notification], 'Reminders');
  return mockedNotifee.createTriggerNotification.mock.lastCall;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSettings({});
  mockedNotifee.isChannelBlocked.mockResolvedValue(false);
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
});

it('builds a payload that notifee accepts', async () => {
  const [payload] = (await scheduleNotification())!;
  expect(validateNotification(payload)).toMatchObject({
    id: 'fajr',
    data: MESSAGE,
  });
});

it.each([
  [
    'an exact alarm when permitted',
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  [
    'an inexact alarm when exact alarms are not permitted',
    AndroidNotificationSetting.DISABLED,
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  ],
])('uses %s', async (_description, alarm, expectedType) => {
  mockSettings({alarm});
  const [, trigger] = (await scheduleNotification())!;
  expect(trigger).toMatchObject({alarmManager: {type: expectedType}});
});

it('skips a notification whose timestamp has elapsed', async () => {
  expect(await scheduleNotification(Date.now() - 1)).toBeUndefined();
});

it('reports a denied permission request', async () => {
  mockSettings({authorizationStatus: AuthorizationStatus.DENIED});
  expect(await createNotifeePushService().register()).toBe(false);
});

it('treats a blocked channel as a denied permission', async () => {
  mockedNotifee.isChannelBlocked.mockResolvedValue(true);
  expect(await createNotifeePushService().hasPermission()).toBe(false);
});

it('opens the system settings', async () => {
  await createNotifeePushService().openSettings();
  expect(
    Platform.OS === 'android'
      ? notifee.openNotificationSettings
      : Linking.openSettings,
  ).toHaveBeenCalled();
});

it('forwards a delivery in the background', async () => {
  const listener = jest.fn();
  createNotifeePushService().onMessage('delivered', listener);
  const [handleEvent] = mockedNotifee.onBackgroundEvent.mock.lastCall!;
  await handleEvent({type: EventType.DELIVERED, detail: EVENT_DETAIL});
  expect(listener).toHaveBeenCalledWith(MESSAGE);
});

it('buffers the press that launched the app until there is a listener', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValue(EVENT_DETAIL);
  const pushService = createNotifeePushService();
  if (Platform.OS === 'ios') {
    const [handleEvent] = mockedNotifee.onForegroundEvent.mock.lastCall!;
    handleEvent({type: EventType.PRESS, detail: EVENT_DETAIL});
  }
  await Promise.resolve();

  const listener = jest.fn();
  pushService.onMessage('pressed', listener);
  expect(listener).toHaveBeenCalledWith(MESSAGE);
});
