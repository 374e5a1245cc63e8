import type { ReactNode } from 'react';
import { EmptyRouteCard } from '@/components/home/EmptyRouteCard';
import { HomeScrollView } from '@/components/home/HomeScrollView';
import { RouteDashboard } from '@/components/home/RouteDashboard';
import { OfflineBanner } from '@/components/OfflineBanner';
import { FavouriteWebcamsWidget } from '@/components/widgets/FavouriteWebcamsWidget';
import { useFeedPolling } from '@/lib/hooks/useFeed';
import { useUserData } from '@/lib/hooks/useRuntime';

export default function HomeScreen(): ReactNode {
  const route = useUserData((userData) => userData.route);
  useFeedPolling();

  return (
    <HomeScrollView>
      <OfflineBanner />
      {route ? (
        <RouteDashboard route={route} />
      ) : (
        <>
          <EmptyRouteCard />
          <FavouriteWebcamsWidget />
        </>
      )}
    </HomeScrollView>
  );
}
