import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useDevice } from '@/lib/device/context';
import { getBoundsAround } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import { colors, radii } from '@/lib/theme';

const RADIUS_METERS = 160;
const DEFAULT_HEIGHT = 140;

interface LocationMapProps {
  position: Position;
  /** Makes the map pan and zoom, and reports a tap as the pin's new position. */
  onPositionChange?: (position: Position) => void;
  height?: number;
}

/** A small map with one pin. It recentres when `position` changes other than by a tap. */
export function LocationMap({
  position,
  onPositionChange,
  height = DEFAULT_HEIGHT,
}: LocationMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const [center, setCenter] = useState(position);
  const [pinPosition, setPinPosition] = useState(position);
  if (position.lat !== pinPosition.lat || position.lng !== pinPosition.lng) {
    setPinPosition(position);
    setCenter(position);
  }
  const targetBounds = useMemo(() => getBoundsAround(center, RADIUS_METERS), [center]);

  function movePin(tappedPosition: Position) {
    if (!onPositionChange) return;
    setPinPosition(tappedPosition);
    onPositionChange(tappedPosition);
  }

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        accessibilityLabel={t('tasks.locationMap')}
        targetBounds={targetBounds}
        isInteractive={onPositionChange !== undefined}
        onPress={movePin}
        markers={[
          {
            id: 'location',
            position,
            anchor: 'bottom',
            accessibilityLabel: t('tasks.locationPin'),
            content: <LocationPin />,
          },
        ]}
      />
    </View>
  );
}

function LocationPin() {
  return (
    <View>
      <Svg width={34} height={42}>
        <Path
          d="M17 41C11 33 2 26 2 17a15 15 0 0 1 30 0c0 9-9 16-15 24z"
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={17} cy={17} r={5.5} fill={colors.card} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.button, backgroundColor: colors.recessed, overflow: 'hidden' },
});
