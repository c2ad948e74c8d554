import type { ReactNode } from 'react';

import type { Bounds } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';

export interface MapMarker {
  /** The phone draws `content` once, so a marker that looks different needs a different id. */
  id: string;
  position: Position;
  /** The part of `content` that sits on the position. */
  anchor: 'bottom' | 'center';
  content: ReactNode;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
}

/** A map view fills its parent. */
export interface MapViewProps {
  /** The map fits these bounds at first, and again whenever it receives a new object. */
  targetBounds: Bounds;
  markers: MapMarker[];
  /** Straight lines join these positions in order, below the markers. */
  polyline?: Position[];
  accessibilityLabel: string;
  isInteractive?: boolean;
  /** Called with the visible bounds once the map has loaded, and after each movement ends. */
  onBoundsChange?: (bounds: Bounds, details: { isGesture: boolean }) => void;
  onPress?: (position: Position) => void;
}
