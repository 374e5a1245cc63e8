import { rankCurrentNotices, type RankedNotice } from '@staulotse/core/trafficNotices';
import { useFeedRows } from './useFeed';
import { useNow } from './useNow';
import { useUserData } from './useRuntime';
import { useSegmentsById } from './useSegments';

/** Follows the phone's clock, so a cached notice also expires while offline. */
export function useTrafficNotices(): RankedNotice[] {
  const route = useUserData((userData) => userData.route);
  return rankCurrentNotices(useFeedRows('notices'), route, useSegmentsById(), useNow());
}
