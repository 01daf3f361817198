import { createHmac, randomUUID } from 'node:crypto';
import { gpsApi } from '@ambufleet/core/api/gps';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { eq, inArray } from 'drizzle-orm';
import { gpsKeys } from '../../../db/schema/tracking';
import type { Context, Host } from '../../../http/host';
import { conflict, found } from '../../../http/refusals';
import { inOrganisation, visibleRow } from '../../../http/scope';
import { sha256 } from '../../../http/sessions';
import { audited } from '../../audit/auditedWrite';

const MOST_KEYS = 200;
const NOTE_USE_EVERY = MINUTE / 4;

export interface FeedKey {
  id: string;
  orgId: string;
}

/** The keys that this server has seen. Each write of fixes checks again that its key has not been revoked. */
export class KeyRing {
  private readonly known = new Map<string, FeedKey>();
  private readonly used = new Set<string>();

  constructor(private readonly context: Context) {}

  recall(key: string): FeedKey | undefined {
    const known = this.known.get(key);
    if (known) this.used.add(known.id);
    return known;
  }

  async lookUp(key: string): Promise<FeedKey | undefined> {
    const { db, clock } = this.context;
    const [row] = await db
      .update(gpsKeys)
      .set({ lastUsedAt: toIso(clock.now()) })
      .where(eq(gpsKeys.keyHash, sha256(key)))
      .returning({ id: gpsKeys.id, orgId: gpsKeys.orgId });
    if (row) this.known.set(key, row);
    return row;
  }

  forget(id: string): void {
    for (const [key, known] of this.known) if (known.id === id) this.known.delete(key);
  }

  async noteUse(): Promise<void> {
    const { db, clock } = this.context;
    const ids = [...this.used];
    this.used.clear();
    if (ids.length === 0) return;
    await db
      .update(gpsKeys)
      .set({ lastUsedAt: toIso(clock.now()) })
      .where(inArray(gpsKeys.id, ids));
  }
}

export function keyRoutes(host: Host, ring: KeyRing): void {
  const { db, secret } = host.context;
  /** Derived, so that a retried request can be given the same key although only its hash is stored. */
  const keyOf = (id: string) =>
    `gps${createHmac('sha256', secret).update(`gps key ${id}`).digest('hex').slice(0, 32)}`;

  host.route(gpsApi.keys, async ({ actor }) => ({
    items: await db.select().from(gpsKeys).where(inOrganisation(actor, gpsKeys)).orderBy(gpsKeys.createdAt),
  }));

  host.write(
    gpsApi.createKey,
    audited('gps_key_added', async ({ actor, body: { name }, now }, tx) => {
      if ((await tx.$count(gpsKeys, inOrganisation(actor, gpsKeys))) >= MOST_KEYS) {
        throw conflict('too_many_keys', `There can be at most ${MOST_KEYS} GPS keys. Revoke one first.`);
      }
      const id = randomUUID();
      await tx
        .insert(gpsKeys)
        .values({ id, orgId: actor.orgId, name, keyHash: sha256(keyOf(id)), createdAt: now });
      return id;
    }),
    async ({ actor }, id) => ({
      ...found(
        await db
          .select()
          .from(gpsKeys)
          .where(visibleRow(actor, gpsKeys, id)),
        'GPS key',
      ),
      key: keyOf(id),
    }),
  );

  host.write(
    gpsApi.revokeKey,
    audited('gps_key_revoked', async ({ actor, params }, tx) => {
      const revoked = await tx
        .delete(gpsKeys)
        .where(visibleRow(actor, gpsKeys, params.id))
        .returning();
      return found(revoked, 'GPS key').id;
    }),
    (_call, id) => {
      ring.forget(id);
      return Promise.resolve({ ok: true as const });
    },
  );

  host.every(NOTE_USE_EVERY, 'note the use of GPS keys', () => ring.noteUse());
}
