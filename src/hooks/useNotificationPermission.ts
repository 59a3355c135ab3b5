import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useDependencies} from './useDependencies';

const PERMISSION_KEY = ['notificationPermission'];

/** A system setting is readable offline, and can change while the app is in the background. */
const systemSettingOptions = {
  networkMode: 'always',
  refetchOnWindowFocus: 'always',
  meta: {isTransient: true},
} as const;

/** Returns undefined until the setting has been read. */
export function useCanScheduleExactAlarms(): boolean | undefined {
  const {pushService} = useDependencies();
  return useQuery({
    queryKey: ['exactAlarmPermission'],
    queryFn: () => pushService.canScheduleExactAlarms(),
    ...systemSettingOptions,
  }).data;
}

/** Returns undefined until the setting has been read. */
export function useHasNotificationPermission(): boolean | undefined {
  const {pushService} = useDependencies();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushService.hasPermission(),
    ...systemSettingOptions,
  }).data;
}

export function useRequestNotificationPermission() {
  const {pushService} = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushService.register(),
    onSuccess: isGranted => queryClient.setQueryData(PERMISSION_KEY, isGranted),
  });
}
