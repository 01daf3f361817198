import {
  LIST_TOO_LARGE,
  LISTS,
  MAX_LIST_ROWS,
  type List,
  type ListChoices,
  type SheetReport,
} from '@ambufleet/core/api/lists';
import type { TableOutline } from '@ambufleet/core/api/tables';
import { claimColumns } from '../../csv/layout';
import type { Sheet } from '../../csv/sheet';
import { openTable, readSheets } from '../../csv/table';
import { OversizedTable, quoted, UnreadableTable } from '../../csv/unreadable';
import { LAYOUTS } from './columns';
import { findGrid, readGrid } from './grid/readGrid';
import type { SheetRow } from './rowFields';

export interface ListFile extends ListChoices {
  bytes: Uint8Array;
  /** For dates that lack their year. */
  now: number;
}

export interface ReadSheet extends Omit<SheetReport, 'rows'> {
  rows: SheetRow[];
}

const MOST_SHEETS = 50;

/** Of the lists that a sheet's name suggests, or else of all, those whose headings it has most of. `readings` are a text's, one a separator. */
function listsThatFit(readings: Sheet[], isGrid: boolean): List[] {
  const isNamed = (list: List): boolean => LAYOUTS[list].sheetNames.test(readings[0]?.name ?? '');
  const fits = LISTS.map((list) => {
    const claims = readings.flatMap(({ top }) => top.map((cells) => claimColumns(cells, LAYOUTS[list])));
    return { list, size: Math.max(0, ...claims.filter(LAYOUTS[list].isHeader).map(({ size }) => size)) };
  }).filter(({ list, size }) => size > 0 || isNamed(list));
  const isAnotherList = !isNamed('roster') && fits.some(({ list, size }) => isNamed(list) && size > 1);
  if (isGrid && !isAnotherList) return ['roster'];
  const rivals = fits.some(({ list }) => isNamed(list)) ? fits.filter(({ list }) => isNamed(list)) : fits;
  const most = Math.max(...rivals.map(({ size }) => size));
  return rivals.filter(({ size }) => size === most).map(({ list }) => list);
}

/** Under a merged cell, a hospital's rates would read as everyone's. Sheets grouped so have the hospital first. */
function doubtMergedHospitals({ fields }: TableOutline, rows: ReadSheet['rows']): void {
  const letterOf = (name: string): string => fields.find(({ field }) => field === name)?.letter ?? '';
  if (letterOf('hospitalId') > letterOf('vehicleType')) return;
  let above = '';
  for (const row of rows) {
    if (row.values.hospitalId) above = row.values.hospitalId;
    else if (above)
      row.fault ??= `Hospital is empty under ${quoted(above)}. Write its name in each row, or “Everyone”.`;
  }
}

function readSheet(
  readings: Sheet[],
  number: number,
  choices: Omit<ListFile, 'bytes'>,
  isAlone: boolean,
): ReadSheet {
  const own = (all: string[] = [], mark: string): string[] =>
    all
      .filter((choice) => choice.startsWith(number + mark))
      .map((choice) => choice.slice(`${number}${mark}`.length));
  const [chosen] = own(choices.sheets, ':');
  const grid = findGrid(readings);
  const [list, ...rivals] = chosen
    ? LISTS.filter((known) => known === chosen)
    : listsThatFit(readings, !!grid);
  const unread = { name: readings[0]!.name, list: null, table: null, fault: null, rows: [] };
  if (rivals.length > 0 || (!list && isAlone))
    return {
      ...unread,
      fault:
        'The headings do not show which list this is. Choose one. The rows need a line of headings above them.',
    };
  if (!list) return unread;
  try {
    const columns = own(choices.columns, '.');
    if (grid && list === 'roster') {
      const { outline, rows } = readGrid(grid, { columns }, choices.now);
      return { ...unread, list, table: outline, rows };
    }
    const table = openTable(readings, LAYOUTS[list], { columns });
    const rows: ReadSheet['rows'] = [];
    table.forEachRow((row) => {
      if (rows.push(row) > MAX_LIST_ROWS) throw new OversizedTable(LIST_TOO_LARGE);
    });
    if (list === 'rateCards') doubtMergedHospitals(table.outline, rows);
    return { ...unread, list, table: table.outline, rows };
  } catch (error) {
    if (!(error instanceof UnreadableTable) || error instanceof OversizedTable) throw error;
    return { ...unread, list, table: error.outline ?? null, fault: error.message };
  }
}

export async function readListFile({ bytes, ...choices }: ListFile): Promise<ReadSheet[]> {
  const all = await readSheets(bytes);
  const sheets = all[0]?.name === null ? [all] : all.map((sheet) => [sheet]);
  if (sheets.length > MOST_SHEETS)
    throw new OversizedTable(`A workbook may have ${MOST_SHEETS} sheets. Split it.`);
  const read = sheets.map((readings, index) => readSheet(readings, index + 1, choices, sheets.length === 1));
  if (read.flatMap(({ rows }) => rows).length > MAX_LIST_ROWS) throw new OversizedTable(LIST_TOO_LARGE);
  return read;
}
