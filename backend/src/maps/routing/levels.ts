import { type Carriageway, CARRIAGEWAYS, type CarriagewaysHere } from '@ambufleet/core/api/routing';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { boxAround, lineAt } from '../lines';
import { SETTINGS } from './roadGraph';
import type { Sheet } from './roadSheets';
import { NAMED_ROAD_METRES, project, SETTINGS_OF, type Snap, type Snapper } from './snap';

/** Valhalla takes a point within 5 m of a junction to be at it. */
const AT_JUNCTION_METRES = 7;
/** Valhalla may take a point this near two roads to be on either. */
const ON_BOTH_METRES = 0.5;
const STEP_METRES = 3;

function carriagewayOf(spot: Snap | null): Carriageway | null {
  return CARRIAGEWAYS.find((kind) => SETTINGS_OF[kind].includes(spot?.setting)) ?? null;
}

export function carriagewaysAt(snap: Snapper, { lat, lon }: Point): CarriagewaysHere {
  const items = CARRIAGEWAYS.filter((carriageway) => {
    const spot = snap({ lat, lon, carriageway });
    const isAlongside = spot && spot.gapMetres < NAMED_ROAD_METRES && spot.fraction > 0 && spot.fraction < 1;
    return isAlongside && carriagewayOf(spot) === carriageway;
  });
  return { items, usual: carriagewayOf(snap({ lat, lon })) };
}

export function isGround(setting: number | undefined): boolean {
  return setting === SETTINGS.ground || setting === SETTINGS.motorway;
}

/** Whether a bridge or a tunnel begins here, which a vehicle may need to enter. */
export function isAtMouth({ index, lines, setting }: Sheet, point: Point): boolean {
  return index
    .search(...boxAround(point, AT_JUNCTION_METRES), (line) => !isGround(setting?.[line]))
    .some((line) => {
      const shape = lineAt(lines, line);
      return [shape[0]!, shape.at(-1)!].some(
        ([lon, lat]) => 1000 * distanceKm(point, { lat, lon }) < AT_JUNCTION_METRES,
      );
    });
}

/** A spot on a flyover or in a tunnel, moved a step along it if another road crosses just there. */
export function clearOfCrossings({ index, lines, setting }: Sheet, snap: Snapper, spot: Snap): Point {
  const carriageway = carriagewayOf(spot);
  if (!carriageway) return spot;
  const others = index.search(
    ...boxAround(spot, 2 * STEP_METRES),
    (line) => setting?.[line] !== spot.setting,
  );
  const isClear = (point: Point | null) =>
    point && others.every((line) => project(point, lineAt(lines, line)).gapMetres > ON_BOTH_METRES);
  if (isClear(spot)) return spot;
  const [west, south, east, north] = boxAround(spot, STEP_METRES);
  const steps = [south, north].flatMap((lat) => [west, east].map((lon) => snap({ lat, lon, carriageway })));
  return steps.find(isClear) ?? spot;
}
