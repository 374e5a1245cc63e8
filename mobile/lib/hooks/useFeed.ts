import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import {
  createFeedQuery,
  FEED_NAMES,
  type FeedData,
  type FeedName,
  type FeedRow,
} from '../api/feeds';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export type Freshness = 'loading' | 'live' | 'stale' | 'offline';

interface FeedState {
  freshness: Freshness;
  /** When the server last confirmed the data; null if there is none. */
  confirmedAt: Date | null;
  reload(): void;
}

const NO_ROWS: never[] = [];

function useFeedQuery<Name extends FeedName>(name: Name): UseQueryResult<FeedData<Name>> {
  return useQuery(createFeedQuery(useRuntime().httpClient, name));
}

/** Returns the cached rows at once. The array keeps its identity while the feed is unchanged. */
export function useFeedRows<Name extends FeedName>(name: Name): FeedRow<Name>[] {
  return useFeedQuery(name).data?.rows ?? NO_ROWS;
}

export function useQueryFreshness({ dataUpdatedAt, errorUpdatedAt }: UseQueryResult): Freshness {
  // React Query pauses a request while the phone is offline, so it does not fail.
  const isOnline = useIsOnline();
  if (!isOnline || errorUpdatedAt > dataUpdatedAt) return 'offline';
  return dataUpdatedAt > 0 ? 'live' : 'loading';
}

export function useFeedState(name: FeedName): FeedState {
  const query = useFeedQuery(name);
  return {
    freshness: useQueryFreshness(query),
    confirmedAt: query.dataUpdatedAt > 0 ? new Date(query.dataUpdatedAt) : null,
    reload: () => void query.refetch(),
  };
}

/** Polls every feed while the calling screen is visible and the app is in the foreground. */
export function useFeedPolling(): void {
  const { httpClient } = useRuntime();
  const isFocused = useIsFocused();
  useQueries({
    queries: FEED_NAMES.map((name) => ({
      ...createFeedQuery(httpClient, name),
      enabled: isFocused,
      refetchInterval: POLLING_INTERVALS_MS[name],
      notifyOnChangeProps: [],
    })),
  });
}
