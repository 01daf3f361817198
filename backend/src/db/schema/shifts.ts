import { boolean, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { owningOrganisation } from './organisations';
import { userReference } from './users';
import { vehicleReference } from './vehicles';

/** Exclusion constraints in the migrations keep a driver's, and a vehicle's, shifts from overlapping. */
export const shifts = pgTable(
  'shifts',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    driverId: userReference().notNull(),
    vehicleId: vehicleReference().notNull(),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    switchedOff: boolean().notNull().default(false),
    /** Each time that `switchedOff` changed, in epoch milliseconds, so that a late fix can be judged. */
    switchedAt: jsonb().$type<number[]>().notNull().default([]),
    /** Its driver is switched off, or no longer a driver. Others may then have the vehicle for these hours. */
    suspended: boolean().notNull().default(false),
    /** Shared by the shifts that one pattern made, so that the rest of them can change together. */
    patternId: uuid(),
  },
  (table) => [
    index('shifts_by_end').on(table.orgId, table.end),
    index('shifts_by_driver').on(table.driverId, table.end),
    index('shifts_by_vehicle').on(table.vehicleId, table.end),
  ],
);
