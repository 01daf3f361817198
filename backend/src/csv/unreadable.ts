import type { TableOutline } from '@ambufleet/core/api/tables';

/** The file as a whole cannot be read. The message says why and what to do. */
export class UnreadableTable extends Error {
  /** `outline` is given when choosing a sheet or columns may settle it. */
  constructor(
    message: string,
    readonly outline?: TableOutline,
  ) {
    super(message);
  }
}

export class OversizedTable extends UnreadableTable {}

/** An UnreadableTable as it crosses between threads, where an error would lose its class. */
export interface TableFault {
  refusal: string;
  tooLarge: boolean;
  table?: TableOutline;
}

export function asTableFault(error: unknown): TableFault {
  if (!(error instanceof UnreadableTable)) throw error;
  return { refusal: error.message, tooLarge: error instanceof OversizedTable, table: error.outline };
}

export const WORKBOOK_TOO_LARGE =
  'The workbook is too large to open. If Ctrl+End finds a stray cell far from your rows, delete it. Otherwise save the sheet as “CSV UTF-8”, or split it.';

/** A value for a message: short, and on one line. */
export function quoted(value: string): string {
  return `“${value.slice(0, 40).replace(/[\p{Cc}\p{Cs}]/gu, ' ')}${value.length > 40 ? '…' : ''}”`;
}
