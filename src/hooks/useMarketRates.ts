import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {getRatesRefetchDelay} from '../domain/rates';
import {fetchMarketRates} from '../services/market';

export const marketRatesKey = ['marketRates'];

/** Refetches when its screen gains focus, and after each tick while that screen is focused. */
export function useMarketRates() {
  return useQuery({
    queryKey: marketRatesKey,
    queryFn: fetchMarketRates,
    staleTime: 30_000,
    enabled: useIsFocused(),
    refetchInterval: ({state}) =>
      state.data?.nextUpdateAt
        ? getRatesRefetchDelay(state.data.nextUpdateAt, state.dataUpdatedAt)
        : false,
  });
}
