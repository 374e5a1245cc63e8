import type { Bounds } from '@staulotse/core/geometry';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapPressEvent, type Region } from 'react-native-maps';
import { calculateZoom, FOCUS_MARGIN } from '../map/zoom';
import type { TrafficMapProps } from '../services/trafficMap';
import { convertToLatLng, GoogleMapLine, GoogleMapMarker } from './GoogleMapShapes';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import { useGoogleMapChildren } from './useGoogleMapChildren';
import { useIsMapAttached } from './useIsMapAttached';

const FOCUS_PADDING = {
  top: FOCUS_MARGIN,
  right: FOCUS_MARGIN,
  bottom: FOCUS_MARGIN,
  left: FOCUS_MARGIN,
};

function convertToRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

export function GoogleTrafficMap(props: TrafficMapProps): ReactNode {
  const {
    focusBounds,
    insets,
    lines,
    markers,
    isStatic = false,
    onPress,
    onViewportChange,
  } = props;
  const isAttached = useIsMapAttached();
  const children = useGoogleMapChildren(lines, markers, isAttached);
  const mapRef = useRef<MapView>(null);
  const fittedBoundsRef = useRef<Bounds>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [width, setWidth] = useState(0);
  // Android's fitToCoordinates does nothing before the map is ready and throws without a size.
  // A map that is attached again restores the camera that it had when it was detached.
  const canMoveCamera = isMapReady && width > 0 && isAttached;

  useEffect(() => {
    if (!canMoveCamera || fittedBoundsRef.current === focusBounds) return;
    const { south, west, north, east } = focusBounds;
    const corners = [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ];
    mapRef.current?.fitToCoordinates(corners.map(convertToLatLng), {
      edgePadding: FOCUS_PADDING,
      animated: fittedBoundsRef.current !== null,
    });
    fittedBoundsRef.current = focusBounds;
  }, [canMoveCamera, focusBounds]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // Marker and polyline presses bubble up to the map with their own action.
    if (action === 'press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function handleRegionChange(region: Region): void {
    if (!isMapReady || width === 0) return;
    const zoom = calculateZoom(region.longitudeDelta, width);
    onViewportChange?.({ bounds: convertToBounds(region), zoom });
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, isStatic && styles.static]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={GOOGLE_MAP_STYLE}
        initialRegion={convertToRegion(focusBounds)}
        mapPadding={isMapReady ? insets : undefined}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePress}
        onRegionChangeComplete={handleRegionChange}
      >
        {children.map((child) =>
          'line' in child ? (
            <GoogleMapLine key={child.id} line={child.line} />
          ) : (
            <GoogleMapMarker key={child.id} marker={child.marker} />
          ),
        )}
      </MapView>
    </View>
  );
}

// A map that receives touches keeps drags from the scroll view around it.
const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
