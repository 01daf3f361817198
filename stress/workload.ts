import { setTimeout as sleep } from 'node:timers/promises';
import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { gpsApi } from '@ambufleet/core/api/gps';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import type { Vehicle } from '@ambufleet/core/api/vehicles';
import { toIso } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { openDatabase } from '../backend/src/db/open';
import { type Db, queryRows } from '../backend/src/db/types';
import type { TestCrew } from '../backend/src/testing/operator';
import { several, type Site } from './site';

/** Trips and fixes sent to a site, with a ledger of all that it acknowledged. */
export class Workload {
  readonly bookingIds: string[] = [];
  readonly receipts: string[] = [];
  readonly fixes: string[] = [];
  private running = true;
  private readonly loops: Promise<void>[] = [];
  private failure: unknown;

  constructor(private readonly site: Site) {}

  /** Four crews take trip after trip while their trackers report. */
  static async mixed(site: Site): Promise<Workload> {
    const workload = new Workload(site);
    const crews = await several(4, () => site.operator.addCrew());
    for (const crew of crews) workload.repeat(0, () => workload.takeTrip(crew));
    workload.repeat(50, () => workload.sendFixes(crews.map((crew) => crew.vehicle)));
    return workload;
  }

  repeat(everyMs: number, work: () => Promise<unknown>, firstAfterMs = 0): void {
    const loop = async () => {
      await sleep(firstAfterMs);
      while (this.running) await Promise.all([work(), sleep(everyMs)]);
    };
    this.loops.push(loop().catch((error: unknown) => void (this.failure ??= error)));
  }

  /** Waits for this many more paid trips. */
  async progress(trips: number): Promise<void> {
    const goal = this.receipts.length + trips;
    await this.until(() => this.receipts.length >= goal);
  }

  async until(isDone: () => boolean): Promise<void> {
    while (!isDone() && !this.failure) await sleep(20);
    if (this.failure) throw this.failure;
  }

  /** Lets the trips under way finish. */
  async stop(): Promise<void> {
    this.running = false;
    await Promise.all(this.loops);
    if (this.failure) throw this.failure;
  }

  async book(): Promise<Booking> {
    const { localities, hospitals } = this.site.town;
    const turn = this.bookingIds.length;
    const stops = [localities[turn % localities.length]!, hospitals[turn % hospitals.length]!].map(
      ({ name, lat, lon }, index) => ({
        kind: index === 0 ? ('pickup' as const) : ('drop' as const),
        address: name,
        lat,
        lon,
      }),
    );
    const booking = await this.site.desk(bookingsApi.create, {
      body: {
        patientName: `Patient ${turn}`,
        patientPhone: String(9_000_000_000 + turn),
        vehicleType: 'BLS',
        stops,
      },
    });
    this.bookingIds.push(booking.id);
    return booking;
  }

  async takeTrip({ vehicle }: TestCrew, pauseMs = 0): Promise<void> {
    const { desk } = this.site;
    const { id, code, fareQuoted } = await this.book();
    const params = { id };
    // Routing was down, so it was saved as "fare pending".
    if (fareQuoted === null) await desk(tripsApi.price, { params });
    await desk(tripsApi.transition, { params, body: { to: 'dispatched', vehicleId: vehicle.id } });
    await sleep(pauseMs);
    await desk(tripsApi.verifyCode, { params, body: { code: code ?? '' } });
    await sleep(pauseMs);
    const { fareFinal } = await desk(tripsApi.transition, { params, body: { to: 'dropped' } });
    const payment = await desk(paymentsApi.create, {
      body: { bookingId: id, amount: fareFinal ?? 0, method: 'cash' },
    });
    this.receipts.push(payment.receiptNumber ?? '');
  }

  async sendFixes(vehicles: Vehicle[]): Promise<void> {
    const at = Date.now();
    const { lat, lon } = this.site.town.centre;
    const fixes = vehicles.map(({ gpsDeviceId }, index) => ({
      deviceId: gpsDeviceId ?? '',
      at: toIso(at),
      lat: lat + 0.005 * Math.sin(at / 100_000 + index),
      lon: lon + 0.005 * Math.cos(at / 100_000 + index),
      speedKmh: 20,
      ignition: true,
      acOn: true,
    }));
    const { accepted, reasons } = await this.site.as(this.site.gpsKey)(gpsApi.fixes, { body: { fixes } });
    // A batch that was stored but whose answer was lost comes back as duplicates.
    expect(accepted + (reasons?.duplicate ?? 0), JSON.stringify(reasons)).toBe(fixes.length);
    this.fixes.push(...vehicles.map(({ id }) => `${id} ${at}`));
  }

  /** Stops the work, kills the servers and checks the database itself against the ledger. */
  async expectNothingLost(): Promise<void> {
    await this.stop();
    await this.site.stopServers('SIGKILL');
    const { db, close } = await openDatabase(this.site.options);
    await this.checkLedger(db).finally(close);
    console.log(
      `${this.bookingIds.length} bookings, ${this.receipts.length} payments and ${this.fixes.length} fixes are all there.`,
    );
  }

  private async checkLedger(db: Db): Promise<void> {
    const column = async (query: string) =>
      (await queryRows<{ value: string }>(db, sql.raw(query))).map((row) => row.value);
    expect(await column('select id::text as value from bookings order by id')).toEqual(
      this.bookingIds.toSorted(),
    );

    const receipts = await column('select receipt_number as value from payments order by 1');
    expect(receipts).toEqual(this.receipts.toSorted());
    expect(receipts.map((receipt) => Number(receipt.split('/').at(-1)))).toEqual(
      receipts.map((_, index) => index + 1),
    );

    const trails = await column(`
      select b.status || ': ' || string_agg(a.to_value, ' ' order by a.position) as value
      from bookings b left join audit_entries a
        on a.booking_id = b.id and a.to_value in ('dispatched', 'picked_up', 'dropped', 'completed')
      where b.id in (select booking_id from payments) group by b.id`);
    expect(trails).toEqual(receipts.map(() => 'completed: dispatched picked_up dropped completed'));
    expect(
      await column(
        `select booking_id as value from audit_entries where action = 'created' and booking_id is not null order by 1`,
      ),
    ).toEqual(this.bookingIds.toSorted());

    const stored = new Set(
      await column(`
        select vehicle_id || ' ' || at as value from trip_fixes
        union all select vehicle_id || ' ' || at from recent_fixes`),
    );
    expect(this.fixes.filter((fix) => !stored.has(fix))).toEqual([]);
  }
}
