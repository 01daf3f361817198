import { ROLES } from '@ambufleet/core/api/endpoint';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { hospitalReference } from './hospitals';
import { organisations } from './organisations';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    orgId: uuid().references(() => organisations.id),
    name: text().notNull(),
    phone: text(),
    role: text({ enum: ROLES }).notNull(),
    hospitalId: hospitalReference(),
    active: boolean().notNull().default(true),
    /** When the installer named this phone with `--owner`. */
    namedOwnerAt: instant(),
    pushToken: text(),
    deletionRequestedAt: instant(),
    archivedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_one_per_phone')
      .on(table.phone)
      .where(sql`${table.archivedAt} is null`),
    index('users_by_name').on(table.orgId, table.name),
  ],
);

export function userReference() {
  return uuid().references(() => users.id);
}

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userReference().notNull(), expiresAt: instant().notNull() },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  userId: userReference().primaryKey(),
  codeHash: text().notNull(),
  fromAdmin: boolean().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
  /** The throttle: codes sent since `windowStart`. */
  sentInWindow: integer().notNull(),
  windowStart: instant().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  { userId: userReference().notNull(), keyHash: text().notNull(), recordId: text(), at: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.keyHash] }),
    index('idempotency_by_age').on(table.at),
  ],
);
