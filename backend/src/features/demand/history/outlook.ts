import { forecast, type Past } from '../model/forecast';
import { hoursIn, type TimeOfWeek } from '../model/week';
import type { History, Selection } from './history';
import { TYPE_CODES } from './importedRows';

/** The mix of vehicle types is taken from this many of the latest pickups. */
const LATEST_FOR_MIX = 20_000;
/** A cell's own mix counts as much as the whole area's once it has this many pickups. */
const PICKUPS_FOR_OWN_MIX = 20;

export interface OutlookRequest extends Omit<Selection, 'hospitalId'>, TimeOfWeek {
  resolution: number;
  /** Only pickups before this are used; `from` unless given. */
  knownUntil?: number;
}

export interface Outlook {
  /** Most pickups first. */
  cells: string[];
  expected: Float64Array;
  /** For each cell in turn, the share of its pickups that want each type, by type code. */
  mix: Float32Array;
  pickups: number;
}

function pastOf(history: History, request: OutlookRequest): Past & { types: Uint8Array } {
  const { cells: numbering, cellOf } = history.places.forecastGrid(request.resolution);
  const selection = { ...request, from: -Infinity, to: request.knownUntil ?? request.from };
  const booked: [at: number, place: number, type: number][] = [];
  let count = 0;
  history.forEach(selection, (at, _slot, place, type, booking) => {
    count += 1;
    if (booking) booked.push([at, place, type]);
  });
  booked.sort(([one], [other]) => other - one);

  const [times, cells, types] = [new Float64Array(count), new Int32Array(count), new Uint8Array(count)];
  let row = 0;
  const put = (at: number, place: number, type: number): void => {
    times[row] = at;
    cells[row] = cellOf[place]!;
    types[row++] = type;
  };
  const putBookedBefore = (at: number): void => {
    while (booked.length > 0 && booked.at(-1)![0] < at) put(...booked.pop()!);
  };
  history.forEach(selection, (at, _slot, place, type, booking) => {
    if (booking) return;
    putBookedBefore(at);
    put(at, place, type);
  });
  putBookedBefore(Infinity);
  return { times, cells, types, cellIds: numbering.texts };
}

function mixOf(
  { cells, types, cellIds }: Past & { types: Uint8Array },
  wanted: readonly string[],
): Float32Array {
  const positions = new Map(wanted.map((id, position) => [id, position]));
  const first = Math.max(0, types.length - LATEST_FOR_MIX);
  const overall = new Float32Array(TYPE_CODES);
  const own = new Float32Array(wanted.length * TYPE_CODES);
  const totals = new Float32Array(wanted.length);
  for (let row = first; row < types.length; row++) {
    overall[types[row]!]! += 1 / (types.length - first);
    const position = positions.get(cellIds[cells[row]!]!);
    if (position === undefined) continue;
    own[position * TYPE_CODES + types[row]!]! += 1;
    totals[position]! += 1;
  }
  return own.map(
    (count, at) =>
      (count + PICKUPS_FOR_OWN_MIX * overall[at % TYPE_CODES]!) /
      (totals[Math.floor(at / TYPE_CODES)]! + PICKUPS_FOR_OWN_MIX),
  );
}

export function outlookOf(history: History, request: OutlookRequest): Outlook {
  const past = pastOf(history, request);
  const ranked = [...forecast(past, hoursIn(request.from, request.to, request))].sort(
    ([oneId, one], [otherId, other]) => other - one || (oneId < otherId ? -1 : 1),
  );
  const cells = ranked.map(([id]) => id);
  const expected = Float64Array.from(ranked, ([, pickups]) => pickups);
  return { cells, expected, mix: mixOf(past, cells), pickups: past.times.length };
}
