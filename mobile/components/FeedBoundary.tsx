import type { ReactNode } from 'react';
import type { FeedName } from '@/lib/api/feeds';
import { useFeedState } from '@/lib/hooks/useFeed';
import { LoadErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

/** Renders `children` once the feed has data, cached or new, and a skeleton or an error before. */
export function FeedBoundary({
  feedName,
  children,
}: {
  feedName: FeedName;
  children: ReactNode;
}): ReactNode {
  const { freshness, confirmedAt, reload } = useFeedState(feedName);
  if (confirmedAt) return children;
  return freshness === 'offline' ? (
    <LoadErrorState onRetry={reload} />
  ) : (
    <SkeletonRows rowCount={3} />
  );
}
