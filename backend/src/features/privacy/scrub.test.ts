import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { DAY, HOUR } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { embeddedFolder } from '../../db/embedded/open';
import { openDatabase } from '../../db/open';
import { queryRows } from '../../db/types';
import { reachHolder } from '../../folderLock';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from '../../testing/database';
import { JAIPUR_STOPS } from '../../testing/operator';
import { createTrackedOperator } from '../../testing/tracking';
import { startWorld } from '../../testing/world';

let dataDir, world, operator;
const start = async () =>
  startWorld({ frozenAt: '2027-01-06T04:30:00Z', database: await openDatabase({ dataDir }) });

beforeAll(async () => {
  dataDir = await makeTempDir();
  await seedEmbeddedDatabase(dataDir);
  world = await start();
  operator = await createTrackedOperator(world);
});
afterAll(async () => {
  await world.close();
  await removeDir(dataDir);
});

/** The files that hold any of the traces, as `grep` would find them. */
function filesWith(traces) {
  const folder = embeddedFolder(dataDir);
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .filter((file) => {
      const bytes = readFileSync(path.join(folder, file));
      return traces.some((trace) => bytes.includes(trace));
    });
}

const run = (text) => queryRows(world.context.db, sql.raw(text));
const fileOf = async (relation) => (await run(`select pg_relation_filepath('${relation}') as file`))[0].file;

/** A finished trip with a note, a track and a payment, whose row has been rewritten and vacuumed meanwhile. */
async function travel(patientName, patientPhone, address) {
  const crew = await operator.addCrew();
  const stops = [{ ...JAIPUR_STOPS[0], address }, JAIPUR_STOPS[1]];
  const booking = await operator.book({ patientName, patientPhone, stops, manualKm: 25 });
  await operator.drive(booking, crew, 'picked_up');
  await operator.visit(crew, [{ lat: 26.9123457, lon: 75.7423 }]);
  await crew.driver.send('POST', `/bookings/${booking.id}/notes`, { note: `${patientName} is stable` });
  await crew.driver.send('POST', `/bookings/${booking.id}/transition`, { to: 'dropped' });
  await operator.visit(crew, [{ lat: 26.9124, lon: 75.7424 }]);
  const payment = {
    bookingId: booking.id,
    amount: 130_000,
    method: 'upi',
    reference: `${patientPhone}@bank`,
  };
  await crew.driver.send('POST', '/payments', payment);
  await run('vacuum bookings');
  return { booking, crew };
}

it('has a patient gone from tables, indexes, statistics and the log within a day, but not during a backup', async () => {
  const { booking } = await travel('Zubeida Quereshi', '9876501234', 'Kothi 7, Gulmohar Lane');
  await operator.book({ patientName: 'Stays Behind' });
  // Enough rows with her phone for it to be a signpost in the index, and a common value in the statistics.
  await run(`create temp table copies as select bookings.*, n from bookings, generate_series(1, 300) n where id = '${booking.id}';
    update copies set id = gen_random_uuid(), serial = 1000 + n, patient_phone = patient_phone || n;
    alter table copies drop n; insert into bookings select * from copies; drop table copies; analyze; checkpoint`);
  const traces = ['Zubeida', '9876501234', 'Gulmohar', '269123457'];
  const places = ['bookings', 'bookings_by_phone', 'audit_notes', 'payments', 'trip_fixes', 'pg_statistic'];
  const expected = [expect.stringMatching(/^pg_wal/)];
  for (const relation of places) expected.push(await fileOf(relation));
  // The next checkpoint keeps the log's file under a future name.
  await run('select pg_switch_wal()');
  await run('checkpoint');

  const ids = (await run("select id from bookings where patient_name like 'Zubeida%'")).map(({ id }) => id);
  while (ids.length > 0)
    await operator.admin.api(privacyApi.patientRequest, { body: { bookingIds: ids.splice(0, 100) } });
  await world.runJobs();
  expect(filesWith(traces)).toEqual(expect.arrayContaining(expected));

  world.clock.advance(DAY - HOUR);
  const backup = await reachHolder(dataDir);
  await new Promise((held) => backup.once('data', held).write('?'));
  await world.runJobs();
  expect(filesWith(traces)).not.toEqual([]);
  await new Promise((closed) => backup.once('close', closed).end());

  await world.runJobs();
  expect(filesWith(traces)).toEqual([]);
  expect(filesWith(['Stays Behind'])).toContain(await fileOf('bookings'));
  expect(await run('select from unscrubbed_erasures')).toEqual([]);
});

it('has a patient and a user gone after a clean stop, and every page reads back', async () => {
  const { booking, crew } = await travel('Ramkali Devi', '9876505678', 'Neem Gali');
  await operator.admin.send('PATCH', `/users/${crew.driver.user.id}`, { name: 'Bhanwar Lal' });
  await run('analyze');
  await operator.admin.api(privacyApi.patientRequest, { body: { bookingIds: [booking.id] } });
  await operator.admin.api(privacyApi.eraseUser, { params: crew.driver.user });
  const traces = ['Ramkali', '9876505678', 'Neem Gali', 'Bhanwar', crew.driver.user.phone];
  expect(filesWith(traces)).not.toEqual([]);

  const contents = async () => {
    const tables = await run(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'unscrubbed_erasures' order by 1",
    );
    const digests = tables.map(
      ({ tablename }) => `select md5(string_agg(t::text, '' order by t::text)) from ${tablename} t`,
    );
    return run(digests.join(' union all '));
  };
  const before = await contents();
  await world.close();
  expect(filesWith(traces)).toEqual([]);
  world = await start();
  expect(await contents()).toEqual(before);
  await run('checkpoint');
  expect(filesWith(traces)).toEqual([]);
});
