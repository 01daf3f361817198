import { pgTable, text } from 'drizzle-orm/pg-core';

/** What every server on this database must agree on. */
export const serverSettings = pgTable('server_settings', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** Servers on a shared PostgreSQL. One counts while a connection bears its name. */
export const runningServers = pgTable('running_servers', {
  applicationName: text().primaryKey(),
  mapId: text(),
});
