import type { List, RowOutcome } from '@ambufleet/core/api/lists';
import { nameKey } from '@ambufleet/core/nameKey';
import { inputLabel } from '@ambufleet/core/plainWords';
import type { TableRow } from '../../csv/table';
import { quoted } from '../../csv/unreadable';
import { BadCell } from './cells';
import { LAYOUTS } from './columns';
import type { Directory } from './directory';
import type { Fields, Write } from './records';

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

/** A whole sentence on why a row is refused. */
export class BadRow extends Error {}

/** A row's filled cells, by field. */
export type Typed = Partial<Record<string, string>>;

export interface SheetRow extends Pick<TableRow<string>, 'number' | 'fault'> {
  values: Typed;
}

/** What one row asks for. */
export interface Step extends Pick<RowOutcome, 'outcome' | 'detail'> {
  write?: { endpoint: Write; id: string; body: Fields };
  /** Lets later rows know of it, once the write has been accepted. */
  settle?(): void;
}

export function filledCells(values: Typed): Typed {
  const filled = Object.entries(values).filter(([, text = '']) => !/^([-–—]*|n\/?a)$/i.test(text));
  // A spreadsheet marks text with a quote.
  return Object.fromEntries(
    filled.map(([field, text = '']) => [
      field,
      text
        .replace(/^'/, '')
        .replace(/^="(.*)"$/, '$1')
        .replaceAll('\u00a0', ' '),
    ]),
  );
}

export function isTotal(label?: string): boolean {
  return /^((grand|sub)?totals?\d*|कुल(योग)?|योग)$/.test(nameKey(label));
}

/** A sheet's total, a rule, or a numbered line that nobody has filled in. */
export function isFiller(typed: Typed): boolean {
  const first = Object.values(typed).find(nameKey);
  return !first || isTotal(first);
}

export function labelOf(list: List, field: string): string {
  return LAYOUTS[list].fields[field]?.label ?? inputLabel(field);
}

/** Names the column and the cell in whatever `read` refuses. */
export async function inCell<Value>(
  label: string,
  typed: string,
  read: () => Value,
): Promise<Awaited<Value>> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof BadCell ? new BadRow(`${label} ${quoted(typed)} ${error.message}.`) : error;
  }
}

export async function readFields(
  list: List,
  typed: Typed,
  directory: Directory,
  held?: Fields,
): Promise<Fields> {
  const fields: Fields = {};
  for (const [field, { label, read }] of Object.entries(LAYOUTS[list].fields)) {
    const text = typed[field];
    if (text && FORMULA_ERROR.test(text)) throw new BadRow(`${label} ${quoted(text)} is a formula’s error.`);
    const value = text && (await inCell(label, text, () => read(text, directory, held?.[field])));
    if (text && value !== undefined) fields[field] = value;
  }
  return fields;
}

/** Checks and tidies the fields by the rules of the form that would otherwise send them. */
export function asBody(list: List, { body }: Write, fields: Fields, typed: Typed): Fields {
  const { data, error } = body.safeParse(fields);
  if (data) return data;
  const { path, message } = error!.issues[0]!;
  const field = String(path[0]);
  const text = typed[field];
  throw new BadRow(`${labelOf(list, field)} ${text ? `${quoted(text)} ${message}` : 'is required'}.`);
}
