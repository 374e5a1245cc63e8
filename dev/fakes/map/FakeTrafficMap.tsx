import { calculatePathLengthM, interpolatePath } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { IconButton } from '@/components/IconButton';
import { MapPin } from '@/components/map/MapPin';
import { colors, radii } from '@/constants/theme';
import { findNearestShape } from '@/lib/map/pressTarget';
import { calculateMetersPerPoint } from '@/lib/map/zoom';
import type { TrafficMapProps } from '@/lib/services/trafficMap';
import {
  anchorCamera,
  fitCamera,
  getViewport,
  projectCoordinate,
  unprojectPoint,
  type Camera,
  type ScreenPoint,
} from './camera';
import { FakeMapCanvas } from './FakeMapCanvas';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// Jest sends no layout event.
const INITIAL_SIZE = { width: 390, height: 700 };
const LINE_TAP_TOLERANCE = 4;
const DRAG_THRESHOLD = 5;

function getTouchPoint({ nativeEvent }: GestureResponderEvent): ScreenPoint {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

function createCenteredStyle({ x, y }: ScreenPoint, size: number): ViewStyle {
  return { position: 'absolute', left: x - size / 2, top: y - size / 2, width: size, height: size };
}

/** A map without tiles: drag to pan, and use its buttons to zoom. */
export function FakeTrafficMap(props: TrafficMapProps): ReactNode {
  const {
    focusBounds,
    insets: { top, right, bottom, left } = NO_INSETS,
    lines,
    markers,
    isStatic,
  } = props;
  const [size, setSize] = useState(INITIAL_SIZE);
  const [userMove, setUserMove] = useState<{ camera: Camera; focusBounds: object } | null>(null);
  const touchRef = useRef<{ point: ScreenPoint; coordinate: Coordinate; isDrag: boolean }>(null);
  const fittedCamera = useMemo(
    () => fitCamera(focusBounds, size, { top, right, bottom, left }),
    [focusBounds, size, top, right, bottom, left],
  );
  const camera = userMove?.focusBounds === focusBounds ? userMove.camera : fittedCamera;

  const reportViewport = useEffectEvent(() => props.onViewportChange?.(getViewport(camera, size)));
  useEffect(() => reportViewport(), [camera, size]);

  function handleTouchStart(event: GestureResponderEvent): void {
    const point = getTouchPoint(event);
    touchRef.current = { point, coordinate: unprojectPoint(point, camera), isDrag: false };
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (!touch) return;
    const point = getTouchPoint(event);
    touch.isDrag ||= Math.hypot(point.x - touch.point.x, point.y - touch.point.y) > DRAG_THRESHOLD;
    if (touch.isDrag)
      setUserMove({ focusBounds, camera: anchorCamera(touch.coordinate, point, camera.zoom) });
  }

  function handleTouchEnd(): void {
    const touch = touchRef.current;
    if (!touch || touch.isDrag) return;
    const toleranceM = LINE_TAP_TOLERANCE * calculateMetersPerPoint(camera.zoom);
    const tappedLine = findNearestShape(lines, touch.coordinate, toleranceM);
    if (tappedLine) tappedLine.onPress?.();
    else props.onPress?.(touch.coordinate);
  }

  function changeZoom(zoomDelta: number): void {
    const center = { x: size.width / 2, y: size.height / 2 };
    setUserMove({
      focusBounds,
      camera: anchorCamera(unprojectPoint(center, camera), center, camera.zoom + zoomDelta),
    });
  }

  return (
    <View
      testID="traffic-map"
      style={[StyleSheet.absoluteFill, styles.map, isStatic && styles.static]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <FakeMapCanvas camera={camera} lines={lines} />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderRelease={handleTouchEnd}
      />
      {/* An invisible button at the middle of each line lets tests press the line by its label. */}
      {lines
        .filter((line) => line.onPress)
        .map(({ id, path, accessibilityLabel, onPress }) => {
          const midpoint = interpolatePath(path, calculatePathLengthM(path) / 2);
          const style = createCenteredStyle(projectCoordinate(midpoint, camera), 3);
          return (
            <Pressable
              key={id}
              role="button"
              aria-label={accessibilityLabel}
              onPress={onPress}
              style={style}
            />
          );
        })}
      {markers.map(({ id, coordinate, pin, accessibilityLabel, zIndex, onPress }) => (
        <Pressable
          key={id}
          testID="map-marker"
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[createCenteredStyle(projectCoordinate(coordinate, camera), pin.size), { zIndex }]}
        >
          <MapPin {...pin} />
        </Pressable>
      ))}
      {!isStatic && (
        <View style={[styles.zoomButtons, { bottom: bottom + 12 }]}>
          <IconButton icon="add" label="Zoom in" onPress={() => changeZoom(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => changeZoom(-1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  static: { pointerEvents: 'none' },
  zoomButtons: {
    position: 'absolute',
    left: 12,
    zIndex: 100,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
