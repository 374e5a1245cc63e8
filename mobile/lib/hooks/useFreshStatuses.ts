import { indexFreshStatuses, type FreshStatusIndex } from '@staulotse/core/delay';
import { useShallow } from 'zustand/react/shallow';
import { useFeedRows } from './useFeed';
import { useNow } from './useNow';

/** The index keeps its identity until a status changes or becomes stale. */
export function useFreshStatuses(): FreshStatusIndex {
  const statuses = useFeedRows('statuses');
  const getStableIndex = useShallow((now: Date) => indexFreshStatuses(statuses, now));
  return getStableIndex(useNow());
}
