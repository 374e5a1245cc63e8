import { useQuery } from '@tanstack/react-query';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import type { LocationAvailability } from '../services/locationService';
import { usePermission } from './usePermission';
import { useServices } from './useRuntime';

export type LocationStatus = LocationAvailability | 'denied';

/** Returns undefined until the first reading. A drive needs `precise`. */
export function useLocationStatus(): LocationStatus | undefined {
  const { locationService } = useServices();
  const permissionState = usePermission('locationService').state;
  const { data: availability } = useQuery({
    queryKey: ['locationAvailability', permissionState],
    queryFn: () => locationService.getAvailability(),
    enabled: permissionState !== undefined,
    networkMode: 'always',
    refetchInterval: POLLING_INTERVALS_MS.locationAvailability,
    gcTime: 0,
  });
  // iOS reports the permission as denied while location services are off.
  if (availability === undefined || availability === 'servicesOff') return availability;
  return permissionState === 'granted' ? availability : 'denied';
}
