import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { alone, gather, type Group } from './clusters';
import { fanOut } from './fanOut';
import { alertGroupIcon, ARROWHEAD, clusterIcon, headingIcon, pinIcon, stopIcon, vehicleIcon } from './icons';
import { bearing, toPixel, within } from './projection';
import { LEVELS, type Mark, type Stroke } from './surface';
import type { MapLine, MapPin, MapStop, MapVehicle, MapViewport, VehicleLook } from './types';

/** From here in, vehicles that touch fan out instead of clustering. */
export const FAN_ZOOM = 15;
const OFF_SCREEN_MARGIN = 0.08;
/** The share of the limit that vehicles with alerts may take before they are grouped with each other. */
const ALERT_SHARE = 0.6;

const LOOK_NAMES: Record<VehicleLook, string> = {
  free: 'Free',
  busy: 'On trip',
  offline: 'Offline',
  maintenance: 'Maintenance',
};

/** The most marks of each sort that are ever drawn. */
export interface MarkLimits {
  vehicles: number;
  pins: number;
}

export interface MapItems {
  vehicles: readonly MapVehicle[];
  selectedVehicleId?: string;
  pins: readonly MapPin[];
  /** The others make room for these. */
  stops: readonly Mark[];
}

/** The marks for what is in view: never more than the limits, however large the fleet. */
export function layOutMarks(
  { vehicles, selectedVehicleId, pins, stops }: MapItems,
  viewport: MapViewport,
  limits: MarkLimits,
): { marks: Mark[]; tethers: Stroke[] } {
  const inView = within(viewport.bounds, OFF_SCREEN_MARGIN);
  const selected: Mark[] = [];
  const alerting: MapVehicle[] = [];
  const quiet: MapVehicle[] = [];
  for (const vehicle of vehicles) {
    if (vehicle.id === selectedVehicleId) selected.push(vehicleMark(vehicle, true));
    else if (inView(vehicle)) (vehicle.alert ? alerting : quiet).push(vehicle);
  }

  const alertLimit = Math.floor(limits.vehicles * ALERT_SHARE);
  const alerts =
    alerting.length <= alertLimit ? alerting.map(alone) : groupsOf(alerting, viewport, alertLimit);
  const others = groupsOf(quiet, viewport, limits.vehicles - alerts.length - selected.length);
  const shownPins = pins
    .filter(inView)
    .sort((one, other) => Number(other.selected ?? false) - Number(one.selected ?? false))
    .slice(0, limits.pins);

  // Whatever comes first keeps its place.
  return fanOut(
    [...stops, ...selected, ...shownPins.map(pinMark), ...alerts.map(groupMark), ...others.map(groupMark)],
    viewport.zoom,
  );
}

function groupsOf(vehicles: readonly MapVehicle[], { zoom, bounds }: MapViewport, limit: number): Group[] {
  const from = toPixel({ lat: bounds.north, lon: bounds.west }, zoom);
  const to = toPixel({ lat: bounds.south, lon: bounds.east }, zoom);
  if (zoom >= FAN_ZOOM && vehicles.length <= limit) return vehicles.map(alone);
  return gather(vehicles, zoom, (to.x - from.x) * (to.y - from.y), limit);
}

function vehicleMark(vehicle: MapVehicle, selected: boolean): Mark {
  const { id, lat, lon, regNumber, type, look, stale, alert, heading } = vehicle;
  return {
    key: `vehicle:${id}`,
    lat,
    lon,
    name: [regNumber, VEHICLE_TYPE_NAMES[type], LOOK_NAMES[look], stale && 'stale', alert && 'has an alert']
      .filter(Boolean)
      .join(', '),
    icon: vehicleIcon(vehicle, selected),
    pointer: heading === null ? undefined : { icon: headingIcon(vehicle), degrees: heading },
    level: selected ? LEVELS.selected : alert ? LEVELS.alert : LEVELS.vehicle,
    glides: true,
    target: { kind: 'vehicle', id },
  };
}

function groupMark(group: Group): Mark {
  const { lat, lon, first, count, free, busy, members } = group;
  if (count === 1) return vehicleMark(first, false);
  return {
    key: `cluster:${first.id}`,
    lat,
    lon,
    name: first.alert ? `${count} vehicles with alerts` : `${count} vehicles: ${free} free, ${busy} on trip`,
    icon: first.alert ? alertGroupIcon(count) : clusterIcon(group),
    level: first.alert ? LEVELS.alert : LEVELS.cluster,
    target: { kind: 'cluster', members },
  };
}

function pinMark(pin: MapPin): Mark {
  const { id, lat, lon, name, selected } = pin;
  const level = selected ? LEVELS.selected : LEVELS.pin;
  return { key: `pin:${id}`, lat, lon, name, icon: pinIcon(pin), level, target: { kind: 'pin', id } };
}

export function stopMark(stop: MapStop, draggable: boolean): Mark {
  const { id, lat, lon, name, selected } = stop;
  const level = selected ? LEVELS.selected : LEVELS.stop;
  return {
    key: `stop:${id}`,
    lat,
    lon,
    name,
    icon: stopIcon(stop),
    level,
    draggable,
    target: { kind: 'stop', id },
  };
}

export function arrowheads(lines: readonly MapLine[]): Mark[] {
  return lines.flatMap(({ id, kind, points }) => {
    const [from, to] = points.slice(-2);
    if (kind !== 'move' || !from || !to) return [];
    const pointer = { icon: ARROWHEAD, degrees: bearing(from, to) };
    return [{ key: `arrow:${id}`, lat: to.lat, lon: to.lon, name: '', pointer, level: LEVELS.arrow }];
  });
}
