import AsyncStorage from '@react-native-async-storage/async-storage';
import {selectRemindersToSchedule} from '../domain/reminders';
import type {LocalNotification, PushService} from '../platform/PushService';

const STORAGE_KEY = 'qandil.reminderPlan';

/**
 * The translated reminders of a whole season. The plan is stored so that a
 * background task can refill the schedule without the database or the UI.
 */
export interface ReminderPlan {
  channelName: string;
  notifications: LocalNotification[];
}

let lastOperation: Promise<void> = Promise.resolve();

/** Serialises operations, so that a slow refill cannot undo a cancellation. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

export function replaceReminders(
  pushService: PushService,
  plan: ReminderPlan,
): Promise<void> {
  return enqueueOperation(async () => {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(plan));
    const upcoming = selectRemindersToSchedule(plan.notifications, new Date());
    const upcomingIds = new Set(upcoming.map(({id}) => id));
    const scheduledIds = await pushService.getScheduledIds();
    await pushService.cancel(scheduledIds.filter(id => !upcomingIds.has(id)));
    await pushService.schedule(upcoming, plan.channelName);
  });
}

export function cancelReminders(pushService: PushService): Promise<void> {
  return enqueueOperation(async () => {
    await AsyncStorage.removeItem(STORAGE_KEY);
    await pushService.cancelAll();
  });
}

/** Only adds: an overdue reminder may still be waiting on an inexact alarm. */
function refillReminders(pushService: PushService): Promise<void> {
  return enqueueOperation(async () => {
    const storedPlan = await AsyncStorage.getItem(STORAGE_KEY);
    if (storedPlan === null) {
      return;
    }
    const plan: ReminderPlan = JSON.parse(storedPlan);
    const scheduledIds = await pushService.getScheduledIds();
    await pushService.schedule(
      selectRemindersToSchedule(plan.notifications, new Date(), scheduledIds),
      plan.channelName,
    );
  });
}

/** Call from the entry point, so that it also runs in a background task. */
export function refillRemindersOnDelivery(pushService: PushService): void {
  pushService.onMessage('delivered', () => refillReminders(pushService));
}
