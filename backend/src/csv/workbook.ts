import { HOUR, SECOND } from '@ambufleet/core/time';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { TOP_LINES, type Sheet } from './sheet';
import { OversizedTable, UnreadableTable, WORKBOOK_TOO_LARGE } from './unreadable';

/** About 500,000 rows of ten columns. A workbook is unpacked whole, in memory. */
const MOST_UNPACKED_BYTES = 250e6;
/** A time with no date counts from a workbook's first day, which is one of these. */
const FIRST_DAYS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];
const LONGEST_TIME = 48 * HOUR;

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

/** A workbook's dates have no zone. The library gives the time on the wall as if it were UTC. */
function wallTime(date: Date): string {
  const time = Math.round(date.getTime() / SECOND) * SECOND;
  const [day, clock] = new Date(time).toJSON()?.split(/[T.]/) ?? [];
  if (!day || !clock) return '########';
  const firstDay = FIRST_DAYS.find((start) => time >= start && time < start + LONGEST_TIME);
  if (firstDay !== undefined) return Math.floor((time - firstDay) / HOUR) + clock.slice(2);
  return clock === '00:00:00' ? day : `${day} ${clock}`;
}

function textsOf(row: readonly unknown[]): string[] {
  return row.map((cell) => (cell instanceof Date ? wallTime(cell) : String(cell ?? '')));
}

async function unpack(bytes: Uint8Array<ArrayBuffer>) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size > MOST_UNPACKED_BYTES ? null : readWorkbook(bytes.buffer);
}

export async function worksheets(bytes: Uint8Array): Promise<Sheet[]> {
  const sheets = await unpack(new Uint8Array(bytes)).catch(() => {
    throw new UnreadableTable('This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx.');
  });
  if (!sheets) throw new OversizedTable(WORKBOOK_TOO_LARGE);
  const filled = sheets.filter(({ data }) => data.length > 0);
  if (filled.length === 0) throw new UnreadableTable('The file is empty.');
  return filled.map(({ sheet, data }) => ({
    name: sheet,
    top: data.slice(0, TOP_LINES).map(textsOf),
    forEachLine: (visit) => data.forEach((row, index) => visit(textsOf(row), index + 1, index / data.length)),
  }));
}
