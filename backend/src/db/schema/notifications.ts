import type { Notification } from '@ambufleet/core/api/notifications';
import { bigint, index, jsonb, pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { owningOrganisation } from './organisations';
import { userReference } from './users';

export type Message = Omit<Notification, 'id' | 'at'>;

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    serial: bigint({ mode: 'number' }).notNull(),
    /** Null addresses the dispatch desk. */
    userId: userReference(),
    message: jsonb().$type<Message>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    uniqueIndex('notifications_by_serial').on(table.orgId, table.serial),
    index('notifications_by_user').on(table.userId, table.serial),
    index('notifications_by_age').on(table.at),
  ],
);
