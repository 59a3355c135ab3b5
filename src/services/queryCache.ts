import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import packageManifest from '../../package.json';
import {hasErrorCode, isRetryableError} from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query, such as a search result, out of the stored cache. */
    queryMeta: {isTransient?: boolean};
  }
}

const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Android cannot read a stored value over 2 MB. Arabic takes two bytes a character. */
export const MAX_CACHE_LENGTH = 800_000;

/** Serializes the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const nextLength = totalLength + JSON.stringify(query).length;
      if (nextLength > MAX_CACHE_LENGTH) {
        return false;
      }
      totalLength = nextLength;
      return true;
    });
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'qandil.queryCache',
  serialize: serializeCache,
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        // After a timeout the user has waited long enough to be offered Retry.
        retry: (failureCount, error) =>
          failureCount === 0 &&
          isRetryableError(error) &&
          !hasErrorCode(error, 'timeout'),
      },
      // An offline mutation fails at once instead of running unannounced on reconnect.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** A stored cache is discarded when its profile or the app's version differs. */
export function createPersistOptions(
  profileId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: `${packageManifest.version}:${profileId}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}
