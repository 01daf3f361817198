import { MAX_IMPORT_ROWS, type ImportReport } from '@ambufleet/core/api/historyImports';
import type { DateOrder, TableChoices } from '@ambufleet/core/api/tables';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { DAY, HOUR, IST_OFFSET } from '@ambufleet/core/time';
import { hasClock, readMoments, type MomentReader } from '../../../csv/moments';
import { openTable, readSheets, type Table } from '../../../csv/table';
import { OversizedTable, quoted } from '../../../csv/unreadable';
import { readVehicleType } from '../../../csv/vehicleTypes';
import { Numbering } from '../history/places';
import { HISTORY_LAYOUT, type Column } from './columns';
import { whereaboutsReader } from './readRow';

const MOST_REFUSALS_LISTED = 1000;
const FEWEST_TO_SHOW_A_CLOCK = 30;

export class TooManyRows extends OversizedTable {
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

export interface Reading extends Pick<ImportReport, 'table' | 'columns' | 'notes' | 'assumedDateOrder'> {
  rows: ReadRow[];
  placeNames: string[];
  refusals: Refusals;
}

export interface ReadOptions extends TableChoices {
  now: number;
  dateOrder?: DateOrder;
  onProgress(share: number): void;
}

function rowsPhrase(count: number): string {
  return count === 1 ? '1 row has' : `${count.toLocaleString('en-IN')} rows have`;
}

function readRows(table: Table<Column>, momentIn: MomentReader, { now, onProgress }: ReadOptions) {
  const rows: ReadRow[] = [];
  const refusals = new Refusals();
  const names = new Numbering();
  const whereaboutsOf = whereaboutsReader();
  const types = new Map<string, VehicleType | null>();
  const seen = { noClock: 0, oddType: 0, oddTypeExample: '' };

  table.forEachRow(({ number: row, values, fault, progress }) => {
    if (rows.length + refusals.count >= MAX_IMPORT_ROWS) throw new TooManyRows();
    if (row % 4096 === 0) onProgress(progress);
    const at = fault ?? momentIn(values);
    if (typeof at === 'string') return refusals.add(row, at);
    const { date, time } = values;
    if (at > now + DAY) return refusals.add(row, `The time ${quoted(date || time)} is in the future.`);
    const where = whereaboutsOf(values);
    if ('fault' in where) return refusals.add(row, where.fault);

    if (!types.has(values.vehicleType)) types.set(values.vehicleType, readVehicleType(values.vehicleType));
    const vehicleType = types.get(values.vehicleType) ?? null;
    if (values.vehicleType && !vehicleType && ++seen.oddType === 1) seen.oddTypeExample = values.vehicleType;
    if (!(date && time) && !hasClock(date || time)) seen.noClock += 1;
    rows.push({ row, at, where: 'point' in where ? where.point : names.add(where.words), vehicleType });
  });
  return { rows, refusals, placeNames: names.texts, seen };
}

function looksTwelveHour(rows: readonly ReadRow[]): boolean {
  const isOnDial = ({ at }: ReadRow): boolean => (at + IST_OFFSET - HOUR) % DAY < 12 * HOUR;
  return rows.length >= FEWEST_TO_SHOW_A_CLOCK && rows.every(isOnDial);
}

/** Dates are day first, unless told otherwise or more of them can only be month first. */
export async function readHistory(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  const table = openTable(await readSheets(bytes), HISTORY_LAYOUT, options);
  const { result, order, isOrderOpen } = readMoments(table, options.dateOrder, (momentIn) =>
    readRows(table, momentIn, options),
  );
  const { seen, ...read } = result;
  return {
    ...read,
    table: table.outline,
    columns: Object.entries(table.headings).map(([column, heading]) => ({
      meaning: HISTORY_LAYOUT.fields[column as Column].label,
      heading,
    })),
    assumedDateOrder: isOrderOpen ? order : null,
    notes: [
      !options.dateOrder &&
        order === 'month_first' &&
        'Dates were read month first, as the file shows them to be.',
      looksTwelveHour(read.rows) &&
        'No time falls between 13:00 and 01:00. If the file uses a 12-hour clock, it needs AM or PM.',
      seen.noClock > 0 &&
        `${rowsPhrase(seen.noClock)} a date but no time of day. They count at midnight, which distorts the daily rhythm.`,
      seen.oddType > 0 &&
        `${rowsPhrase(seen.oddType)} a vehicle type that is not BLS, ALS, PTS or mortuary, such as ${quoted(seen.oddTypeExample)}. They count without a type.`,
    ].filter((note) => typeof note === 'string'),
  };
}
