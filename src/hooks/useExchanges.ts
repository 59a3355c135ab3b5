import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {isRetryableError} from '../services/ApiError';
import {
  confirmQuote,
  fetchExchanges,
  requestQuote,
  type Quote,
} from '../services/exchanges';
import {requestSync, storeWallet} from '../sync/studentSync';
import {marketRatesKey} from './useMarketRates';

const exchangesKey = ['exchanges'];

export function useExchanges() {
  return useInfiniteQuery({
    queryKey: exchangesKey,
    queryFn: ({pageParam}) => fetchExchanges(pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: ({pages}) => pages.flatMap(page => page.items),
  });
}

/** Only `refetch` replaces a quote, so the terms never change unannounced. */
export function useQuote(clubCoinsIn: number | null) {
  return useQuery({
    queryKey: ['quote', clubCoinsIn],
    queryFn: clubCoinsIn === null ? skipToken : () => requestQuote(clubCoinsIn),
    gcTime: 0,
    staleTime: Infinity,
    meta: {isTransient: true},
  });
}

export function useConfirmQuote() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (quote: Quote) => confirmQuote(quote.quoteId),
    // The server exchanges a quote id at most once.
    retry: (failureCount, error) =>
      failureCount === 0 && isRetryableError(error),
    onSuccess: ({wallet}) => storeWallet(wallet),
    // The stored wallet may be out of date, or the exchange applied and its response lost.
    onError: () => {
      requestSync();
    },
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: exchangesKey});
      queryClient.invalidateQueries({queryKey: marketRatesKey});
    },
  });
}
