import type { TableChoices, TableOutline } from '@ambufleet/core/api/tables';
import { chosenColumns, findHeader, outlineOf, questionsOf, type Header } from './header';
import { claimColumns, headingKey, LEFT_OUT, type Claims, type Evidence, type TableLayout } from './layout';
import { withWesternDigits } from './numbers';
import type { Sheet } from './sheet';
import { textSheets } from './textSheets';
import { UnreadableTable } from './unreadable';
import { isWorkbook, worksheets } from './workbook';

export interface TableRow<Field extends string> {
  /** As a spreadsheet numbers it: the file's first line is 1. */
  number: number;
  /** Trimmed. Empty where the column or the value is missing. */
  values: Record<Field, string>;
  /** Set when the row's shape is broken, so that its values cannot be trusted. */
  fault: string | null;
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

export interface Table<Field extends string> {
  /** The file's own heading for each field that it has. */
  headings: Partial<Record<Field, string>>;
  outline: TableOutline;
  /** Visits the rows under the header, except blank ones and repeats of the header. */
  forEachRow(visit: (row: TableRow<Field>) => void): void;
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Papa Parse leaves the quotes on a field that has a space before them. */
export function tidy(cell = ''): string {
  const trimmed = withWesternDigits(cell.trim());
  return trimmed.startsWith('"') && trimmed.endsWith('"') ? trimmed.slice(1, -1).trim() : trimmed;
}

function linesUnder(header: Header): Sheet['forEachLine'] {
  return (visit) =>
    header.sheet.forEachLine((cells, number, progress) => {
      if (number <= header.number || cells.every(isBlank)) return;
      if (!cells.every((cell, index) => cell === header.cells[index])) visit(cells, number, progress);
    });
}

/** Leaves a field with several columns only where the choice would change what is read. */
function narrowDown<Field extends string>(claims: Claims<Field>, header: Header, layout: TableLayout<Field>) {
  const someRow: Evidence['someRow'] = (test) => {
    let isFound = false;
    linesUnder(header)((cells) => (isFound ||= test(cells.map(tidy))));
    return isFound;
  };
  for (const [field, { columns }] of claims) {
    const { agree = Object.is } = layout.fields[field];
    const differ = (cells: readonly string[]): boolean =>
      columns.some((column) => !agree(cells[columns[0]!] ?? '', cells[column] ?? ''));
    if (columns.length > 1 && !someRow(differ)) columns.length = 1;
  }
  layout.reconcile?.(claims, { keys: header.cells.map(headingKey), someRow });
}

/** An .xlsx workbook's sheets, or a text's. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  return isWorkbook(bytes) ? worksheets(bytes) : textSheets(bytes);
}

/** Finds a table as people save them, under any titles. It never picks between two columns that could serve. */
export function openTable<Field extends string>(
  sheets: Sheet[],
  layout: TableLayout<Field>,
  choices: TableChoices = {},
): Table<Field> {
  const header = findHeader(sheets, layout, choices.sheet);
  const claims = claimColumns(header.cells, layout, chosenColumns(header, layout, choices.columns));
  if (!layout.isHeader(claims))
    throw new UnreadableTable(`The columns must include ${layout.needs}.`, outlineOf(header, layout, claims));
  narrowDown(claims, header, layout);
  const outline = outlineOf(header, layout, claims);
  const questions = questionsOf(outline);
  if (questions.length > 0) throw new UnreadableTable(`${questions.join(' ')} Choose which.`, outline);

  const fields = Object.keys(layout.fields) as Field[];
  const columns = fields.map((field) => claims.get(field)?.columns[0] ?? LEFT_OUT);
  const width = header.cells.length;
  return {
    outline,
    headings: Object.fromEntries(
      [...claims].map(([field, claim]) => [field, tidy(header.cells[claim.columns[0]!])]),
    ) as Table<Field>['headings'],
    forEachRow: (visit) =>
      linesUnder(header)((cells, number, progress) => {
        const values = {} as Record<Field, string>;
        fields.forEach((field, index) => {
          values[field] = columns[index] === LEFT_OUT ? '' : tidy(cells[columns[index]!]);
        });
        const overflows = cells.length > width && !cells.slice(width).every(isBlank);
        const fault = overflows
          ? `It has ${cells.length} values under ${width} headings. Put quotes around a value that contains the separator.`
          : null;
        visit({ number, values, fault, progress });
      }),
  };
}
