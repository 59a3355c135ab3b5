import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {Schemas} from '../services/apiTypes';
import {fetchBoard} from '../services/leaderboard';
import {openLiveFeed, type LiveFeed} from '../services/liveFeed';
import {useDependencies} from './useDependencies';
import {useIsForeground} from './useIsForeground';
import {useIsOnline} from './useIsOnline';
import {useSession} from './useSession';

const POLL_INTERVAL_MS = 10_000;

type BoardQuery = Schemas['BoardQuery'];

export type FeedStatus = 'connecting' | 'live' | 'polling' | 'offline';

function getBoardKey({segment, scope}: BoardQuery) {
  return ['board', segment, scope];
}

/** Writes pushed boards to the query cache while `isVisible` is true. */
function useLiveFeed({segment, scope}: BoardQuery, isVisible: boolean) {
  const {apiBaseUrl} = useDependencies();
  const {token} = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [feed, setFeed] = useState<LiveFeed | null>(null);
  const [status, setStatus] = useState<FeedStatus>('connecting');

  useEffect(() => {
    if (!isVisible || !isOnline) {
      return;
    }
    const openedFeed = openLiveFeed({
      apiBaseUrl,
      token,
      onBoard: async (query, board) => {
        const queryKey = getBoardKey(query);
        setStatus('live');
        // A response in flight may hold an older snapshot.
        await queryClient.cancelQueries({queryKey});
        queryClient.setQueryData(queryKey, board);
      },
      onConnectionLost: () => setStatus('polling'),
    });
    setFeed(openedFeed);
    return () => {
      openedFeed.close();
      setStatus('connecting');
    };
  }, [apiBaseUrl, token, queryClient, isVisible, isOnline]);

  useEffect(() => feed?.watchBoard({segment, scope}), [feed, segment, scope]);

  const feedStatus: FeedStatus = isOnline ? status : 'offline';
  return {feed, feedStatus};
}

/** A board that the socket keeps current, and that is polled while the socket is down. */
export function useLiveBoard(query: BoardQuery) {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const {feed, feedStatus} = useLiveFeed(query, isVisible);
  const boardQuery = useQuery({
    queryKey: getBoardKey(query),
    queryFn: () => fetchBoard(query),
    enabled: ({state}) => isVisible && (feedStatus !== 'live' || !state.data),
    refetchInterval: POLL_INTERVAL_MS,
  });
  // The response may be older than the last push, so the socket sends its whole board again.
  const refreshBoard = () => boardQuery.refetch().then(feed?.renewSubscription);
  return {boardQuery, feedStatus, refreshBoard};
}
