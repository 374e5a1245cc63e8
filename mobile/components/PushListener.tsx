import type { WarningKind } from '@staulotse/core/schemas/warning';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { FeedName } from '@/lib/api/feeds';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { combineSubscriptions } from '@/lib/lifecycle';

const FEED_NAMES_BY_WARNING_KIND: Record<WarningKind, FeedName> = {
  delay: 'statuses',
  speedcheck: 'speedchecks',
};

/** Leaving Drive would end the drive, and leaving Onboarding would restart it. */
const RETAINED_PATHNAMES = ['/', '/drive', '/onboarding'];

/** Refreshes the feed that an arriving push is about, and opens a refreshed Home on a tap. */
export function PushListener(): null {
  const { services, queryClient } = useRuntime();
  const pathname = usePathname();

  const handleTap = useEffectEvent(() => {
    void queryClient.invalidateQueries();
    if (RETAINED_PATHNAMES.includes(pathname)) return;
    // The Route Editor intercepts a dismissal and asks before it discards a draft.
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  });

  useEffect(
    () =>
      combineSubscriptions(
        services.pushGateway.onTap(() => handleTap()),
        services.pushGateway.onMessage(({ kind }) => {
          void queryClient.invalidateQueries({ queryKey: [FEED_NAMES_BY_WARNING_KIND[kind]] });
        }),
      ),
    [services, queryClient],
  );
  return null;
}
