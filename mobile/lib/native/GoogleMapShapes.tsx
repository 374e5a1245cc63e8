import type { Coordinate } from '@staulotse/core/schemas/common';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import { MapPin } from '@/components/map/MapPin';
import type { MapLine, MapMarker } from '../services/trafficMap';

const MARKER_DRAW_TIMEOUT_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Google Maps measures dashes in metres on iOS and in pixels on Android.
const DASH_PATTERN = Platform.OS === 'ios' ? [150, 150] : [16, 16];
// React Native sorts positioned views by zIndex, which would undo the order that
// `useGoogleMapChildren` keeps for Android. The map itself still applies the zIndex.
const UNSORTED_STYLE = Platform.select<ViewStyle>({
  android: { position: 'static', alignSelf: 'flex-start' },
});

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export const GoogleMapLine = memo(function GoogleMapLine({ line }: { line: MapLine }): ReactNode {
  return (
    <Polyline
      coordinates={line.path.map(convertToLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
      zIndex={line.zIndex}
      style={UNSORTED_STYLE}
      tappable={Boolean(line.onPress)}
      onPress={() => line.onPress?.()}
    />
  );
});

/** Stops redrawing the pin after its first draw, because redraws slow the whole map down. */
export function GoogleMapMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      style={UNSORTED_STYLE}
      tracksViewChanges={isDrawing}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
    >
      <MapPin {...marker.pin} />
    </Marker>
  );
}
