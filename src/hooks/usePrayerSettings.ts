import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {PrayerSettings} from '../domain/prayerTimes';
import {
  deletePrayerSettings,
  fetchPrayerSettings,
  savePrayerSettings,
} from '../services/prayerSettings';
import {schoolKeys} from './useSchools';

export function usePrayerSettings(schoolId: string) {
  return useQuery({
    queryKey: [...schoolKeys.all, schoolId, 'prayerSettings'],
    queryFn: () => fetchPrayerSettings(schoolId),
  });
}

/** Covers the list of schools, which also carries the settings. */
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
