import { USUALLY_CARRIED } from '@ambufleet/core/equipment';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { backUp } from '../backend/src/backup/backUp';
import { restore } from '../backend/src/backup/restore';
import { seededRandom } from '../backend/src/random';
import { connect } from '../backend/src/testing/client';
import { blankStorage, testPostgresUrl } from '../backend/src/testing/database';
import { selectSetbacks, selectTrips, selectUnsent } from '../mobile/src/data/offline/slices';
import { creditNoteDocument, invoiceDocument } from '../mobile/src/screens/invoices/invoiceFiles';
import { receiptDocument } from '../mobile/src/text/print/receipt';
import { FaultyPhone } from './faultyPhone';
import { carryOn, unpackFirstRelease } from './format1/stored';
import { wordsOf } from './printedWords';

// Never make the fixture again to get past a failure here: operators hold such data. Write a migration.

/** Bookkeeping that a server clears by itself. */
const PASSING_TABLES = ['running_servers', 'fleet_changes'];

describe.each(['data folder', 'backup'])("the first release's %s", (source) => {
  let stored, facts, target, site;

  beforeAll(async () => {
    stored = await unpackFirstRelease();
    ({ facts } = stored);
    // A folder reaches PostgreSQL by the manual's move, with today's `backup`.
    if (source === 'data folder' && testPostgresUrl) await backUp(stored.backup, { dataDir: stored.dataDir });
    if (source === 'backup' || testPostgresUrl) await restore(stored.backup, (target = await blankStorage()));
    site = await carryOn(target ?? { dataDir: stored.dataDir }, facts);
  });
  afterAll(async () => {
    await site?.close();
    await target?.remove();
    await stored.remove();
  });

  async function call(member, method, address, body) {
    const answer = await member.send(method, address, body);
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
    return answer.body;
  }
  const get = (address, member = site.admin) => call(member, 'GET', address);
  const booking = (name) => `/bookings/${facts.trips[name].id}`;

  test('holds every kind of record, and loses no row', async () => {
    const { db } = site.server.context;
    expect(Object.keys(facts.rows)).toHaveLength(39);
    for (const [table, count] of Object.entries(facts.rows)) {
      expect(count, table).toBeGreaterThan(0);
      if (PASSING_TABLES.includes(table)) continue;
      expect(await db.$count(sql.identifier(table)), table).toBeGreaterThanOrEqual(count);
    }
    await expect(db.execute(sql`delete from audit_entries`)).rejects.toMatchObject({
      cause: { message: 'The audit trail is append-only' },
    });
  });

  test('gives every answer that the first release gave', async () => {
    for (const [address, { cursor: _changesOnEveryStart, ...answer }] of Object.entries(facts.answers))
      expect.soft(await get(address), address).toMatchObject(answer);
  });

  test('lists each vehicle with what its type usually carries', async () => {
    const { items } = await get('/vehicles');
    expect(items.map(({ carries }) => carries)).toEqual(items.map(({ type }) => USUALLY_CARRIED[type]));
  });

  test("gives its bookings a family's link", async () => {
    const { trackingToken, number } = await get(booking('Fare pending'));
    expect(await get(`/track/${trackingToken}`, connect(site.url))).toMatchObject({ number });
  });

  test('credits the invoice of a billing that was reversed', async () => {
    const [{ id }] = (await get('/invoices', site.coordinator)).items;
    expect(await get(`/invoices/${id}`, site.coordinator)).toMatchObject({
      ...{ total: 260_000, paid: 60_000, credited: 130_000 },
      creditNotes: [{ number: 'C/26-27/000001', amount: 130_000 }],
    });
    expect((await get('/balances', site.coordinator)).items).toMatchObject([
      { outstanding: 70_000, drafts: [] },
    ]);
  });

  test('prints the documents already issued as they were', async () => {
    const { name } = await get('/organisation');
    await call(site.admin, 'PATCH', '/organisation', { name: 'Renamed' });
    const receipt = await get(`${booking('Paid')}/receipt`);
    const [{ id }] = (await get('/invoices')).items;
    const invoice = await get(`/invoices/${id}`);
    const { payments } = receipt;
    const documents = [
      receiptDocument(receipt),
      invoiceDocument(invoice),
      creditNoteDocument(invoice.creditNotes[0], invoice),
    ].map(wordsOf);
    expect(documents[0]).toContain(`Bill of supply Receipt ${payments.at(-1).receiptNumber}`);
    const { regNumber, fareLines } = receipt.booking;
    expect(receipt.bill.trip).toMatchObject({ regNumber, fareLines });
    expect(invoice.lines[0].regNumber).toBe((await get(`/bookings/${invoice.lines[0].bookingId}`)).regNumber);
    for (const words of documents) {
      expect(words.startsWith(name), words).toBe(true);
      expect(words).toMatch(/is exempt from GST\. No tax has been charged\.$/);
      expect(words).not.toMatch(/SAC|→|since issue/);
    }
  });

  test("takes an admin's sign-in code, the tracker's key and the next booking, on the same map", async () => {
    await call(connect(site.url), 'POST', '/auth/verify', facts.signIn);
    const { stops, number, routeKm } = facts.answers[booking('Fare pending')];
    site.clock.advance(MINUTE);
    const { gpsDeviceId, id } = facts.answers['/vehicles'].items[0];
    const at = toIso(site.clock.now());
    const fixes = [{ deviceId: gpsDeviceId, at, lat: stops[0].lat, lon: stops[0].lon }];
    await call(connect(site.url, facts.gpsKey), 'POST', '/gps/fixes', { fixes });
    expect(await get(`/vehicles/${id}`)).toMatchObject({ lastFixAt: at });
    const next = await call(site.dispatcher, 'POST', '/bookings', { vehicleType: 'BLS', stops });
    expect([number, next]).toMatchObject(['B-000011', { number: 'B-000015', source: 'road', routeKm }]);
  });

  test('lets a trip under way end, with its code and the waiting so far', async () => {
    const { id, code } = facts.trips['Under way'];
    const step = (address, body) => call(site.underWay, 'POST', address, body);
    await step(`/bookings/${id}/verify-code`, { code });
    const { fareFinal } = await step(`/bookings/${id}/transition`, { to: 'dropped' });
    expect(fareFinal).toBe(130_000 + 4 * 500);
    const payment = await step('/payments', { bookingId: id, amount: fareFinal, method: 'upi' });
    expect(payment.receiptNumber).toBe('R/26-27/000008');
    expect(await get(`/bookings/${id}`)).toMatchObject({ status: 'completed', balance: 0 });
  });

  test("is sent a driver's queue from the first release's app by today's", async () => {
    const phone = new FaultyPhone(seededRandom(1), site.clock.now);
    Object.assign(phone, { disk: new Map(Object.entries(facts.phone)), member: site.queued });
    await phone.launch();
    const queued = selectUnsent(phone.state);
    expect(queued.map(({ step }) => step.kind)).toEqual(['drop', 'pay']);
    expect(selectTrips(phone.state)).toMatchObject([{ status: 'completed', balance: 0 }]);

    site.clock.advance(10 * MINUTE);
    await phone.syncEngine.sync();
    expect([selectUnsent(phone.state), selectSetbacks(phone.state)]).toEqual([[], []]);
    expect(await get(booking('Queued'))).toMatchObject({ status: 'completed', droppedAt: queued[0].at });
    expect((await get(`/payments?bookingId=${facts.trips.Queued.id}`)).items).toMatchObject([
      { amount: 130_000, method: 'cash', state: 'applied' },
    ]);
  });
});
