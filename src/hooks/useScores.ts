import {
  notifyManager,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type {ResponseBody} from '../services/apiTypes';
import {
  fetchScoreRows,
  fetchScoreSummaries,
  type ScoreChange,
  type ScoreFilters,
  type ScoreSummary,
} from '../services/scores';

export const scoreKeys = {
  all: ['scores'],
  summaries: ['scores', 'summaries'],
  rows: (assessmentId: string) => ['scores', 'rows', assessmentId],
} as const;

export function useScoreSummaries() {
  return useQuery({
    queryKey: scoreKeys.summaries,
    queryFn: fetchScoreSummaries,
  });
}

export function useScoreRows(assessmentId: string, filters: ScoreFilters) {
  return useInfiniteQuery({
    queryKey: [...scoreKeys.rows(assessmentId), filters],
    queryFn: ({pageParam}) => fetchScoreRows(assessmentId, filters, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    // A refetch removes the rows that were just scored, which would move the focused row.
    refetchOnReconnect: !filters.unscoredOnly,
    refetchOnWindowFocus: !filters.unscoredOnly,
  });
}

/** Writes a saved score into the cached grids without adding or removing a row. */
export async function cacheSavedScore(
  queryClient: QueryClient,
  {assessmentId, studentId, score}: ScoreChange,
  summary: ScoreSummary,
): Promise<void> {
  // A fetch that started before the save would restore the previous score when it completes.
  await waitUntilFetched(queryClient, scoreKeys.all);
  queryClient.setQueriesData<InfiniteData<ResponseBody<'GET /scores'>>>(
    {queryKey: scoreKeys.rows(assessmentId)},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(row =>
            row.id === studentId ? {...row, score} : row,
          ),
        })),
      },
  );
  queryClient.setQueryData<ScoreSummary[]>(
    scoreKeys.summaries,
    (summaries = []) => [
      ...summaries.filter(item => item.assessmentId !== assessmentId),
      summary,
    ],
  );
  // Observers render in a later task. Until then a row without its draft shows the previous score.
  await new Promise<void>(resolve => notifyManager.schedule(resolve));
}

function waitUntilFetched(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  return new Promise(resolve => {
    function resolveIfIdle() {
      if (queryClient.isFetching({queryKey}) === 0) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}
