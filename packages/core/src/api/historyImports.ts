import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { byId, choice, done, flag, id, point, requiredText, text, timestamp } from './fields';
import { DATE_ORDERS, tableChoices, tableOutline } from './tables';
import { VEHICLE_TYPES } from './vehicles';

export const MAX_IMPORT_ROWS = 1_000_000;
export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

/** Only the rows of the last two are imported. */
const NAME_STATES = ['doubtful', 'unknown', 'not_a_place', 'pinned', 'found'] as const;

/** A place name that the file uses. */
const namedPlace = z.object({
  name: z.string(),
  rows: z.number(),
  state: z.enum(NAME_STATES),
  /** Its match, or the places that a doubtful name may mean. */
  matches: z.array(point.extend({ address: z.string() })),
});
export type NamedPlace = z.output<typeof namedPlace>;

export function isPlaced({ state }: Pick<NamedPlace, 'state'>): boolean {
  return state === 'pinned' || state === 'found';
}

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
  table: tableOutline,
  /** The first thousand: those that need a look, then the most used. */
  places: z.array(namedPlace),
  placeCount: z.number(),
  /** In a preview, the name of an earlier import of this very file, whose place it would take. */
  replaces: z.string().nullable(),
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
      ...tableChoices,
      dateOrder: choice(DATE_ORDERS).optional(),
    }),
    response: importReport,
  }),
  pin: endpoint({
    method: 'PUT',
    access: DESK,
    path: '/demand/imports/pins',
    summary: 'Remember where a name in the imported files is; with a null `place`, forget it',
    body: z.object({ name: requiredText(500), place: point.nullable() }),
    response: done,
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
