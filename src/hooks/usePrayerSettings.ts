import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {PrayerSettings} from '../domain/prayerTimes';
import {
  deletePrayerSettings,
  savePrayerSettings,
} from '../services/prayerSettings';
import {schoolKeys} from './useSchools';

/** The list of schools carries each school's settings. */
function useInvalidateSchools() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: schoolKeys.all});
}

export function useSavePrayerSettings(schoolId: string) {
  return useMutation({
    mutationFn: (settings: PrayerSettings) =>
      savePrayerSettings(schoolId, settings),
    onSuccess: useInvalidateSchools(),
  });
}

export function useDeletePrayerSettings(schoolId: string) {
  return useMutation({
    mutationFn: () => deletePrayerSettings(schoolId),
    onSuccess: useInvalidateSchools(),
  });
}
