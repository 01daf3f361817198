import { describeStop } from '../../../text/road';
import {
  blankStop,
  boardingStop,
  isSame,
  positionsOf,
  stopLabel,
  stopsInUse,
  type FormStop,
} from '../values';
import { weigh, type Comparison } from './threeWay';

function contentOf({ text, place, directions }: FormStop): unknown {
  return [text.trim(), place?.lat, place?.lon, place?.carriageway, directions.trim()];
}

function describe({ text, place, directions }: FormStop): string {
  return describeStop(text, place?.carriageway, directions);
}

/**
 * Which of the `base` stops each of `stops` began as, or -1 for one that was added. The server gives stops no
 * identity, so they pair by position, then the drops, then the remaining pickups in order.
 */
function originsOf(base: FormStop[], stops: FormStop[]): number[] {
  const origins = stops.map(() => -1);
  const pair = (fits: (at: number, origin: number) => boolean) =>
    stops.forEach((_, at) => {
      if (origins[at] === -1)
        origins[at] = base.findIndex((_, origin) => !origins.includes(origin) && fits(at, origin));
    });
  const inPlace = (at: number, origin: number) =>
    isSame(positionsOf([stops[at]!]), positionsOf([base[origin]!]));
  pair((at, origin) => at === origin && inPlace(at, origin));
  pair(inPlace);
  pair((at, origin) => at === stops.length - 1 && origin === base.length - 1);
  pair(() => true);
  return origins;
}

/** One side's stops, told as changes to `base`. */
function against(base: FormStop[], all: FormStop[]) {
  const stops = stopsInUse(all);
  const origins = originsOf(base, stops);
  const boarding = boardingStop(stops);
  const versionOf = (origin: number) => stops[origins.indexOf(origin)] ?? base[origin]!;
  return {
    stops,
    origins,
    boarding,
    versionOf,
    removed: base.flatMap((_, origin) => (origins.includes(origin) ? [] : origin)),
    changed: (origin: number) => !isSame(contentOf(versionOf(origin)), contentOf(base[origin]!)),
    order: stops.map((stop, at) => [origins[at] === -1 ? contentOf(stop) : origins[at], stop === boarding]),
  };
}

/** Each stop changes hands by itself. Which stops there are, their order and where the patient boards go together. */
export function compareStops(
  allBase: FormStop[],
  allMine: FormStop[],
  allTheirs: FormStop[],
): Comparison<FormStop[]> {
  const base = stopsInUse(allBase);
  const sides = { mine: against(base, allMine), theirs: against(base, allTheirs) };
  const { mine, theirs } = sides;
  const each = base.map((stop, origin) => ({
    label: stopLabel(origin, base.length),
    theirStop: theirs.versionOf(origin),
    ...weigh(contentOf(stop), contentOf(mine.versionOf(origin)), contentOf(theirs.versionOf(origin))),
  }));
  const order = weigh(against(base, base).order, mine.order, theirs.order);
  const orderClashes =
    order.clashes || mine.removed.some(theirs.changed) || theirs.removed.some(mine.changed);
  const route = theirs.stops.map(
    (stop) => describe(stop) + (stop === theirs.boarding && theirs.stops.length > 2 ? ' (boards here)' : ''),
  );

  return {
    lines: [
      ...each.flatMap(({ theyChanged, label, theirStop }) =>
        theyChanged ? `${label}: ${describe(theirStop)}` : [],
      ),
      ...(order.theyChanged ? [`Stops: ${route.join(' → ')}`] : []),
    ],
    clashes: [
      ...each.flatMap(({ clashes, label }) => (clashes ? label : [])),
      ...(orderClashes ? ['Stops'] : []),
    ],
    merge(onClash) {
      const { stops, origins, boarding } = sides[orderClashes ? onClash : order.winner(onClash)];
      return stops.map((stop, at) => {
        const origin = origins[at]!;
        const winner = each[origin]?.winner(onClash);
        const chosen = winner ? sides[winner].versionOf(origin) : stop;
        return { ...chosen, key: blankStop().key, boards: stop === boarding };
      });
    },
  };
}
