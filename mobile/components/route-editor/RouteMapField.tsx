import { findItemsByIds } from '@staulotse/core/collections';
import { calculateBounds, type Bounds } from '@staulotse/core/geometry';
import { CITY_BOUNDS } from '@staulotse/core/region';
import { resolveDraftEndpoints } from '@staulotse/core/routeDraft';
import { toggleTappedSegment } from '@staulotse/core/routeDraftSelection';
import { buildRouteLegs, buildRoutePath, type RoutePlan } from '@staulotse/core/routePath';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { Segment } from '@staulotse/core/schemas/segment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '@/constants/theme';
import { useDisplayedSegments } from '@/lib/hooks/useDisplayedSegments';
import type { RouteEditor } from '@/lib/hooks/useRouteEditor';
import { useServices } from '@/lib/hooks/useRuntime';
import { useSegmentsById } from '@/lib/hooks/useSegments';
import { findPressTarget } from '@/lib/map/pressTarget';
import { createConnectorLines, createEndpointMarkers } from '@/lib/map/routeShapes';
import { createSelectionShapes } from '@/lib/map/selectionShapes';
import { OVERVIEW_ZOOM } from '@/lib/map/zoom';
import { Chip } from '../Chip';
import { Typography } from '../Typography';

const ROUTE_MARGIN_M = 500;

/** What a tap on the map picks. */
type PickMode = 'start' | 'end' | 'segments';

function calculateFocusBounds(plan: RoutePlan | null): Bounds {
  return plan ? calculateBounds(buildRoutePath(plan), ROUTE_MARGIN_M) : CITY_BOUNDS;
}

export function RouteMapField({
  editor: { draft, updateDraft },
}: {
  editor: RouteEditor;
}): ReactNode {
  const { t } = useTranslation();
  const { TrafficMap } = useServices();
  const segmentsById = useSegmentsById();
  const { start, end } = resolveDraftEndpoints(draft, segmentsById);
  const segments = findItemsByIds(draft.segmentIds, segmentsById);
  const plan = start && end && { start, end, segments };
  const [pickMode, setPickMode] = useState<PickMode>(start ? 'segments' : 'start');
  const [zoom, setZoom] = useState(OVERVIEW_ZOOM);
  const displayedSegments = useDisplayedSegments(zoom);

  // The map follows edits in the lists, whose segments can be out of view.
  const [focus, setFocus] = useState(() => ({
    segmentIds: draft.segmentIds,
    bounds: calculateFocusBounds(plan),
  }));
  if (focus.segmentIds !== draft.segmentIds) {
    setFocus({ segmentIds: draft.segmentIds, bounds: calculateFocusBounds(plan) });
  }
  if (!TrafficMap) return null;

  function toggleSegment(segment: Segment): void {
    const segmentIds = toggleTappedSegment(draft, segment, segmentsById);
    updateDraft({ segmentIds });
    // The map must not move between two presses on it.
    setFocus({ segmentIds, bounds: focus.bounds });
  }

  const onSegmentPress = pickMode === 'segments' ? toggleSegment : undefined;
  const shapes = createSelectionShapes(displayedSegments, draft.segmentIds, onSegmentPress, t);

  function handleMapPress(coordinate: Coordinate): void {
    if (pickMode === 'segments') {
      findPressTarget(shapes, coordinate, zoom)?.onPress?.();
    } else {
      updateDraft({ [pickMode]: coordinate });
      setPickMode(pickMode === 'start' && !draft.end ? 'end' : 'segments');
    }
  }

  const connectorLines = plan ? createConnectorLines(buildRouteLegs(plan)) : [];
  return (
    <>
      <View role="radiogroup" style={[commonStyles.wrappingRow, styles.chips]}>
        {(['start', 'end'] as const).map((endpoint) => (
          <Chip
            key={endpoint}
            role="radio"
            label={t(`routeEditor.${endpoint}`)}
            icon={draft[endpoint] ? 'checkmark' : 'location-outline'}
            isSelected={pickMode === endpoint}
            onPress={() => setPickMode(endpoint)}
            style={styles.chip}
          />
        ))}
        <Chip
          role="radio"
          label={t('routeEditor.segments')}
          count={draft.segmentIds.length}
          isSelected={pickMode === 'segments'}
          onPress={() => setPickMode('segments')}
          style={styles.chip}
        />
      </View>
      <View testID="route-map" style={[commonStyles.card, styles.map]}>
        <TrafficMap
          focusBounds={focus.bounds}
          lines={[...connectorLines, ...shapes.lines]}
          markers={[...shapes.markers, ...createEndpointMarkers({ start, end }, t)]}
          onPress={handleMapPress}
          onViewportChange={(viewport) => setZoom(viewport.zoom)}
        />
      </View>
      <Typography variant="caption" color="secondaryText">
        {t(`routeEditor.mapHints.${pickMode}`)}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.tiny },
  chip: { flexGrow: 1, paddingHorizontal: spacing.small },
  map: { height: 260 },
});
