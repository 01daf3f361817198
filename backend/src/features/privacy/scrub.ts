import { HOUR, istDay, MINUTE, toMillis } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { unscrubbedErasures } from '../../db/schema/erasures';
import type { Db } from '../../db/types';
import type { Context, Host } from '../../http/host';

/** Rebuilding an index holds up requests for a moment, so scrubbing waits for 3 in the morning. */
const QUIET_HOUR = 3 * HOUR;
const LONGEST_WAIT = 23 * HOUR;

/** Call it in the transaction of every erasure. A PostgreSQL server's files are its operator's to scrub. */
export async function oweScrub({ database }: Context, tx: Db, at: string): Promise<void> {
  if (database.scrub) await tx.insert(unscrubbedErasures).values({ at });
}

async function scrubIf(
  { db, database, erasers }: Context,
  isDue: (erasedAt: number) => boolean,
): Promise<void> {
  if (!database.scrub) return;
  const [oldest] = await db.select().from(unscrubbedErasures).orderBy(unscrubbedErasures.at).limit(1);
  if (!oldest || !isDue(toMillis(oldest.at))) return;
  // An erasure made during the scrub is owed another.
  const owed = await db.select({ id: unscrubbedErasures.id }).from(unscrubbedErasures);
  if (!(await database.scrub(erasers.flatMap(({ erases }) => erases)))) return;
  const ids = owed.map(({ id }) => id);
  await db.delete(unscrubbedErasures).where(sql`${unscrubbedErasures.id} = any(${sql.param(ids)}::uuid[])`);
}

export function attachScrubbing({ context, app, every }: Host): void {
  every(10 * MINUTE, 'scrub erased data from the files', () => {
    const now = context.clock.now();
    return scrubIf(
      context,
      (erasedAt) => istDay(now - QUIET_HOUR) > istDay(erasedAt - QUIET_HOUR) || now - erasedAt > LONGEST_WAIT,
    );
  });
  app.addHook('onClose', () =>
    scrubIf(context, () => true).catch((err: unknown) =>
      context.log.error(
        { err },
        'Erased data is still in the files. It will be scrubbed after the next start.',
      ),
    ),
  );
}
