import type { RateCard } from '@ambufleet/core/api/rateCards';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { rateCards } from '../../db/schema/hospitals';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { when } from '../../http/scope';
import { recordAudit } from '../audit/record';

type Card = Pick<RateCard, 'orgId' | 'vehicleType' | 'hospitalId'> & { id?: string };
interface Caller {
  actor: Actor;
  now: string;
}

/** Of the other cards for the same type and customer, the default, or else the first by name. */
async function findRival(
  tx: Db,
  { id, orgId, vehicleType, hospitalId }: Card,
): Promise<RateCard | undefined> {
  const [rival] = await tx
    .select()
    .from(rateCards)
    .where(
      and(
        eq(rateCards.orgId, orgId),
        eq(rateCards.vehicleType, vehicleType),
        hospitalId ? eq(rateCards.hospitalId, hospitalId) : isNull(rateCards.hospitalId),
        when(id, (own) => ne(rateCards.id, own)),
      ),
    )
    .orderBy(desc(rateCards.isDefault), rateCards.name)
    .limit(1);
  return rival;
}

async function setDefault(tx: Db, { actor, now }: Caller, id: string, isDefault: boolean): Promise<void> {
  await tx.update(rateCards).set({ isDefault }).where(eq(rateCards.id, id));
  const changes = [{ field: 'isDefault', from: !isDefault, to: isDefault }];
  await recordAudit(tx, actor, { action: 'rate_card_changed', subjectId: id, at: now, changes });
}

/** Whether a card that is about to be stored is the default. The organisation must be locked. */
export async function claimDefault(tx: Db, caller: Caller, card: Card, wanted = false): Promise<boolean> {
  const rival = await findRival(tx, card);
  if (!rival?.isDefault) return true;
  if (wanted) await setDefault(tx, caller, rival.id, false);
  return wanted;
}

/** For the cards that `card` has just left behind. */
export async function passOnDefault(tx: Db, caller: Caller, card: Card): Promise<void> {
  const heir = await findRival(tx, card);
  if (heir && !heir.isDefault) await setDefault(tx, caller, heir.id, true);
}
