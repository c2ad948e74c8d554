import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  type MapStyleElement,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapMarker, MapViewProps } from '@/lib/device/map';
import { type Bounds, getBoundsCenter } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import { routeLine } from '@/lib/theme';

const ANIMATION_DURATION_MS = 350;
const MARKER_DRAW_DELAY_MS = 300;
const MARKER_ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };
// Google's shop icons look like pins and would compete with the markers.
const MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

function convertToCoordinate({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(bounds: Bounds): Region {
  const center = getBoundsCenter(bounds);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds(region: Region): Bounds {
  // Across the date line, Android reports east minus west, which is negative.
  const longitudeDelta =
    region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return {
    west: region.longitude - longitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function GoogleMapView({
  targetBounds,
  markers,
  polyline,
  accessibilityLabel,
  isInteractive = true,
  onBoundsChange,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [initialBounds] = useState(targetBounds);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    // The library drops a camera command that arrives before the map is ready.
    if (!isReady) return;
    // Android replaces `initialRegion` with zoom level 10 if the map is ready before its layout.
    const isInitial = targetBounds === initialBounds;
    mapRef.current?.animateToRegion(convertToRegion(targetBounds), isInitial ? 0 : durationMs);
  }, [isReady, targetBounds, initialBounds, durationMs]);

  function reportPress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    // A marker's press bubbles to the map.
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={convertToRegion(initialBounds)}
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region, { isGesture = false }) =>
        onBoundsChange?.(convertToBounds(region), { isGesture })
      }
      onPress={reportPress}
    >
      {polyline && (
        <Polyline
          coordinates={polyline.map(convertToCoordinate)}
          strokeColor={routeLine.color}
          strokeWidth={routeLine.width}
        />
      )}
      {markers.map((marker) => (
        <StaticMarker key={marker.id} marker={marker} hasTitle={isScreenReaderEnabled} />
      ))}
    </MapView>
  );
}

/** While `tracksViewChanges` is on, the library redraws the marker's bitmap continuously. */
function StaticMarker({ marker, hasTitle }: { marker: MapMarker; hasTitle: boolean }) {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToCoordinate(marker.position)}
      anchor={MARKER_ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      // The library passes no accessibility prop to Google's marker, so the title carries the label.
      // A title also opens an info window on a tap, so it is set only for a screen reader.
      title={hasTitle ? marker.accessibilityLabel : undefined}
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap from the first child, so that child must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
