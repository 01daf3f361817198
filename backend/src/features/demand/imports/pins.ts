import type { Point } from '@ambufleet/core/geo';
import { and, eq } from 'drizzle-orm';
import { historyPins } from '../../../db/schema/demand';
import type { Context } from '../../../http/host';
import { Refusal } from '../../../http/refusals';
import { keyedHash } from '../../../keyedHash';
import { cellAt, centreOf } from '../cells';
import { localityName } from '../names';
import { nameKey } from './readRow';

const MOST_PINS = 20_000;

export type PinOf = (name: string) => Promise<(Point & { address: string }) | null>;

function hashOf({ secret }: Context, orgId: string, name: string): string {
  return keyedHash(secret, 'history pin', orgId, nameKey(name));
}

export async function readPins(context: Context, orgId: string): Promise<PinOf> {
  const pins = await context.db.select().from(historyPins).where(eq(historyPins.orgId, orgId));
  const cells = new Map(pins.map(({ nameHash, cell }) => [nameHash, cell]));
  return async (name) => {
    const cell = cells.get(hashOf(context, orgId, name));
    return cell ? { ...centreOf(cell), address: await localityName(context.places, centreOf(cell)) } : null;
  };
}

export async function setPin(
  context: Context,
  orgId: string,
  name: string,
  place: Point | null,
): Promise<void> {
  const { db } = context;
  const nameHash = hashOf(context, orgId, name);
  const ours = eq(historyPins.orgId, orgId);
  if (!place) return void (await db.delete(historyPins).where(and(ours, eq(historyPins.nameHash, nameHash))));
  if ((await db.$count(historyPins, ours)) >= MOST_PINS)
    throw new Refusal(413, 'too_large', 'At most 20,000 names can be pinned. Forget one first.');
  const cell = cellAt(place);
  await db
    .insert(historyPins)
    .values({ orgId, nameHash, cell })
    .onConflictDoUpdate({ target: [historyPins.orgId, historyPins.nameHash], set: { cell } });
}
