import Papa from 'papaparse';

/** The file as a whole cannot be read. The message says why and what to do. */
export class UnreadableTable extends Error {}

export interface TableLayout<Field extends string> {
  /** For each field, the headings that name it, best first. They are tried on lower-case letters and digits only. */
  headings: Record<Field, readonly RegExp[]>;
  /** Whether a line that names these fields is the header. */
  isHeader(fields: ReadonlySet<Field>): boolean;
  /** Ends the sentence "It needs a line that names …". */
  needs: string;
}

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
  /** Visits the rows under the header, except blank ones and repeats of the header. */
  forEachRow(visit: (row: TableRow<Field>) => void): void;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
const HEADER_SEARCH_CHARACTERS = 200_000;
const CHUNK_CHARACTERS = 4_000_000;

function headingKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function matchColumns<Field extends string>(cells: string[], layout: TableLayout<Field>): Map<Field, number> {
  const keys = cells.map((cell) => (cell.length > 80 ? '' : headingKey(cell)));
  const columns = new Map<Field, number>();
  for (const [field, patterns] of Object.entries(layout.headings) as [Field, readonly RegExp[]][]) {
    const column = patterns
      .map((pattern) => keys.findIndex((key) => pattern.test(key)))
      .find((at) => at >= 0);
    if (column === undefined) continue;
    columns.set(field, column);
    keys[column] = '';
  }
  return columns;
}

function findHeader<Field extends string>(text: string, layout: TableLayout<Field>) {
  const top = text.slice(0, HEADER_SEARCH_CHARACTERS);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS });
    for (const [index, cells] of data.entries()) {
      const columns = matchColumns(cells, layout);
      if (layout.isHeader(new Set(columns.keys()))) return { delimiter, number: index + 1, cells, columns };
    }
  }
  throw new UnreadableTable(
    `No header was found. The file needs a line that names ${layout.needs}. From a spreadsheet, save it as “CSV UTF-8”.`,
  );
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Papa Parse leaves the quotes on a field that has a space before them. */
function tidy(cell: string): string {
  const trimmed = cell.trim();
  return trimmed.startsWith('"') && trimmed.endsWith('"') ? trimmed.slice(1, -1).trim() : trimmed;
}

/** Opens a UTF-8 table as people save them: any usual separator and line end, and titles above the header. */
export function openTable<Field extends string>(bytes: Uint8Array, layout: TableLayout<Field>): Table<Field> {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (isBlank(text)) throw new UnreadableTable('The file is empty.');
  if (text.includes('\0'))
    throw new UnreadableTable('This is not UTF-8 text. From a spreadsheet, save it as “CSV UTF-8”.');
  const header = findHeader(text, layout);
  const fields = Object.keys(layout.headings) as Field[];
  const columns = fields.map((field) => header.columns.get(field) ?? -1);
  const width = header.cells.length;

  function toRow(cells: string[], number: number, progress: number): TableRow<Field> {
    const values = {} as Record<Field, string>;
    fields.forEach((field, index) => {
      const column = columns[index] ?? -1;
      values[field] = column < 0 ? '' : tidy(cells[column] ?? '');
    });
    const overflows = cells.length > width && !cells.slice(width).every(isBlank);
    const fault = overflows
      ? `It has ${cells.length} values under ${width} headings. Put quotes around a value that contains the separator.`
      : null;
    return { number, values, fault, progress };
  }

  return {
    headings: Object.fromEntries(
      [...header.columns].map(([field, column]) => [field, tidy(header.cells[column] ?? '')]),
    ) as Table<Field>['headings'],
    forEachRow(visit) {
      let number = 0;
      Papa.parse<string[]>(text, {
        delimiter: header.delimiter,
        newline: '\n',
        chunkSize: CHUNK_CHARACTERS,
        step({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>) {
          number += 1;
          // An open quote swallows the rows after it, which would otherwise vanish unreported.
          if (errors.length > 0 && cells.some((cell) => cell.trimEnd().includes('\n'))) {
            throw new UnreadableTable(
              `Row ${number} opens a quote (") that is not closed. Close or remove it.`,
            );
          }
          if (number <= header.number || cells.every(isBlank)) return;
          if (cells.every((cell, index) => cell === header.cells[index])) return;
          visit(toRow(cells, number, meta.cursor / text.length));
        },
      } as Papa.ParseConfig<string[]>);
    },
  };
}
