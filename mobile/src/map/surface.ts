import type { Point } from '@ambufleet/core/geo';
import type { Ref } from 'react';
import type { MarkerIcon } from './icons';
import type { MapArea, MapLine, MapPadding, MapViewport } from './types';

export interface CameraPosition extends Point {
  zoom: number;
}

export const LEVELS = { arrow: 1, cluster: 2, vehicle: 3, stop: 4, pin: 5, alert: 6, selected: 7 };

/** Anything that stands on the map at a fixed size. */
export interface Mark extends Point {
  key: string;
  name: string;
  icon?: MarkerIcon;
  /** A second picture, turned about the same point. */
  pointer?: { icon: MarkerIcon; degrees: number };
  /** One of LEVELS: higher is drawn on top. */
  level: number;
  glides?: boolean;
  draggable?: boolean;
  target?:
    { kind: 'vehicle' | 'pin' | 'stop'; id: string } | { kind: 'cluster'; members: () => readonly Point[] };
}

/** A `tether` ties a fanned-out mark to where it really is. */
export interface Stroke extends Omit<MapLine, 'kind'> {
  kind: MapLine['kind'] | 'tether';
}

export interface SurfaceHandle {
  /** Puts the point in the middle of what the padding leaves. */
  moveTo: (to: CameraPosition, animated: boolean) => void;
  zoomBy: (levels: number) => void;
}

/** What is left for a platform to do, once MapCanvas has decided what is drawn where. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  label: string;
  start: CameraPosition;
  width: number;
  padding: Required<MapPadding>;
  areas: readonly MapArea[];
  strokes: readonly Stroke[];
  marks: readonly Mark[];
  glideMs: number;
  onPress?: (point: Point) => void;
  onAreaPress?: (id: string) => void;
  onMarkPress: (mark: Mark) => void;
  onMarkMove: (mark: Mark, to: Point) => void;
  onViewportChange: (viewport: MapViewport) => void;
  onPan?: () => void;
  onFailure: () => void;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;
export const CAMERA_MS = 500;
