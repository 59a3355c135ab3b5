import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useDependencies} from './useDependencies';

const PERMISSION_KEY = ['notificationPermission'];

/** Undefined until it is known. It is read again on return to the foreground. */
export function useHasNotificationPermission(): boolean | undefined {
  const {pushService} = useDependencies();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushService.hasPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: {isTransient: true},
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
