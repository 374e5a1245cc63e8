import type { LocalRoute } from '@staulotse/core/schemas/route';
import type { ReactNode } from 'react';
import { useDisplayedTrip } from '@/lib/hooks/useDisplayedTrip';
import { FavouriteWebcamsWidget } from '../widgets/FavouriteWebcamsWidget';
import { TrafficNoticeList } from '../widgets/TrafficNoticeList';
import { TripSegmentsWidget } from '../widgets/TripSegmentsWidget';
import { TripWebcamsWidget } from '../widgets/TripWebcamsWidget';
import { TypicalDelayWidget } from '../widgets/TypicalDelayWidget';
import { WarningPauseWidget } from '../widgets/WarningPauseWidget';
import { WorstDelaysWidget } from '../widgets/WorstDelaysWidget';
import { RouteSyncBanner } from './RouteSyncBanner';
import { TripHero } from './TripHero';
import { TripStatTiles } from './TripStatTiles';

export function RouteDashboard({ route }: { route: LocalRoute }): ReactNode {
  const displayedTrip = useDisplayedTrip(route);
  const { plan, departure } = displayedTrip;
  return (
    <>
      <RouteSyncBanner />
      <TripStatTiles plan={plan} departure={departure} />
      <TripHero routeName={route.name} displayedTrip={displayedTrip} />
      <TripSegmentsWidget plan={plan} />
      <FavouriteWebcamsWidget />
      <WarningPauseWidget slots={route.slots} />
      {departure && plan.segments.length > 0 && (
        <TypicalDelayWidget
          segmentIds={plan.segmentIds}
          departsAt={departure.departsAt.toISOString()}
        />
      )}
      <TrafficNoticeList />
      <TripWebcamsWidget plan={plan} />
      <WorstDelaysWidget plan={plan} />
    </>
  );
}
