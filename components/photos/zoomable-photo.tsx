import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  /** While it is false, the photo is at its original scale and dragging is left to the parent. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

/** Keeps the scaled content covering its frame along one axis. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps the content under `focus` still when the scale changes. */
function computeZoomOffset(
  offset: number,
  focus: number,
  frameLength: number,
  fromScale: number,
  toScale: number,
): number {
  'worklet';
  const focusFromCenter = focus - frameLength / 2;
  const zoomedOffset = focusFromCenter - ((focusFromCenter - offset) * toScale) / fromScale;
  return clampOffset(zoomedOffset, frameLength, toScale);
}

export function ZoomablePhoto({ isZoomed, onZoomChange, children }: ZoomablePhotoProps) {
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offsetX.set(computeZoomOffset(offsetX.get(), focalX, width, scale.get(), nextScale));
      offsetY.set(computeZoomOffset(offsetY.get(), focalY, height, scale.get(), nextScale));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming(computeZoomOffset(offsetX.get(), x, width, scale.get(), nextScale)));
      offsetY.set(withTiming(computeZoomOffset(offsetY.get(), y, height, scale.get(), nextScale)));
      scale.set(withTiming(nextScale));
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={(event) => setFrameSize(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
