import { FINEST_RESOLUTION } from '@ambufleet/core/api/demand';
import type { Point } from '@ambufleet/core/geo';
import type { MapViewport } from '../../../map/types';
import { serverNow } from '../../../platform/clock';
import { namedRanges } from '../../../ui/DateRangePicker';
import type { ViewInput } from './layer';
import { resolutionAt } from './scale';
import type { DemandSettings } from './settings';

export function firstSettings(): DemandSettings {
  return {
    view: 'past',
    range: namedRanges(serverNow())['Last 30 days'],
    weekdays: [],
    hours: [],
    playing: false,
    forecast: { startsInHours: 0, hours: 4 },
  };
}

export function drawingFor(viewport: MapViewport | null, city: Point | null): ViewInput['drawing'] {
  // The middle is coarse, so that a small pan asks for nothing new.
  const around = (lat: number, lon: number) => `${lat.toFixed(1)},${(((lon + 540) % 360) - 180).toFixed(1)}`;
  if (!viewport)
    return { resolution: FINEST_RESOLUTION, drawnAround: around(city?.lat ?? 0, city?.lon ?? 0) };
  const { north, south, east, west } = viewport.bounds;
  return {
    resolution: resolutionAt(viewport.zoom),
    drawnAround: around((north + south) / 2, (east + west) / 2),
  };
}
