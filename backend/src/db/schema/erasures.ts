import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';

/** Erasures whose old values may still be in the embedded database's files. */
export const unscrubbedErasures = pgTable('unscrubbed_erasures', {
  id: primaryId(),
  at: instant().notNull(),
});

/** Keyed hashes of the phones that `--owner` has named, so that it cannot bring back an owner who was erased. */
export const namedOwners = pgTable('named_owners', { phoneHash: text().primaryKey() });
