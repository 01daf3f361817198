import { LIST_NAMES, LISTS, type ExportedList, type List } from '@ambufleet/core/api/lists';
import type { CsvValue } from '@ambufleet/core/csv';
import { flatten } from '@ambufleet/core/fieldParts';
import writeWorkbook from 'write-excel-file/node';
import { LAYOUTS, type ListColumn } from './columns';
import type { Directory } from './directory';

type Rows = CsvValue[][];

const WIDTHS = { least: 16, most: 60 };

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

export function workbookOf(sheets: [name: string, rows: Rows][]): Promise<Buffer> {
  return writeWorkbook(
    sheets.map(([sheet, [header = [], ...rows]]) => ({
      sheet,
      data: [header.map((value) => ({ value: String(value), fontWeight: 'bold' as const })), ...rows],
      stickyRowsCount: 1,
      columns: header.map((_, column) => {
        const longest = [header, ...rows].reduce(
          (most, row) => Math.max(most, String(row[column] ?? '').length + 2),
          WIDTHS.least,
        );
        return { width: Math.min(longest, WIDTHS.most) };
      }),
    })),
  ).toBuffer();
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
