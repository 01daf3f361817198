export interface FieldRule {
  label: string;
  /** The headings that name it, best first. They are tried on lower-case letters and digits only. */
  headings: readonly RegExp[];
  /** Whether two cells of a row say the same, so that either column would do. Equal text, unless given. */
  agree?(one: string, other: string): boolean;
}

/** Among a field's columns: it may as well be left out. */
export const LEFT_OUT = -1;

/** The columns whose headings fit a field best. With more than one, the sender is asked. */
export interface Claim {
  /** Which of the field's headings they match. A sender's own choice is below 0. */
  rank: number;
  columns: number[];
}

export type Claims<Field extends string> = Map<Field, Claim>;

export interface Evidence {
  /** Each column's heading, as the patterns see it. */
  keys: readonly string[];
  someRow(test: (cells: readonly string[]) => boolean): boolean;
}

export interface TableLayout<Field extends string> {
  fields: Record<Field, FieldRule>;
  /** Whether a line that names these fields is the header. */
  isHeader(fields: Pick<ReadonlySet<Field>, 'has'>): boolean;
  /** Ends the sentence "It needs a line that names …". */
  needs: string;
  /** Drops or doubts the claims that do not go together. */
  reconcile?(claims: Claims<Field>, evidence: Evidence): void;
}

const LONGEST_HEADING = 80;

export function headingKey(heading: string): string {
  if (heading.length > LONGEST_HEADING) return '';
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]|\u093C/gu, '')
    .replaceAll('\u0901', '\u0902');
}

/** Each field, in the layout's order, takes its columns from those that are left. */
export function claimColumns<Field extends string>(
  cells: readonly string[],
  layout: TableLayout<Field>,
  chosen: ReadonlyMap<Field, number> = new Map(),
): Claims<Field> {
  const free = new Map(cells.map((cell, column) => [column, headingKey(cell)]));
  for (const column of chosen.values()) free.delete(column);
  const claims: Claims<Field> = new Map();
  for (const [field, { headings }] of Object.entries(layout.fields) as [Field, FieldRule][]) {
    const choice = chosen.get(field);
    const claim =
      choice === undefined
        ? headings
            .map((pattern, rank) => ({
              rank,
              columns: [...free].filter(([, key]) => pattern.test(key)).map(([column]) => column),
            }))
            .find(({ columns }) => columns.length > 0)
        : { rank: -1, columns: [choice] };
    if (!claim || choice === LEFT_OUT) continue;
    claims.set(field, claim);
    for (const column of claim.columns) free.delete(column);
  }
  return claims;
}

/** A spreadsheet's name for a column: 0 is A, and 26 is AA. */
export function letterOf(column: number): string {
  return column < 0 ? '' : letterOf(Math.floor(column / 26) - 1) + String.fromCharCode(65 + (column % 26));
}
