import { NO_COLUMN, type TableChoices, type TableOutline } from '@ambufleet/core/api/tables';
import { claimColumns, LEFT_OUT, letterOf, type Claims, type FieldRule, type TableLayout } from './layout';
import type { Sheet } from './sheet';
import { quoted, UnreadableTable } from './unreadable';

export interface Header {
  sheet: Sheet;
  /** The names of all the workbook's sheets. */
  sheets: string[];
  number: number;
  cells: string[];
}

const MOST_COLUMNS = 500;
const eitherOf = new Intl.ListFormat('en-IN', { type: 'disjunction' });

/** The line that names the most fields; failing that, the fullest line of words, for the sender to explain. */
export function findHeader<Field extends string>(
  all: Sheet[],
  layout: TableLayout<Field>,
  wanted: TableChoices['sheet'],
): Header {
  const sheets = all.flatMap(({ name }) => name ?? []);
  const open = all.filter(
    ({ name }) => !wanted || !name || name.trim().toLowerCase() === wanted.toLowerCase(),
  );
  const lines = open.flatMap((sheet) =>
    sheet.top.flatMap((line, index) => {
      const cells = line.slice(0, MOST_COLUMNS);
      const claims = claimColumns(cells, layout);
      const fits = layout.isHeader(claims);
      const words = cells.filter((cell) => cell.trim() !== '').length;
      const mayBeHeader = fits || (words > 1 && !cells.some((cell) => /^\s*\d/.test(cell)));
      return mayBeHeader ? { sheet, number: index + 1, cells, fits, merit: fits ? claims.size : words } : [];
    }),
  );
  const fitting = lines.filter(({ fits }) => fits);
  const [best] = (fitting.length > 0 ? fitting : lines).toSorted((one, other) => other.merit - one.merit);
  const rivals = open.length > 0 ? [...new Set(fitting.flatMap(({ sheet }) => sheet.name ?? []))] : sheets;
  if (rivals.length > 1 || open.length === 0) {
    const message = `Choose the sheet to read: ${eitherOf.format(rivals.map(quoted))}.`;
    throw new UnreadableTable(message, { sheets, sheet: null, columns: [], fields: [] });
  }
  if (best) return { ...best, sheets };
  throw new UnreadableTable(
    `No header was found. The file needs a line that names ${layout.needs}.`,
    sheets.length > 1 ? { sheets, sheet: wanted ?? null, columns: [], fields: [] } : undefined,
  );
}

export function chosenColumns<Field extends string>(
  { cells }: Header,
  layout: TableLayout<Field>,
  choices: TableChoices['columns'] = [],
): Map<Field, number> {
  const fields = Object.keys(layout.fields) as Field[];
  return new Map(
    choices.map((choice) => {
      const [name = '', letter = ''] = choice.trim().toLowerCase().split(':');
      const field = fields.find((known) => known.toLowerCase() === name);
      if (!field)
        throw new UnreadableTable(`A column can hold ${eitherOf.format(fields)}, not ${quoted(name)}.`);
      const column = cells.findIndex((_, at) => letterOf(at) === letter.toUpperCase());
      if (column === LEFT_OUT && letter !== NO_COLUMN)
        throw new UnreadableTable(`The file has no column ${letter.toUpperCase()}.`);
      return [field, column];
    }),
  );
}

export function outlineOf<Field extends string>(
  { sheets, sheet, cells }: Header,
  layout: TableLayout<Field>,
  claims: Claims<Field>,
): TableOutline {
  return {
    sheets,
    sheet: sheet.name,
    columns: cells.map((heading, column) => ({
      letter: letterOf(column),
      heading: heading.trim().slice(0, 80),
    })),
    fields: (Object.entries(layout.fields) as [Field, FieldRule][]).map(([field, { label }]) => {
      const letters = claims.get(field)?.columns.map((column) => letterOf(column) || NO_COLUMN) ?? [];
      const undecided = letters.length > 1 ? letters : [];
      return { field, label, letter: letters.length === 1 ? letters[0]! : null, undecided };
    }),
  };
}

/** What the sender must choose before the file can be read, if anything. */
export function questionsOf({ fields, columns }: TableOutline): string[] {
  const nameOf = (letter: string): string => {
    const column = columns.find((known) => known.letter === letter);
    return column ? `${quoted(column.heading)} (column ${letter})` : 'no column';
  };
  return fields
    .filter(({ undecided }) => undecided.length > 0)
    .map(({ label, undecided }) => `${label} could come from ${eitherOf.format(undecided.map(nameOf))}.`);
}
