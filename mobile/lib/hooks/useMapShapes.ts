import type { Coordinate } from '@staulotse/core/schemas/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createDelayLines,
  createDelayMarkers,
  createHazardMarker,
  createPositionMarker,
  createSectionHighlight,
  createSpeedCheckMarker,
  createWebcamMarker,
} from '../map/layerShapes';
import type { MapContent, MapLayer, MapSelection } from '../map/mapContent';
import { selectVisibleMarkers } from '../map/markerLimit';
import { arrangeMarkers } from '../map/markerOverlap';
import { createWebcamIndex, type WebcamCluster } from '../map/webcamClusters';
import type { MapLine, MapMarker, MapViewport } from '../services/trafficMap';
import { useDisplayedSegments } from './useDisplayedSegments';
import { useFreshStatuses } from './useFreshStatuses';

const NO_ROWS: never[] = [];

interface MapShapeOptions {
  content: MapContent;
  visibleLayers: readonly MapLayer[];
  viewport: MapViewport;
  selection: MapSelection | null;
  position: Coordinate | null;
  /** Must keep its identity, or every line is sent to the native map again. */
  onSelect: (selection: MapSelection) => void;
  onClusterPress: (cluster: WebcamCluster) => void;
}

export function useMapShapes(options: MapShapeOptions): { lines: MapLine[]; markers: MapMarker[] } {
  const { content, visibleLayers, viewport, selection, position, onSelect, onClusterPress } =
    options;
  const { t } = useTranslation();
  const freshStatuses = useFreshStatuses();
  const displayedSegments = useDisplayedSegments(viewport.zoom);

  const segments = visibleLayers.includes('delays') ? displayedSegments : NO_ROWS;
  const webcams = visibleLayers.includes('webcams') ? content.webcams : NO_ROWS;
  const speedChecks = visibleLayers.includes('speedChecks') ? content.speedChecks : NO_ROWS;
  const hazards = visibleLayers.includes('hazards') ? content.hazards : NO_ROWS;

  const webcamIndex = useMemo(() => createWebcamIndex(webcams), [webcams]);
  const delayShapes = useMemo(
    () => ({
      lines: createDelayLines(segments, freshStatuses, onSelect, t),
      markers: createDelayMarkers(segments, freshStatuses, onSelect, t),
    }),
    [segments, freshStatuses, onSelect, t],
  );
  const selectedLine =
    selection?.layer === 'delays' && delayShapes.lines.find(({ id }) => id === selection.id);
  const highlight = selectedLine
    ? createSectionHighlight(selectedLine, t)
    : { lines: [], markers: [] };

  const trafficMarkers = [
    ...delayShapes.markers,
    ...highlight.markers,
    ...speedChecks.map((speedCheck) => createSpeedCheckMarker(speedCheck, onSelect, t)),
    ...hazards.map((hazard) => createHazardMarker(hazard, onSelect, t)),
    ...(position ? [createPositionMarker(position, t)] : []),
  ];
  const { markers, clusters } = selectVisibleMarkers(trafficMarkers, webcamIndex, viewport);
  const webcamMarkers = clusters.map((cluster) => createWebcamMarker(cluster, onClusterPress, t));
  return {
    lines: [...delayShapes.lines, ...highlight.lines],
    markers: arrangeMarkers(markers, webcamMarkers, viewport.zoom),
  };
}
