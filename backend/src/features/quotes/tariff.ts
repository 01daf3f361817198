import type { FixedPrice } from '@ambufleet/core/api/fixedPrices';
import type { PriceChoices } from '@ambufleet/core/api/quotes';
import type { PriceList } from '@ambufleet/core/priceTerms';
import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import { rateCards } from '../../db/schema/hospitals';
import { organisations } from '../../db/schema/organisations';
import { extras } from '../../db/schema/prices';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { found } from '../../http/refusals';
import { when } from '../../http/scope';

/** What an organisation charges one customer, and how fast its city moves. */
export interface Tariff extends PriceList {
  citySpeedKmh: number;
  maxDiscountPercent: number | null;
}

const fixedPrices = sql<FixedPrice[]>`(
  select coalesce(json_agg(json_build_object('id', id, 'orgId', org_id, 'vehicleType', vehicle_type, 'origin', origin,
    'destination', destination, 'bothWays', both_ways, 'price', price) order by price), '[]')
  from fixed_prices where org_id = organisations.id)`;

/** One query for the usual quote: extras are read only when some are wanted. */
export async function readTariff(
  db: Db,
  { orgId, role }: Pick<Actor, 'orgId'> & Partial<Actor>,
  hospitalId: string | null,
  choices: Pick<PriceChoices, 'extras'> = {},
): Promise<Tariff> {
  const applies = or(
    isNull(rateCards.hospitalId),
    when(hospitalId, (id) => eq(rateCards.hospitalId, id)),
  );
  // Nulls sort last, so a hospital's own default is met first.
  const order = [rateCards.hospitalId, desc(rateCards.isDefault), rateCards.name];
  const rows = await db
    .select({
      citySpeedKmh: organisations.citySpeedKmh,
      maxDiscountPercent: organisations.maxDiscountPercent,
      fixedPrices: sql<FixedPrice[] | null>`case when row_number() over () = 1 then ${fixedPrices} end`,
      card: rateCards,
    })
    .from(organisations)
    .leftJoin(rateCards, and(eq(rateCards.orgId, organisations.id), applies))
    .where(eq(organisations.id, orgId))
    .orderBy(...order);
  const { citySpeedKmh, maxDiscountPercent } = found(rows, 'organisation');
  const cards = rows.flatMap(({ card }) => card ?? []);
  return {
    citySpeedKmh,
    maxDiscountPercent,
    // A coordinator chooses among their hospital's own cards, and no others.
    rateCards: cards.filter(
      (card) =>
        role !== 'hospital' ||
        card.hospitalId !== null ||
        card === cards.find(({ vehicleType }) => vehicleType === card.vehicleType),
    ),
    fixedPrices: rows.flatMap((row) => row.fixedPrices ?? []),
    extras: choices.extras?.length ? await db.select().from(extras).where(eq(extras.orgId, orgId)) : [],
  };
}
