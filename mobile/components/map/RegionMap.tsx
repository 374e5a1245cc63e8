import { toggleItem } from '@staulotse/core/collections';
import { calculateBounds, decodePath } from '@staulotse/core/geometry';
import { CITY_BOUNDS, REGION_BOUNDS } from '@staulotse/core/region';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useMapShapes } from '@/lib/hooks/useMapShapes';
import { useMyPosition } from '@/lib/hooks/useMyPosition';
import { useSegmentsById } from '@/lib/hooks/useSegments';
import type { MapContent, MapLayer, MapSelection } from '@/lib/map/mapContent';
import { calculatePanBounds } from '@/lib/map/panBounds';
import { findPressTarget } from '@/lib/map/pressTarget';
import type { WebcamCluster } from '@/lib/map/webcamClusters';
import { OVERVIEW_ZOOM } from '@/lib/map/zoom';
import type { MapViewport, TrafficMapProps } from '@/lib/services/trafficMap';
import { openWebcam, openWebcamGrid } from '@/lib/webcams/navigation';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { LayerChips } from './LayerChips';

// Hazard spots rarely change and would cover the current traffic.
const INITIAL_LAYERS: MapLayer[] = ['webcams', 'delays', 'speedChecks'];
const INITIAL_VIEWPORT: MapViewport = { bounds: REGION_BOUNDS, zoom: OVERVIEW_ZOOM };
const POSITION_MARGIN_M = 1200;

interface RegionMapProps {
  TrafficMap: ComponentType<TrafficMapProps>;
  content: MapContent;
  selection: MapSelection | null;
  onSelect: (selection: MapSelection | null) => void;
}

export function RegionMap({ TrafficMap, content, selection, onSelect }: RegionMapProps): ReactNode {
  const { t } = useTranslation();
  const chipsTop = useSafeAreaInsets().top + spacing.small;
  const [visibleLayers, setVisibleLayers] = useState(INITIAL_LAYERS);
  const [focusBounds, setFocusBounds] = useState(CITY_BOUNDS);
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const { isPermitted, isLocating, position, requestPosition } = useMyPosition();
  const segmentsById = useSegmentsById();

  const [previousSelection, setPreviousSelection] = useState(selection);
  if (selection !== previousSelection) {
    setPreviousSelection(selection);
    const segment = selection?.layer === 'delays' && segmentsById.get(selection.id);
    const panBounds = segment && calculatePanBounds(decodePath(segment.geometry), viewport);
    if (panBounds) setFocusBounds(panBounds);
  }

  function openCluster({ webcams, expansionBounds }: WebcamCluster): void {
    if (webcams.length === 1) {
      openWebcam(webcams[0].id);
    } else if (expansionBounds) {
      onSelect(null);
      setFocusBounds(expansionBounds);
    } else {
      onSelect({ layer: 'webcams', ids: webcams.map(({ id }) => id) });
    }
  }

  async function showMyPosition(): Promise<void> {
    const coordinate = await requestPosition();
    if (coordinate) setFocusBounds(calculateBounds([coordinate], POSITION_MARGIN_M));
  }

  const shapes = useMapShapes({
    content,
    visibleLayers,
    viewport,
    selection,
    position,
    onSelect,
    onClusterPress: openCluster,
  });

  return (
    <>
      <TrafficMap
        {...shapes}
        focusBounds={focusBounds}
        insets={{ top: chipsTop + MIN_TOUCH_SIZE, right: 0, bottom: 0, left: 0 }}
        onPress={(coordinate) => findPressTarget(shapes, coordinate, viewport.zoom)?.onPress?.()}
        onViewportChange={setViewport}
      />
      <View style={[styles.topOverlay, { top: chipsTop }]}>
        <LayerChips
          content={content}
          visibleLayers={visibleLayers}
          onToggle={(layer) => setVisibleLayers(toggleItem(visibleLayers, layer))}
        />
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="grid-outline"
          color="accent"
          label={t('map.allWebcams')}
          onPress={openWebcamGrid}
          style={styles.button}
        />
        {isPermitted && (
          <IconButton
            icon="locate-outline"
            color="accent"
            label={t('map.myPosition')}
            disabled={isLocating}
            onPress={showMyPosition}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topOverlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  banner: { paddingHorizontal: spacing.large, pointerEvents: 'box-none' },
  buttons: {
    position: 'absolute',
    right: spacing.large,
    bottom: spacing.large,
    gap: spacing.medium,
  },
  button: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.overlay}`,
  },
});
