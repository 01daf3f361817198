import { MAX_IMPORT_ROWS, type ImportReport } from '@ambufleet/core/api/historyImports';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { DAY } from '@ambufleet/core/time';
import { openTable, type Table } from '../../../csv/table';
import { dateOrderOf, readTime, type DateOrder } from '../../../csv/times';
import { Numbering } from '../history/places';
import { COLUMN_MEANINGS, HISTORY_LAYOUT, readVehicleType, type Column } from './columns';
import { lacksClock, quoted, timeText, whereaboutsOf } from './readRow';

const MOST_REFUSALS_LISTED = 1000;

export class TooManyRows extends Error {
  constructor() {
    super('The file has more than 1,000,000 rows. Split it, and import the parts one after another.');
  }
}

/** The refused rows: all are counted, the first are listed. */
export class Refusals {
  count = 0;
  readonly listed: ImportReport['rejected'] = [];

  add(row: number, reason: string): void {
    if (++this.count <= MOST_REFUSALS_LISTED) this.listed.push({ row, reason });
  }

  joinedWith(other: Refusals): Pick<ImportReport, 'rejected' | 'rejectedCount'> {
    const listed = [...this.listed, ...other.listed].sort((one, next) => one.row - next.row);
    return { rejected: listed.slice(0, MOST_REFUSALS_LISTED), rejectedCount: this.count + other.count };
  }
}

export interface ReadRow {
  row: number;
  at: number;
  /** A position, or the number of a text in `placeNames`. */
  where: Point | number;
  vehicleType: VehicleType | null;
}

export interface Reading extends Pick<ImportReport, 'columns' | 'notes' | 'assumedDateOrder'> {
  rows: ReadRow[];
  placeNames: string[];
  refusals: Refusals;
}

export interface ReadOptions {
  now: number;
  dateOrder?: DateOrder;
  onProgress(share: number): void;
}

function rowsPhrase(count: number): string {
  return count === 1 ? '1 row has' : `${count.toLocaleString('en-IN')} rows have`;
}

function readRows(table: Table<Column>, order: DateOrder, { now, onProgress }: ReadOptions) {
  const rows: ReadRow[] = [];
  const refusals = new Refusals();
  const names = new Numbering();
  const types = new Map<string, VehicleType | null>();
  const seen = { day_first: 0, month_first: 0, either: 0, noClock: 0, oddType: 0, oddTypeExample: '' };

  table.forEachRow(({ number: row, values, fault, progress }) => {
    if (rows.length + refusals.count >= MAX_IMPORT_ROWS) throw new TooManyRows();
    if (row % 4096 === 0) onProgress(progress);
    if (fault) return refusals.add(row, fault);
    const text = timeText(values);
    const fits = dateOrderOf(text);
    if (fits) seen[fits] += 1;
    const at = readTime(text, order);
    if (at === null) {
      const example = order === 'day_first' ? '31/01/2026 17:40' : '01/31/2026 17:40';
      return refusals.add(
        row,
        text ? `${quoted(text)} is not a date and time, such as ${example}.` : 'It has no time.',
      );
    }
    if (at > now + DAY) return refusals.add(row, `The time ${quoted(text)} is in the future.`);
    const where = whereaboutsOf(values);
    if ('fault' in where) return refusals.add(row, where.fault);

    if (!types.has(values.vehicleType)) types.set(values.vehicleType, readVehicleType(values.vehicleType));
    const vehicleType = types.get(values.vehicleType) ?? null;
    if (values.vehicleType && !vehicleType && ++seen.oddType === 1) seen.oddTypeExample = values.vehicleType;
    if (lacksClock(text)) seen.noClock += 1;
    rows.push({ row, at, where: 'point' in where ? where.point : names.add(where.words), vehicleType });
  });
  return { rows, refusals, placeNames: names.texts, seen };
}

/** Dates are day first, unless told otherwise or more of them can only be month first. */
export function readHistory(bytes: Uint8Array, options: ReadOptions): Reading {
  const table = openTable(bytes, HISTORY_LAYOUT);
  const first = readRows(table, options.dateOrder ?? 'day_first', options);
  const isMonthFirst = !options.dateOrder && first.seen.month_first > first.seen.day_first;
  const { seen, ...read } = isMonthFirst ? readRows(table, 'month_first', options) : first;
  const isAmbiguous = seen.either > 0 && seen.day_first === seen.month_first;
  return {
    ...read,
    columns: Object.entries(table.headings).map(([column, heading]) => ({
      meaning: COLUMN_MEANINGS[column as Column],
      heading,
    })),
    assumedDateOrder: isAmbiguous ? (options.dateOrder ?? 'day_first') : null,
    notes: [
      isMonthFirst && 'Dates were read month first, since some can only be read that way.',
      seen.noClock > 0 &&
        `${rowsPhrase(seen.noClock)} a date but no time of day. They count at midnight, which distorts the daily rhythm.`,
      seen.oddType > 0 &&
        `${rowsPhrase(seen.oddType)} a vehicle type that is not BLS, ALS, PTS or mortuary, such as ${quoted(seen.oddTypeExample)}. They count without a type.`,
    ].filter((note) => typeof note === 'string'),
  };
}
