import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline } from './useIsOnline';

/** State and handler for pull to refresh. */
export function useManualRefresh(): { isRefreshing: boolean; refreshQueries(): Promise<void> } {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  // A request that loses the connection stays pending until the phone is online again.
  return { isRefreshing: isRefreshing && isOnline, refreshQueries };
}
