import {FakePushService} from '../../dev/fakes/FakePushService';
import {listSeasonReminders} from '../../src/domain/reminders';
import {
  cancelReminders,
  refillRemindersOnDelivery,
  replaceReminders,
} from '../../src/services/reminderScheduler';
import {buildPrayerSettings, RAMADAN_2027} from '../support/prayerFixtures';

let pushService: FakePushService;

function buildPlan(prayerReminders = true) {
  const settings = {
    dailyReminder: true,
    reminderTime: '23:00',
    prayerReminders,
  };
  return {
    channelName: 'Reminders',
    notifications: listSeasonReminders(
      settings,
      RAMADAN_2027,
      buildPrayerSettings(),
    ).map(reminder => ({...reminder, title: reminder.kind, body: ''})),
  };
}

async function deliverNotification(id: string) {
  const notification = pushService.scheduledNotifications.get(id)!;
  jest.setSystemTime(notification.timestamp);
  pushService.scheduledNotifications.delete(id);
  await pushService.emitMessage('delivered', notification);
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 1, 7)});
  pushService = new FakePushService();
  refillRemindersOnDelivery(pushService);
});

afterEach(() => {
  jest.useRealTimers();
});

it('schedules at most 50 of the 180 reminders', async () => {
  await replaceReminders(pushService, buildPlan());
  expect(await pushService.getScheduledIds()).toHaveLength(50);
});

it('refills the schedule as reminders fire, through the whole season', async () => {
  const plan = buildPlan();
  const ids = plan.notifications.map(({id}) => id);
  await replaceReminders(pushService, plan);
  for (const [index, id] of ids.entries()) {
    await deliverNotification(id);
    expect(await pushService.getScheduledIds()).toEqual(
      ids.slice(index + 1, index + 51),
    );
  }
});

it('keeps an overdue reminder when a later one fires first', async () => {
  await replaceReminders(pushService, buildPlan());
  await deliverNotification('2027-02-08-dhuhr');
  expect(await pushService.getScheduledIds()).toContain('2027-02-08-fajr');
});

it('schedules no past reminder and one Maghrib after three late launches', async () => {
  jest.setSystemTime(new Date(2027, 1, 10, 7, 30));
  await replaceReminders(pushService, buildPlan());
  jest.setSystemTime(new Date(2027, 1, 10, 17, 0));
  await Promise.all(
    [1, 2, 3].map(() => replaceReminders(pushService, buildPlan())),
  );

  const scheduled = [...pushService.scheduledNotifications.values()];
  expect(scheduled.filter(({timestamp}) => timestamp <= Date.now())).toEqual(
    [],
  );
  expect(
    scheduled.filter(
      ({title, activityDate}) =>
        title === 'maghrib' && activityDate === '2027-02-10',
    ),
  ).toHaveLength(1);
});

it('cancels reminders that the new plan omits', async () => {
  await replaceReminders(pushService, buildPlan());
  await replaceReminders(pushService, buildPlan(false));
  expect(await pushService.getScheduledIds()).toHaveLength(30);
});

it('cancels a schedule that is still being written', async () => {
  await Promise.all([
    replaceReminders(pushService, buildPlan()),
    cancelReminders(pushService),
  ]);
  expect(await pushService.getScheduledIds()).toEqual([]);
});

it('does not refill a cancelled schedule', async () => {
  await replaceReminders(pushService, buildPlan());
  await cancelReminders(pushService);
  await pushService.emitMessage('delivered', {activityDate: '2027-02-08'});
  expect(await pushService.getScheduledIds()).toEqual([]);
});
