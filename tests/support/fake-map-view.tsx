import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/lib/device/map';

/**
 * Renders each marker as a button. Find it by test id `map-view`, read its `targetBounds` and
 * `polyline` props, and fire `mapPress` with a position or `boundsChange` with bounds and
 * `{ isGesture }`.
 */
export function FakeMapView({
  markers,
  polyline,
  accessibilityLabel,
  targetBounds,
  onPress,
  onBoundsChange,
}: MapViewProps) {
  const mapProps = { targetBounds, polyline, onMapPress: onPress, onBoundsChange };
  return (
    <View testID="map-view" aria-label={accessibilityLabel} {...mapProps}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
