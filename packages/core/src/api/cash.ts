import { z } from 'zod';
import { CASH_LINES } from '../cash';
import { DESK, endpoint } from './endpoint';
import { byId, id, itemsOf, optional, pageOf, paging, paise, requiredText, text, timestamp } from './fields';

const eachLine = <S extends z.ZodType>(line: S) => ({
  amount: line,
  diesel: line,
  tolls: line,
  shortfall: line,
  surplus: line,
  given: line,
});

const cashHandover = z.object({
  id,
  driverId: id,
  driverName: z.string(),
  ...eachLine(z.number()),
  note: z.string().nullable(),
  recordedByName: z.string(),
  recordedAt: timestamp,
  undoneAt: timestamp.nullable(),
});
export type CashHandover = z.output<typeof cashHandover>;

const cashInHand = z.object({
  driverId: id,
  driverName: z.string(),
  /** Negative where more has been accounted for than was taken. */
  inHand: z.number(),
  /** The part of `inHand` that no trip has accepted yet. */
  inReview: z.number(),
  shortThisMonth: z.number(),
  /** A phone keeps it, so it has no note. */
  lastHandover: z.object({ id, ...eachLine(z.number()), recordedAt: timestamp }).nullable(),
});
export type CashInHand = z.output<typeof cashInHand>;

export const cashHandoverInput = z
  .object({
    driverId: id,
    ...eachLine(paise.nullish().transform((amount) => amount ?? 0)),
    note: optional(text(200)),
    /** What the sender last saw. */
    expected: z.object({ inHand: z.int(), lastHandoverId: id.nullable() }),
  })
  .refine((input) => CASH_LINES.some((line) => input[line] > 0), {
    path: ['amount'],
    error: 'is required, unless another amount is given',
  });

export const cashApi = {
  own: endpoint({
    method: 'GET',
    path: '/me/cash',
    summary: "A driver's own cash in hand",
    access: ['driver'],
    response: cashInHand,
  }),
  list: endpoint({
    method: 'GET',
    path: '/cash',
    summary: 'The cash in hand of each driver, and of each former one who still has some',
    access: DESK,
    response: itemsOf(cashInHand),
  }),
  tripCosts: endpoint({
    method: 'GET',
    path: '/users/:id/trip-costs',
    summary: "The tolls and parking on a driver's trips since their last cash handover",
    access: DESK,
    params: byId,
    response: itemsOf(z.object({ bookingNumber: z.string(), amount: z.number() })),
  }),
  handovers: endpoint({
    method: 'GET',
    path: '/cash-handovers',
    summary: 'List cash handovers, newest first',
    access: DESK,
    query: z.object({ ...paging, driverId: id.optional() }),
    response: pageOf(cashHandover),
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/cash-handovers',
    summary: "Record a driver's cash handover, unless their figure has changed since it was read",
    access: DESK,
    status: 201,
    body: cashHandoverInput,
    response: cashHandover,
  }),
  undo: endpoint({
    method: 'POST',
    path: '/cash-handovers/:id/undo',
    summary: 'Undo a wrong handover, which stays in the list',
    access: DESK,
    params: byId,
    body: z.object({ reason: requiredText(200) }),
    response: cashHandover,
  }),
};
