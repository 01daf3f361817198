import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapViewport {
  /** Google's scale on every platform: the world is 256 × 2^zoom points wide. 11 is a city, 16 a few streets. */
  zoom: number;
  bounds: MapBounds;
}

/** The view moves only when `key` changes, so fresh data under the same key never moves it. */
export interface MapCamera {
  key: string;
  /** All are brought into view. While there are none, the key is not used up. */
  points: readonly Point[];
  /** Picks those to show. It runs only when the view moves, so it may sort thousands. */
  narrow?: (points: readonly Point[]) => readonly Point[];
  /** How close it may go; 15 unless given. `current` pans, and zooms out only if it has to. */
  maxZoom?: number | 'current';
}

/** Points along each edge that lie under a sheet or a panel. */
export interface MapPadding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface MapStop extends Point {
  id: string;
  kind: 'pickup' | 'drop';
  /** Written on the pin. H marks a handover. */
  number: number | 'H';
  /** Read out, and shown on hover. */
  name: string;
  selected?: boolean;
}

export interface MapLine {
  id: string;
  /** `estimate`, `approach` and `gap` are dashed, `trail` is where a vehicle has been, and `move` ends in an arrow. */
  kind: 'route' | 'estimate' | 'approach' | 'trail' | 'gap' | 'offRoute' | 'move';
  points: readonly Point[];
}

/** Drawn under names, lines and pins. */
export interface MapArea {
  id: string;
  ring: readonly Point[];
  /** #RRGGBB */
  fill: string;
  opacity: number;
  outline?: string;
  outlineWidth?: number;
}

export interface MapPin extends Point {
  id: string;
  /** A booking that is `waiting`, `overdue` or an `emergency`, or a standby `post`. */
  kind: 'waiting' | 'overdue' | 'emergency' | 'post';
  /** A few characters written on the pin, such as "12 min" or "3". */
  text: string;
  /** Read out, and shown on hover. */
  name: string;
  selected?: boolean;
}

export type VehicleLook = 'free' | 'busy' | 'offline' | 'maintenance';

export interface MapVehicle extends Point {
  id: string;
  regNumber: string;
  type: VehicleType;
  look: VehicleLook;
  /** Degrees from north; null while it stands still. */
  heading: number | null;
  /** Grey, in the shape of its `look`. */
  stale: boolean;
  /** Kept out of clusters. */
  alert: boolean;
}

export interface MapHandle {
  zoomBy: (levels: number) => void;
}

/** Keep the arrays memoised: an array that is the same object as before is not drawn again. */
export interface MapProps {
  /** The map's accessible name. */
  label: string;
  /** It fills its parent unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
  camera?: MapCamera;
  padding?: MapPadding;

  areas?: readonly MapArea[];
  lines?: readonly MapLine[];
  stops?: readonly MapStop[];
  pins?: readonly MapPin[];
  /** Any number: the map clusters them. */
  vehicles?: readonly MapVehicle[];
  selectedVehicleId?: string;
  /** How long a vehicle takes to reach a new position. */
  glideMs?: number;

  /** A tap that hit nothing else. */
  onPress?: (point: Point) => void;
  onAreaPress?: (id: string) => void;
  onStopPress?: (id: string) => void;
  /** Stops can be dragged when this is given. */
  onStopMove?: (id: string, to: Point) => void;
  onPinPress?: (id: string) => void;
  onVehiclePress?: (id: string) => void;
  /** Called once the map is drawn, and whenever it comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** The user dragged the map. */
  onPan?: () => void;
  /** The map cannot draw on this device. It says so itself, in its own place. */
  onFailure?: () => void;
}
