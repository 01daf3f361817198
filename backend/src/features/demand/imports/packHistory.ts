import { isPlaced, type ImportReport, type NamedPlace } from '@ambufleet/core/api/historyImports';
import type { Point } from '@ambufleet/core/geo';
import { SECOND, toIso } from '@ambufleet/core/time';
import { quoted } from '../../../csv/unreadable';
import { cellAt, DISTRICT_RESOLUTION } from '../cells';
import { markOf, ROW_WIDTH, TAGS, toBlocks, typeCode, type Block } from '../history/importedRows';
import { Numbering, placeKey } from '../history/places';
import { Refusals, type Reading } from './readHistory';

const SAMPLE_ROWS = 5;
const MOST_NAMES_LISTED = 1000;
/** Above MAX_IMPORT_ROWS, and small enough that seconds times this is still an exact number. */
const ROW_SLOTS = 2 ** 20;

export interface PackedHistory extends Omit<
  ImportReport,
  'id' | 'imported' | 'duplicates' | 'replaces' | 'sample'
> {
  rows: number;
  blocks: Block[];
  /** With each row's position, which is named but never sent. */
  sample: (Omit<ImportReport['sample'][number], 'area'> & Point)[];
}

export type Placing = Omit<NamedPlace, 'rows'>;

function whyLeftOut({ name, state, matches }: Placing): string {
  if (state === 'not_a_place') return `${quoted(name)} does not say which place. Name it, or pin it.`;
  if (state === 'unknown') return `No locality or PIN code like ${quoted(name)} was found near your city.`;
  return `${quoted(name)} may be ${matches.map(({ address }) => quoted(address)).join(' or ')}. Pin it to be sure.`;
}

function listNames(placings: readonly Placing[], rows: Reading['rows']): NamedPlace[] {
  const names = placings.map((placing) => ({ ...placing, rows: 0 }));
  for (const { where } of rows) if (typeof where === 'number') names[where]!.rows += 1;
  return names
    .sort((one, other) => Number(isPlaced(one)) - Number(isPlaced(other)) || other.rows - one.rows)
    .slice(0, MOST_NAMES_LISTED);
}

/** The same for the same spot to about 10 m, and of no use for finding that spot without the server's secret. */
function tagOf({ lat, lon }: Point, salt: number): number {
  const stir = (value: number): number => Math.imul(value ^ (value >>> 15), 0x2c1b3c6d);
  return (stir(stir(stir(Math.round(lat * 1e4) ^ salt) ^ Math.round(lon * 1e4)) ^ salt) >>> 8) % TAGS;
}

/** Turns positions into cells, and drops everything finer. `placings` has one for each of the place names. */
export function packHistory(
  { rows, placeNames: _names, refusals, ...reading }: Reading,
  placings: readonly Placing[],
  salt: number,
  onProgress: (share: number) => void,
): PackedHistory {
  const places = new Numbering();
  const placeOf = (point: Point): number =>
    places.add(placeKey(cellAt(point), cellAt(point, DISTRICT_RESOLUTION)));
  const found = placings.map((placing) => (isPlaced(placing) ? placing.matches[0] : undefined));
  const reasons = placings.map(whyLeftOut);
  const namedPlaces = found.map((point) => point && placeOf(point));
  const unplaced = new Refusals();
  const sample: PackedHistory['sample'] = [];
  const unsorted = new Uint32Array(rows.length * 2);
  const order = new Float64Array(rows.length);
  let count = 0;

  for (const { row, at, where, vehicleType } of rows) {
    if (row % 4096 === 0) onProgress(count / rows.length);
    const point = typeof where === 'number' ? found[where] : where;
    if (!point) {
      unplaced.add(row, reasons[Number(where)]!);
      continue;
    }
    if (count < SAMPLE_ROWS) sample.push({ row, at: toIso(at), vehicleType, lat: point.lat, lon: point.lon });
    unsorted[count * 2] = typeof where === 'number' ? namedPlaces[where]! : placeOf(point);
    unsorted[count * 2 + 1] = markOf(tagOf(point, salt), typeCode(vehicleType));
    order[count] = Math.floor(at / SECOND) * ROW_SLOTS + count++;
  }

  const packed = new Uint32Array(count * ROW_WIDTH);
  order
    .subarray(0, count)
    .sort()
    .forEach((key, position) => {
      const index = key % ROW_SLOTS;
      packed[position * ROW_WIDTH] = (key - index) / ROW_SLOTS;
      packed[position * ROW_WIDTH + 1] = unsorted[index * 2]!;
      packed[position * ROW_WIDTH + 2] = unsorted[index * 2 + 1]!;
    });
  const timeOf = (seconds?: number): string | null => (seconds ? toIso(seconds * SECOND) : null);
  return {
    ...reading,
    ...refusals.joinedWith(unplaced),
    rows: count,
    blocks: toBlocks(packed, places.texts),
    sample,
    places: listNames(placings, rows),
    placeCount: placings.length,
    from: timeOf(packed[0]),
    to: timeOf(packed.at(-ROW_WIDTH)),
  };
}
