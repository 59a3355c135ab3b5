import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {PushMessageEmitter} from '../PushMessageEmitter';
import type {
  LocalNotification,
  PushMessageType,
  PushService,
} from '../PushService';

const CHANNEL_ID = 'reminders';

/**
 * Call once, from the entry point: notifee keeps a single background handler,
 * and Android runs it without mounting any component.
 */
export function createNotifeePushService(): PushService {
  const emitter = new PushMessageEmitter();

  async function emitMessage(
    type: PushMessageType,
    notification: Notification | undefined,
  ) {
    const activityDate = notification?.data?.activityDate;
    if (typeof activityDate === 'string') {
      await emitter.emit(type, {activityDate});
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.DELIVERED) {
      await emitMessage('delivered', detail.notification);
    } else if (type === EventType.PRESS) {
      await emitMessage('pressed', detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS replays the press that launched the app as an event. Android does not.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => emitMessage('pressed', initial?.notification));
  }

  return {
    async register() {
      await notifee.requestPermission();
      return hasPermission();
    },
    hasPermission,
    openSettings,
    canScheduleExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onMessage: (type, listener) => emitter.subscribe(type, listener),
    schedule: scheduleNotifications,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

function openSettings(): Promise<void> {
  // notifee.openNotificationSettings is a no-op on iOS.
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotifications(
  notifications: LocalNotification[],
  channelName: string,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // notifee silently drops an exact alarm that the user has not permitted.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const notification of notifications) {
    // notifee throws on a timestamp that elapsed during the preceding calls.
    if (notification.timestamp > Date.now()) {
      await notifee.createTriggerNotification(buildPayload(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        alarmManager: {type: alarmType},
      });
    }
  }
}

function buildPayload(notification: LocalNotification): Notification {
  const {id, title, body, timestamp, activityDate} = notification;
  return {
    id,
    title,
    body,
    data: {activityDate},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      pressAction: {id: 'default'},
      // An inexact alarm can be late, so the scheduled time is displayed.
      timestamp,
      showTimestamp: true,
    },
    ios: {sound: 'default'},
  };
}
