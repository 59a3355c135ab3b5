import {dehydrate, QueryClient} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';
import {MAX_CACHE_LENGTH, serializeCache} from '../../src/services/queryCache';

/** Stores one query of each size, oldest first, and returns the indexes that were kept. */
function listStoredIndexes(sizeRatios: number[]) {
  const client = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  sizeRatios.forEach((ratio, index) =>
    client.setQueryData([index], 'x'.repeat(MAX_CACHE_LENGTH * ratio), {
      updatedAt: index + 1,
    }),
  );
  const stored: PersistedClient = JSON.parse(
    serializeCache({buster: '', timestamp: 0, clientState: dehydrate(client)}),
  );
  return stored.clientState.queries.map(query => query.queryKey[0]);
}

it('drops the oldest query when the cache exceeds its limit', () => {
  expect(listStoredIndexes([0.4, 0.4, 0.4])).toEqual([2, 1]);
});

it('keeps older queries when the newest one alone exceeds the limit', () => {
  expect(listStoredIndexes([0.1, 1.5])).toEqual([0]);
});
