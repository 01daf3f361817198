import type { Area, Heat } from '@ambufleet/core/api/demand';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { toIso } from '@ambufleet/core/time';
import { getResolution } from 'h3-js';
import { describeCell } from '../cells';
import { chosenHours, HOURS_IN_WEEK, type TimeOfWeek } from '../model/week';
import type { History, Selection } from './history';

export type Filter = Selection & TimeOfWeek;
export type AreaFigures = Omit<Area, 'name'>;

/** A cell this many times farther out than three quarters of the pickups is a stray. */
const STRAY_FACTOR = 3;
const SMALLEST_VIEW_KM = 3;
/** More cells than a map can draw. */
const MOST_OUTLINES = 3000;

function tally(history: History, filter: Filter, resolution: number) {
  const { cells, cellOf } = history.places.countingGrid(resolution);
  const chosen = chosenHours(filter);
  const counts = new Int32Array(cells.texts.length);
  const rhythm = new Int32Array(HOURS_IN_WEEK);
  history.forEach(filter, (_at, slot, place) => {
    rhythm[slot]! += 1;
    if (chosen[slot]) counts[cellOf[place]!]! += 1;
  });
  const busiest = cells.texts
    .map((id, cell) => ({ id, count: counts[cell]! }))
    .filter(({ count }) => count > 0)
    .sort((one, other) => other.count - one.count || (one.id < other.id ? -1 : 1));
  return { busiest, rhythm: [...rhythm] };
}

/** South-west and north-east corners around the bulk of the pickups. */
function viewOf(cells: Heat['cells'], total: number): Point[] {
  if (total === 0) return [];
  const quantile = (valueOf: (cell: Point) => number, share: number): number => {
    const ranked = cells.map((cell) => ({ value: valueOf(cell), count: cell.count }));
    let left = total * share;
    return ranked.sort((one, other) => one.value - other.value).find(({ count }) => (left -= count) <= 0)!
      .value;
  };
  const middle = { lat: quantile(({ lat }) => lat, 0.5), lon: quantile(({ lon }) => lon, 0.5) };
  const kmOut = (cell: Point): number => distanceKm(middle, cell);
  const reach = Math.max(
    SMALLEST_VIEW_KM,
    Math.min(quantile(kmOut, 0.98), STRAY_FACTOR * quantile(kmOut, 0.75)),
  );
  const inside = cells.filter((cell) => kmOut(cell) <= reach);
  return [Math.min, Math.max].map((pick) =>
    inside.reduce<Point>(
      (corner, { lat, lon }) => ({ lat: pick(corner.lat, lat), lon: pick(corner.lon, lon) }),
      inside[0]!,
    ),
  );
}

/** With `drawnAround`, the cells carry outlines, and only as many as a map can draw are given, nearest first. */
export function heatOf(
  history: History,
  filter: Filter,
  resolution: number,
  now: number,
  drawnAround?: Point,
): Heat {
  const { busiest, rhythm } = tally(history, filter, resolution);
  const cells = busiest.map(({ id, count }) => Object.assign(describeCell(id), { count }));
  const total = cells.reduce((all, { count }) => all + count, 0);
  const span = history.span(now);
  return {
    total,
    cells: drawnAround ? drawable(cells, drawnAround) : cells,
    rhythm,
    view: drawnAround ? viewOf(cells, total) : [],
    recorded: span && { from: toIso(span.from), to: toIso(span.to) },
  };
}

export function drawable<Cell extends Point & { id: string }>(cells: Cell[], around: Point): Cell[] {
  const nearest =
    cells.length <= MOST_OUTLINES
      ? cells
      : cells
          .map((cell) => ({ cell, km: distanceKm(cell, around) }))
          .sort((one, other) => one.km - other.km)
          .slice(0, MOST_OUTLINES)
          .map(({ cell }) => cell);
  return nearest.map((cell) => ({ ...cell, ...describeCell(cell.id, true) }));
}

function minutesAtRank(sortedSeconds: number[], share: number): number | null {
  const seconds = sortedSeconds[Math.ceil(share * sortedSeconds.length) - 1];
  return seconds === undefined ? null : Math.round(seconds / 6) / 10;
}

/** The cells are all of one resolution. */
export function areasOf(history: History, filter: Filter, ids: readonly string[]): AreaFigures[] {
  if (!ids[0]) return [];
  const { cells, cellOf } = history.places.countingGrid(getResolution(ids[0]));
  const chosen = chosenHours(filter);
  const areas = ids.map((id) => ({
    ...describeCell(id, true),
    ...{ count: 0, countBefore: 0, unserved: 0, byHour: Array<number>(24).fill(0), waits: [] as number[] },
  }));
  const areaOf = new Map(areas.map((area) => [cells.find(area.id), area]));
  history.forEach(
    { ...filter, from: 2 * filter.from - filter.to },
    (at, slot, place, _type, booked, stop) => {
      const area = chosen[slot] && areaOf.get(cellOf[place]!);
      if (!area) return;
      if (at < filter.from) return void (area.countBefore += 1);
      area.count += 1;
      area.byHour[slot % 24]! += 1;
      if (booked?.unserved) area.unserved += 1;
      // A crew arrives early for a scheduled trip, which would flatter the times of emergencies.
      const isTimed = booked && stop === 0 && booked.planned === (filter.timing === 'scheduled');
      if (isTimed && booked.secondsToArrive !== null) area.waits.push(booked.secondsToArrive);
    },
  );
  return areas.map(({ waits, ...area }) => {
    waits.sort((one, other) => one - other);
    return { ...area, medianMinutes: minutesAtRank(waits, 0.5), p90Minutes: minutesAtRank(waits, 0.9) };
  });
}

export function busiestAreas(
  history: History,
  filter: Filter,
  resolution: number,
  limit: number,
): AreaFigures[] {
  const ids = tally(history, filter, resolution).busiest.map(({ id }) => id);
  return areasOf(history, filter, ids.slice(0, limit));
}
