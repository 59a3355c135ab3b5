import {
  notifyManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ResponseBody, Schemas} from '../services/apiTypes';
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
  const queryClient = useQueryClient();
  // Scored rows leave the cached "Not scored" lists only when the filters change or the grid closes.
  useEffect(
    () => () =>
      updateCachedRows(
        queryClient,
        [...scoreKeys.rows(assessmentId), {unscoredOnly: true}],
        rows => rows.filter(row => row.score === null),
      ),
    [assessmentId, filters, queryClient],
  );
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
  updateCachedRows(queryClient, scoreKeys.rows(assessmentId), rows =>
    rows.map(row => (row.id === studentId ? {...row, score} : row)),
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

function updateCachedRows(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateRows: (rows: Schemas['ScoreRow'][]) => Schemas['ScoreRow'][],
): void {
  for (const query of queryClient.getQueryCache().findAll({queryKey})) {
    queryClient.setQueryData<InfiniteData<ResponseBody<'GET /scores'>>>(
      query.queryKey,
      data =>
        data && {
          ...data,
          pages: data.pages.map(page => ({
            ...page,
            items: updateRows(page.items),
          })),
        },
      // Keeps the age that the offline banner shows.
      {updatedAt: query.state.dataUpdatedAt},
    );
  }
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
