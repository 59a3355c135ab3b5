import {PushMessageEmitter} from '../../src/platform/PushMessageEmitter';
import type {
  LocalNotification,
  PushMessage,
  PushMessageListener,
  PushMessageType,
  PushService,
} from '../../src/platform/PushService';

/** Records registrations and the schedule in memory, and emits test messages. */
export class FakePushService implements PushService {
  isPermissionGranted = true;
  areExactAlarmsPermitted = true;
  registrationCount = 0;
  openSettingsCount = 0;
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  private readonly emitter = new PushMessageEmitter();

  async register(): Promise<boolean> {
    this.registrationCount += 1;
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.areExactAlarmsPermitted;
  }

  openAlarmSettings(): Promise<void> {
    return this.openSettings();
  }

  onMessage(type: PushMessageType, listener: PushMessageListener): () => void {
    return this.emitter.subscribe(type, listener);
  }

  async schedule(notifications: LocalNotification[]): Promise<void> {
    for (const notification of notifications) {
      this.scheduledNotifications.set(notification.id, notification);
    }
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.scheduledNotifications.keys()];
  }

  async cancel(ids: string[]): Promise<void> {
    ids.forEach(id => this.scheduledNotifications.delete(id));
  }

  async cancelAll(): Promise<void> {
    this.scheduledNotifications.clear();
  }

  emitMessage(type: PushMessageType, message: PushMessage): Promise<void> {
    return this.emitter.emit(type, message);
  }
}
