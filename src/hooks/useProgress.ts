import {useFocusEffect} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  fetchInactiveStudents,
  fetchProgress,
  type InactivePeriod,
  type ProgressFilters,
} from '../services/progress';

const STALE_TIME_MS = 10_000;

const progressKeys = {
  all: ['progress'],
  overview: (filters: ProgressFilters) => ['progress', 'overview', filters],
  inactive: (filters: ProgressFilters, period: InactivePeriod) => [
    'progress',
    'inactive',
    filters,
    period,
  ],
} as const;

export function useProgress(filters: ProgressFilters) {
  return useQuery({
    queryKey: progressKeys.overview(filters),
    queryFn: () => fetchProgress(filters),
    staleTime: STALE_TIME_MS,
  });
}

/** Starts from the first page that the overview includes, so that both lists open offline. */
export function useInactiveStudents(
  filters: ProgressFilters,
  period: InactivePeriod,
) {
  const {data: progress, dataUpdatedAt} = useProgress(filters);
  const firstPage =
    progress?.inactive?.[period === 1 ? 'oneDay' : 'threeDays'].firstPage;
  const initialData = firstPage && {
    pages: [firstPage],
    pageParams: [undefined],
  };
  return useInfiniteQuery({
    queryKey: progressKeys.inactive(filters, period),
    queryFn: ({pageParam}) => fetchInactiveStudents(filters, period, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    enabled: firstPage !== undefined,
    // A query that exists before the overview arrives takes `initialData` one render later.
    placeholderData: initialData,
    initialData,
    initialDataUpdatedAt: dataUpdatedAt,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
    meta: {isTransient: true},
  });
}

/** Refetches stale figures whenever the screen gains focus, and returns a forced refresh. */
export function useRefreshProgress(): () => Promise<void> {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {queryKey: progressKeys.all, type: 'active', stale: true},
        {cancelRefetch: false},
      );
    }, [queryClient]),
  );
  return () => queryClient.invalidateQueries({queryKey: progressKeys.all});
}
