import type { RouteLeg } from '@staulotse/core/routePath';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { TFunction } from 'i18next';
import { colors } from '@/constants/theme';
import type { MapLine, MapMarker } from '../services/trafficMap';

const ENDPOINT_LETTERS = { start: 'A', end: 'B' };

export function createConnectorLines(legs: readonly RouteLeg[]): MapLine[] {
  return legs
    .filter((leg) => leg.kind === 'connector')
    .map(({ path }, index) => ({
      id: `connector-${index}`,
      path,
      color: colors.secondaryText,
      width: 2,
      isDashed: true,
    }));
}

export function createEndpointMarkers(
  endpoints: { start: Coordinate | null; end: Coordinate | null },
  t: TFunction,
): MapMarker[] {
  return (['start', 'end'] as const).flatMap((endpoint) => {
    const coordinate = endpoints[endpoint];
    if (!coordinate) return [];
    return {
      id: `endpoint-${endpoint}`,
      coordinate,
      pin: { text: ENDPOINT_LETTERS[endpoint], color: 'primaryText', size: 26 },
      accessibilityLabel: t(`routeEditor.${endpoint}`),
      zIndex: 2,
    };
  });
}
