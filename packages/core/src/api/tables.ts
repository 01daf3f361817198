import { z } from 'zod';
import { choice, listOf, text } from './fields';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** In place of a column's letter: the file has nothing for this field. */
export const NO_COLUMN = 'none';

/** What the sender of a spreadsheet may settle for its reader. */
export const tableChoices = {
  sheet: text(100).optional(),
  /** Such as `date:B,time:none`. */
  columns: listOf(
    z.string().regex(/^\s*\w+:([a-z]{1,3}|none)\s*$/i, 'must be like date:B,locality:F or time:none'),
  ).optional(),
};
export type TableChoices = z.output<z.ZodObject<typeof tableChoices>>;

/** How a spreadsheet was read. A refusal that a choice would settle has it too, as `table`. */
export const tableOutline = z.object({
  /** Empty for a text file. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(z.object({ letter: z.string(), heading: z.string() })),
  fields: z.array(
    z.object({
      field: z.string(),
      label: z.string(),
      letter: z.string().nullable(),
      /** The letters between which the sender has yet to choose. */
      undecided: z.array(z.string()),
    }),
  ),
});
export type TableOutline = z.output<typeof tableOutline>;

export const SPREADSHEET_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};
export type SpreadsheetFormat = keyof typeof SPREADSHEET_TYPES;
export const spreadsheetFormat = choice(['xlsx', 'csv']).default('xlsx');

/** The answer of a call that gives a file in place of JSON. */
export const spreadsheetFile = z.unknown().describe('An .xlsx or CSV file');
