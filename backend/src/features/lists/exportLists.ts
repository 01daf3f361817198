import { LIST_NAMES, LISTS, type ExportedList, type List } from '@ambufleet/core/api/lists';
import type { CsvValue } from '@ambufleet/core/csv';
import { flatten } from '@ambufleet/core/fieldParts';
import type { Cell } from 'hucre';
import { forWorkbook } from '../../csv/workbookText';
import { LAYOUTS, type ListColumn } from './columns';
import type { Directory } from './directory';

type Rows = CsvValue[][];

const WIDTHS = { least: 16, most: 60 };
const HEADER_FONT = { name: 'Calibri', size: 11, bold: true };

function columnsOf(list: List): [string, ListColumn][] {
  return Object.entries(LAYOUTS[list].fields).filter(([, { example }]) => example);
}

function headerOf(list: List): string[] {
  return columnsOf(list).map(([, { label }]) => label);
}

/** With its header. Importing them again changes nothing. */
export function rowsOf(list: ExportedList, directory: Directory): Rows {
  const rows = directory.all(list).map((record) =>
    columnsOf(list).map(([field, { write }]) => {
      const value =
        flatten(
          field === 'position'
            ? [record.lat, record.lon].map((degrees) => Number(degrees).toFixed(6))
            : record[field],
        ) ?? null;
      return value === null ? null : write ? write(value, directory) : (value as CsvValue);
    }),
  );
  return [headerOf(list), ...rows.sort((one, other) => one.join().localeCompare(other.join()))];
}

/** The bold header, and text such as "#N/A", which hucre writes as a formula's error unless it is rich text. */
function specialCells(rows: Rows): Map<string, Partial<Cell>> {
  const cells = new Map<string, Partial<Cell>>();
  for (const [row, values] of rows.entries())
    for (const [column, text] of values.entries()) {
      if (row === 0) cells.set(`0,${column}`, { style: { font: HEADER_FONT } });
      else if (typeof text === 'string' && text.startsWith('#'))
        cells.set(`${row},${column}`, { richText: [{ text: forWorkbook(text) }] });
    }
  return cells;
}

export async function workbookOf(sheets: [name: string, rows: Rows][]): Promise<Buffer> {
  // Loaded only now, so that no start of the server waits for it.
  const { writeXlsx } = await import('hucre/xlsx');
  const bytes = await writeXlsx({
    sheets: sheets.map(([name, [header = [], ...rows]]) => ({
      name,
      rows: [header, ...rows].map((row) => row.map((value) => forWorkbook(value ?? null))),
      cells: specialCells([header, ...rows]),
      freezePane: { rows: 1 },
      columns: header.map((_, column) => {
        const longest = [header, ...rows].reduce(
          (most, row) => Math.max(most, String(row[column] ?? '').length + 2),
          WIDTHS.least,
        );
        return { width: Math.min(longest, WIDTHS.most) };
      }),
    })),
  });
  return Buffer.from(bytes);
}

/** The examples have a sheet of their own, so that none is imported by mistake. */
export function template(): Promise<Buffer> {
  const help = LISTS.flatMap((list) =>
    columnsOf(list).map(([, { label, example }]) => [`${LIST_NAMES[list]}: ${label}`, example]),
  );
  return workbookOf([
    ...LISTS.map((list): [string, Rows] => [LIST_NAMES[list], [headerOf(list)]]),
    ['Help', [['Column', 'What to write'], ...help]],
  ]);
}
