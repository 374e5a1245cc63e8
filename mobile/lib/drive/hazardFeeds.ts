import { collectDriveHazards, type DriveHazard } from '@staulotse/core/driveHazards';
import { onlineManager } from '@tanstack/react-query';
import { createFeedQuery, type FeedData, type FeedName, type FeedRow } from '../api/feeds';
import type { Runtime } from '../runtime';

const HAZARD_FEED_NAMES: FeedName[] = ['hazards', 'segments', 'speedchecks'];

export function readCachedHazards({ queryClient, userData }: Runtime, now: Date): DriveHazard[] {
  function readRows<Name extends FeedName>(name: Name): FeedRow<Name>[] | undefined {
    return queryClient.getQueryData<FeedData<Name>>([name])?.rows;
  }

  const { notifySpeedChecks } = userData.getState().settings;
  return collectDriveHazards(
    {
      hazardSpots: readRows('hazards'),
      segments: readRows('segments'),
      speedChecks: notifySpeedChecks ? readRows('speedchecks') : [],
    },
    now,
  );
}

/**
 * Fetches each hazard feed that is stale. React Query pauses a retry until the app is in front, and
 * that blocks the feed. So this does not retry, and cancels a retry that a screen has left paused.
 */
export async function refreshHazardFeeds({ queryClient, httpClient }: Runtime): Promise<void> {
  if (!onlineManager.isOnline()) return;
  for (const name of HAZARD_FEED_NAMES) {
    const query = createFeedQuery(httpClient, name);
    await queryClient.cancelQueries({ queryKey: query.queryKey, fetchStatus: 'paused' });
    void queryClient.prefetchQuery({ ...query, retry: false });
  }
}
