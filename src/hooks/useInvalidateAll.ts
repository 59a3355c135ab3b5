import {useQueryClient} from '@tanstack/react-query';

/**
 * Returns a mutation callback for data that most admin screens depend on, such as a student or
 * the season. It returns no promise, so the mutation does not wait for the refetches.
 */
export function useInvalidateAll(): () => void {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries();
  };
}
