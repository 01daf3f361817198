import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';
import { choice, flag, listOf } from './fields';
import { spreadsheetFile, spreadsheetFormat, tableOutline } from './tables';

const EXPORTED_LISTS = ['hospitals', 'savedPlaces', 'vehicles', 'people', 'rateCards'] as const;
export type ExportedList = (typeof EXPORTED_LISTS)[number];

/** In the order of import: a list may name records of those before it. */
export const LISTS = [...EXPORTED_LISTS, 'roster'] as const;
export type List = (typeof LISTS)[number];

export const LIST_NAMES: Record<List, string> = {
  hospitals: 'Hospitals',
  savedPlaces: 'Saved places',
  vehicles: 'Vehicles',
  people: 'People',
  rateCards: 'Rate cards',
  roster: 'Roster',
};

export const MAX_LIST_BYTES = 5 * 1024 * 1024;
export const MAX_LIST_ROWS = 10_000;
export const LIST_TOO_LARGE = 'A file of lists may be 5 MB, with 10,000 rows. Split it.';

const rowOutcome = z.object({
  row: z.number(),
  title: z.string(),
  outcome: z.enum(['added', 'changed', 'same', 'refused']),
  /** What is added or changed, or why the row is refused. */
  detail: z.string(),
});
export type RowOutcome = z.output<typeof rowOutcome>;

const sheetReport = z.object({
  /** Null for text. */
  name: z.string().nullable(),
  /** Null for a sheet that is left out. */
  list: z.enum(LISTS).nullable(),
  table: tableOutline.nullable(),
  /** What must be settled before anything is imported. */
  fault: z.string().nullable(),
  rows: z.array(rowOutcome),
});
export type SheetReport = z.output<typeof sheetReport>;

const listChoices = z.object({
  /** What each sheet holds, by its number from 1: `1:vehicles,3:none`. */
  sheets: listOf(
    z
      .string()
      .regex(
        new RegExp(`^\\d+:(${LISTS.join('|')}|none)$`),
        `must be like 1:vehicles, with ${LISTS.join(', ')} or none`,
      ),
  ).optional(),
  /** A sheet's number, a field and its column: `1.regNumber:B`. */
  columns: listOf(z.string().regex(/^\d+\.\w+:([a-z]{1,3}|none)$/i, 'must be like 1.regNumber:B')).optional(),
});
export type ListChoices = z.output<typeof listChoices>;

export const listsApi = {
  import: endpoint({
    method: 'POST',
    path: '/lists/imports',
    summary: 'Add and change records from an .xlsx or CSV body; with `preview`, store nothing',
    access: ADMIN,
    query: listChoices.extend({ preview: flag.optional() }),
    response: z.object({ sheets: z.array(sheetReport) }),
  }),
  progress: endpoint({
    method: 'GET',
    path: '/lists/imports/progress',
    summary: "How far this server is with the caller's file, from 0 to 1",
    access: ADMIN,
    response: z.object({ share: z.number() }),
  }),
  export: endpoint({
    method: 'GET',
    path: '/lists/export',
    summary: 'A list as a spreadsheet that can be imported again',
    access: ADMIN,
    query: z.object({ list: choice(EXPORTED_LISTS), format: spreadsheetFormat }),
    response: spreadsheetFile,
  }),
  template: endpoint({
    method: 'GET',
    path: '/lists/template',
    summary: 'An empty workbook with a sheet for each list',
    access: ADMIN,
    response: spreadsheetFile,
  }),
};
