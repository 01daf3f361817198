import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { byId, choice, done, flag, id, text, timestamp } from './fields';
import { DATE_ORDERS } from './tables';
import { VEHICLE_TYPES } from './vehicles';

export const MAX_IMPORT_ROWS = 1_000_000;
export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

const importReport = z.object({
  /** Null for a preview, and when the file adds nothing. */
  id: id.nullable(),
  imported: z.number(),
  /** Rows that an earlier import already holds. */
  duplicates: z.number(),
  /** The first thousand. The file's first line is row 1. */
  rejected: z.array(z.object({ row: z.number(), reason: z.string() })),
  rejectedCount: z.number(),
  columns: z.array(z.object({ meaning: z.string(), heading: z.string() })),
  sample: z.array(
    z.object({
      row: z.number(),
      at: timestamp,
      area: z.string(),
      vehicleType: z.enum(VEHICLE_TYPES).nullable(),
    }),
  ),
  from: timestamp.nullable(),
  to: timestamp.nullable(),
  /** Set when every date could be read either way, such as 01/02/2026. */
  assumedDateOrder: z.enum(DATE_ORDERS).nullable(),
  notes: z.array(z.string()),
});
export type ImportReport = z.output<typeof importReport>;

const historyImport = z.object({
  id,
  name: z.string(),
  rows: z.number(),
  from: timestamp,
  to: timestamp,
  createdAt: timestamp,
});
export type HistoryImport = z.output<typeof historyImport>;

const read = { method: 'GET', access: DESK } as const;

export const historyImportsApi = {
  create: endpoint({
    method: 'POST',
    access: DESK,
    path: '/demand/imports',
    summary: 'Import past pickups from a CSV or .xlsx body; with `preview`, store nothing',
    status: 201,
    query: z.object({
      preview: flag.optional(),
      name: text(200).optional(),
      dateOrder: choice(DATE_ORDERS).optional(),
    }),
    response: importReport,
  }),
  progress: endpoint({
    ...read,
    path: '/demand/imports/progress',
    summary: "How far this server is with the caller's file",
    response: z.object({ stage: z.enum(['reading', 'placing', 'storing']).nullable(), share: z.number() }),
  }),
  list: endpoint({
    ...read,
    path: '/demand/imports',
    summary: 'The imported files, newest first',
    response: z.object({ items: z.array(historyImport), nextCursor: z.null() }),
  }),
  undo: endpoint({
    method: 'DELETE',
    access: DESK,
    path: '/demand/imports/:id',
    summary: 'Take an imported file out again',
    params: byId,
    response: done,
  }),
};
