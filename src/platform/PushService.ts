export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Delivery time in epoch milliseconds. */
  timestamp: number;
  /** The day (YYYY-MM-DD) that a press opens. */
  activityDate: string;
}

export type PushMessageType = 'delivered' | 'pressed';

export type PushMessage = Pick<LocalNotification, 'activityDate'>;

/** A background task stays alive until the returned promise settles. */
export type PushMessageListener = (
  message: PushMessage,
) => void | Promise<void>;

/** Notifications scheduled on the device. There is no push vendor. */
export interface PushService {
  /** Requests the notification permission and returns whether it is granted. */
  register(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** When false, Android may deliver a notification late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /**
   * Subscribes to messages and returns the unsubscribe function. A press that
   * has no listener yet, as on a cold start, goes to the first subscriber.
   */
  onMessage(type: PushMessageType, listener: PushMessageListener): () => void;
  /**
   * Schedules `notifications`, replacing any with the same id. Android lists
   * them under `channelName` in the system settings.
   */
  schedule(
    notifications: LocalNotification[],
    channelName: string,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  /** Removes every notification, scheduled or displayed. */
  cancelAll(): Promise<void>;
}
