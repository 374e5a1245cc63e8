import { findNextDeparture, type Departure } from '@staulotse/core/departures';
import type { LocalRoute, Trip } from '@staulotse/core/schemas/route';
import { planTrip, type TripPlan } from '@staulotse/core/trip';
import { useMemo, useState } from 'react';
import { useNow } from './useNow';
import { useSegmentsById } from './useSegments';

export interface DisplayedTrip {
  trip: Trip;
  plan: TripPlan;
  /** The next departure of this trip. */
  departure: Departure | null;
  selectTrip(trip: Trip): void;
}

/** Returns the trip of the next departure. A manual selection lasts until that departure. */
export function useDisplayedTrip(route: LocalRoute): DisplayedTrip {
  const now = useNow();
  const segmentsById = useSegmentsById();
  const [selection, setSelection] = useState<{ trip: Trip; departureTimeMs?: number } | null>(null);

  const nextDeparture = findNextDeparture(route.slots, now);
  const departureTimeMs = nextDeparture?.departsAt.getTime();
  const selectedTrip = selection?.departureTimeMs === departureTimeMs ? selection?.trip : undefined;
  const trip = selectedTrip ?? nextDeparture?.slot.trip ?? 'outbound';
  const tripSlots = route.slots.filter((slot) => slot.trip === trip);
  const plan = useMemo(() => {
    // Without the segments, the return trip would show the delays of the outbound direction.
    const lacksOpposites = trip === 'return' && segmentsById.size === 0;
    return planTrip(lacksOpposites ? { ...route, segmentIds: [] } : route, trip, segmentsById);
  }, [route, trip, segmentsById]);

  return {
    trip,
    plan,
    departure: findNextDeparture(tripSlots, now),
    selectTrip: (newTrip) => setSelection({ trip: newTrip, departureTimeMs }),
  };
}
