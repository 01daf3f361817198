import { Readable } from 'node:stream';
import type { SpreadsheetFormat } from '@ambufleet/core/api/tables';
import { csvLines, toCsv } from '@ambufleet/core/csv';
import { forWorkbook } from '../../../csv/workbookText';
import { rowOf, type Cell, type Column } from './columns';
import type { FiledTrip } from './trips';

type Slices = AsyncIterable<FiledTrip[]>;

const LOOKS: Record<Column['kind'], { width: number; style?: { numFmt: string } }> = {
  words: { width: 18 },
  longWords: { width: 40 },
  time: { width: 18, style: { numFmt: 'dd-mmm-yyyy hh:mm' } },
  km: { width: 8 },
  money: { width: 16, style: { numFmt: '#,##0.00' } },
};

function asText(cell: Cell) {
  return cell instanceof Date
    ? cell.toISOString().slice(0, 'YYYY-MM-DD HH:mm'.length).replace('T', ' ')
    : cell;
}

async function* csv(columns: Column[], slices: Slices) {
  yield toCsv([columns.map(({ header }) => header)]);
  for await (const trips of slices) yield csvLines(trips.map((trip) => rowOf(columns, trip).map(asText)));
}

async function* xlsx(columns: Column[], slices: Slices) {
  async function* rows() {
    for await (const trips of slices) yield* trips.map((trip) => rowOf(columns, trip).map(forWorkbook));
  }
  // Loaded only now, so that no start of the server waits for it.
  const { writeXlsxStream } = await import('hucre/xlsx');
  yield* writeXlsxStream(rows(), {
    name: 'Trips',
    columns: columns.map(({ header, kind }) => ({ header, ...LOOKS[kind] })),
    freezePane: { rows: 1, columns: 2 },
  });
}

export function registerFile(format: SpreadsheetFormat, columns: Column[], slices: Slices): Readable {
  return Readable.from({ csv, xlsx }[format](columns, slices), { objectMode: false });
}
