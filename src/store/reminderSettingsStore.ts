import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {ReminderSettings} from '../domain/reminders';

type ProfileReminderSettings = ReminderSettings & {
  /** Android reports a permission that was never requested as denied. */
  hasRequestedPermission: boolean;
};

type ReminderSettingsState = {
  settingsByProfileId: Record<string, ProfileReminderSettings>;
};

const DEFAULT_SETTINGS: ProfileReminderSettings = {
  dailyReminder: false,
  reminderTime: '20:30',
  prayerReminders: false,
  hasRequestedPermission: false,
};

export const useReminderSettingsStore = create<ReminderSettingsState>()(
  persist((): ReminderSettingsState => ({settingsByProfileId: {}}), {
    name: 'qandil.reminderSettings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useReminderSettings(
  profileId: string,
): ProfileReminderSettings {
  return useReminderSettingsStore(
    state => state.settingsByProfileId[profileId] ?? DEFAULT_SETTINGS,
  );
}

export function updateReminderSettings(
  profileId: string,
  changes: Partial<ProfileReminderSettings>,
): void {
  useReminderSettingsStore.setState(({settingsByProfileId}) => ({
    settingsByProfileId: {
      ...settingsByProfileId,
      [profileId]: {
        ...DEFAULT_SETTINGS,
        ...settingsByProfileId[profileId],
        ...changes,
      },
    },
  }));
}
