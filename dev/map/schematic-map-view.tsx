import {
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { MapMarker, MapViewProps } from '@/lib/device/map';
import type { Position } from '@/lib/geo/distance';
import type { Point } from '@/lib/geo/mercator';
import { routeLine } from '@/lib/theme';

import {
  type Camera,
  convertPixelToPosition,
  convertPositionToPixel,
  fitCamera,
  getVisibleBounds,
  panCamera,
  type Size,
  zoomCamera,
} from './camera';
import { drawMap } from './draw-map';

const IDLE_DELAY_MS = 120;
const TAP_TOLERANCE_PIXELS = 5;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

/** The browser's map: drag to pan; wheel or double click to zoom. */
export function SchematicMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();

  function measureSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another screen covers measures zero.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={measureSize}>
      {size && <MapSurface {...props} {...size} />}
    </View>
  );
}

function MapSurface({
  targetBounds,
  markers,
  polyline,
  accessibilityLabel,
  isInteractive = true,
  onBoundsChange,
  onPress,
  width,
  height,
}: MapViewProps & Size) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const dragRef = useRef<{ startPixel: Point; startCamera: Camera; hasMoved: boolean }>(undefined);
  const fittedView = {
    targetBounds,
    camera: fitCamera(targetBounds, { width, height }),
    isGesture: false,
  };
  const [view, setView] = useState(fittedView);
  if (view.targetBounds !== targetBounds) {
    setView(fittedView);
  } else if (view.camera.width !== width || view.camera.height !== height) {
    setView({ ...view, camera: { ...view.camera, width, height }, isGesture: false });
  }
  const { camera } = view;

  useLayoutEffect(() => {
    if (canvasRef.current) drawMap(canvasRef.current, camera);
  }, [camera]);

  const reportBounds = useEffectEvent(() =>
    onBoundsChange?.(getVisibleBounds(camera), { isGesture: view.isGesture }),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function moveCamera(nextCamera: Camera) {
    setView({ targetBounds, camera: nextCamera, isGesture: true });
  }

  function startDrag(event: PointerEvent<HTMLElement>) {
    dragRef.current = { startPixel: getEventPixel(event), startCamera: camera, hasMoved: false };
  }

  function continueDrag(event: PointerEvent<HTMLElement>) {
    const drag = dragRef.current;
    if (!drag || event.buttons === 0) return;
    const pixel = getEventPixel(event);
    const offset = { x: pixel.x - drag.startPixel.x, y: pixel.y - drag.startPixel.y };
    drag.hasMoved ||= Math.hypot(offset.x, offset.y) > TAP_TOLERANCE_PIXELS;
    if (!drag.hasMoved) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    moveCamera(panCamera(drag.startCamera, offset));
  }

  function reportPress(event: MouseEvent<HTMLElement>) {
    if (!dragRef.current?.hasMoved) onPress?.(convertPixelToPosition(camera, getEventPixel(event)));
  }

  return (
    <div
      role="application"
      aria-label={accessibilityLabel}
      style={{ ...surfaceStyle, pointerEvents: isInteractive ? 'auto' : 'none' }}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onDoubleClick={(event) => moveCamera(zoomCamera(camera, 2, getEventPixel(event)))}
      onWheel={(event) => {
        const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
        moveCamera(zoomCamera(camera, factor, getEventPixel(event)));
      }}
    >
      <canvas ref={canvasRef} style={{ width, height }} onClick={reportPress} />
      {polyline && <PolylineOverlay positions={polyline} camera={camera} />}
      {markers.map((marker) => (
        <MarkerOverlay key={marker.id} marker={marker} camera={camera} />
      ))}
    </div>
  );
}

function PolylineOverlay({ positions, camera }: { positions: Position[]; camera: Camera }) {
  const pixels = positions.map((position) => convertPositionToPixel(camera, position));
  return (
    <svg
      aria-hidden
      width={camera.width}
      height={camera.height}
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    >
      <polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={routeLine.color}
        strokeWidth={routeLine.width}
        strokeLinejoin="round"
      />
    </svg>
  );
}

function MarkerOverlay({ marker, camera }: { marker: MapMarker; camera: Camera }) {
  const { x, y } = convertPositionToPixel(camera, marker.position);
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onClick={marker.onPress}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: 'max-content',
        zIndex: marker.zIndex,
        transform: `translate(-50%, ${marker.anchor === 'bottom' ? '-100%' : '-50%'})`,
        cursor: 'pointer',
        pointerEvents: marker.onPress ? undefined : 'none',
      }}
    >
      {marker.content}
    </div>
  );
}

function getEventPixel(event: MouseEvent<HTMLElement>): Point {
  const rectangle = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - rectangle.left, y: event.clientY - rectangle.top };
}

const surfaceStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
