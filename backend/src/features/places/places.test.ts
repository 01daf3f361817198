import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { intakeApi } from '@ambufleet/core/api/intake';
import { placesApi, savedPlacesApi } from '@ambufleet/core/api/places';
import { tripsApi } from '@ambufleet/core/api/trips';
import { DAY, HOUR, toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bookings } from '../../db/schema/bookings';
import { installTown } from '../../testing/maps';
import { createOperator } from '../../testing/operator';
import { createTrackedOperator } from '../../testing/tracking';
import { startWorld } from '../../testing/world';

let world, town;
beforeAll(async () => {
  world = await startWorld({ prepareDataDir: async (dataDir) => (town = await installTown(dataDir)) });
});
afterAll(() => world.close());

const search = async (member, q) => (await member.api(placesApi.search, { query: { q } })).items;
const north = ({ lat, lon }, km) => ({ lat: lat + km / 111.2, lon });
const trip = (address, from = town.centre) => [
  { kind: 'pickup', address, ...from },
  { kind: 'drop', address: 'Zenith Dialysis Unit', ...north(town.centre, 1) },
];

describe('places', () => {
  test('finds the map, pasted text and positions, and refuses what it should', async () => {
    const operator = await createOperator(world, town.name);
    const { dispatcher } = operator;
    const [hospital] = town.hospitals;
    expect((await search(dispatcher, hospital.name))[0]).toMatchObject({
      name: hospital.name,
      kind: 'hospital',
      approximate: false,
    });
    const far = await dispatcher.api(placesApi.search, { query: { q: 'indiranagar', near: '12.97,77.6' } });
    expect(far.items[0].distanceKm).toBeLessThan(10);
    expect(await dispatcher.api(placesApi.search, { query: { q: '899999' } })).toEqual({
      items: [],
      notice: expect.stringContaining('899999 is not in the list'),
    });
    const at = `${hospital.lat},${hospital.lon}`;
    expect(await dispatcher.api(placesApi.reverse, { query: { at } })).toMatchObject({
      lat: hospital.lat,
      name: hospital.name,
    });
    expect((await dispatcher.api(placesApi.reverse, { query: { at: '40,-75' } })).address).toBe(
      '40.00000, -75.00000',
    );

    expect((await dispatcher.send('GET', '/places?q=a&near=91,0')).status).toBe(400);
    expect(await search(dispatcher, 'क'.repeat(2000))).toEqual([]);
    expect((await dispatcher.send('GET', `/places?q=${'a'.repeat(2001)}`)).status).toBe(400);
    expect((await (await operator.addUser('driver')).send('GET', '/places?q=a')).status).toBe(403);
    expect(world.logLines.join()).not.toContain('indiranagar');
  });

  test("a saved place leads the desk's results, and nobody else's", async () => {
    const [operator, other] = [await createOperator(world, town.name), await createOperator(world)];
    const { dispatcher } = operator;
    const { coordinator } = await operator.addHospital();
    const [{ name, lat, lon }] = town.hospitals;
    const [locality] = town.localities;
    const body = {
      name: `${name} emergency gate`,
      area: locality.name,
      directions: 'Ramp on the left',
      lat,
      lon,
    };
    const { id } = await dispatcher.api(savedPlacesApi.create, { body });

    expect((await search(dispatcher, name))[0]).toMatchObject({ kind: 'saved', directions: body.directions });
    expect((await search(dispatcher, locality.name))[0].kind).toBe('locality');
    for (const outsider of [coordinator, other.admin]) {
      expect((await search(outsider, name)).map(({ kind }) => kind)).not.toContain('saved');
    }
    expect((await coordinator.send('GET', '/saved-places')).status).toBe(403);
    expect((await other.admin.send('DELETE', `/saved-places/${id}`)).status).toBe(404);

    await dispatcher.api(savedPlacesApi.update, { params: { id }, body: { name: 'Quokka gate' } });
    expect((await search(dispatcher, 'quoka'))[0].address).toBe(`Quokka gate, ${locality.name}`);
    await dispatcher.api(savedPlacesApi.remove, { params: { id } });
    expect((await search(dispatcher, 'quokka gate')).map(({ kind }) => kind)).not.toContain('saved');
  });

  test("the organisation's own hospital leads by any of its names, for those who may see it", async () => {
    const operator = await createOperator(world, town.name);
    const [{ hospital, coordinator }, other] = [await operator.addHospital(), await operator.addHospital()];
    const [{ name }] = town.hospitals;
    await operator.admin.api(hospitalsApi.update, {
      params: other.hospital,
      body: { name: town.hospitals[1].name, otherNames: ['Wombat Kothi'] },
    });
    // Without a pin, it is the map's hospital of its name.
    expect((await search(operator.dispatcher, 'wombat kothi'))[0].name).toBe(town.hospitals[1].name);

    const pin = north(town.centre, 6);
    const body = { place: { address: 'Ring Road', ...pin }, otherNames: [name, 'Quokka Aspatal'] };
    await operator.admin.api(hospitalsApi.update, { params: hospital, body });

    for (const member of [operator.dispatcher, coordinator]) {
      expect((await search(member, name))[0]).toMatchObject({
        ...pin,
        name: hospital.name,
        ambiguous: false,
      });
    }
    expect((await search(coordinator, 'Bed 4, quokka hospital'))[0]).toMatchObject({
      ...pin,
      leftover: 'Bed 4',
      far: null,
    });
    expect((await search(other.coordinator, name))[0].name).toBe(name);
    expect((await search(coordinator, 'Chennai'))[0].far.state).toBe('Tamil Nadu');
  });

  test("often-used places come first, stay within a coordinator's hospital, and go when anonymised", async () => {
    const operator = await createOperator(world, town.name);
    const { dispatcher } = operator;
    const { coordinator } = await operator.addHospital();
    const landmark = town.hospitals[1].name;
    for (const address of ['Quillon Villa', 'Quillon Villa', `Near ${landmark}`, `Near ${landmark}`]) {
      await operator.book({
        stops: trip(address),
        patientPhone: address.startsWith('Q') ? '9800000001' : '9800000002',
      });
    }
    expect((await search(dispatcher, 'quillon vila'))[0]).toMatchObject({
      name: 'Quillon Villa',
      kind: 'used',
    });
    expect((await search(dispatcher, landmark))[0].kind).toBe('hospital');
    expect((await search(dispatcher, '')).map(({ name }) => name)).toEqual(['Zenith Dialysis Unit']);
    expect(
      JSON.stringify([await search(coordinator, 'quillon villa'), await search(coordinator, '')]),
    ).not.toMatch(/Quillon|Zenith/);

    // As another server would do it, so that this one's memory is not told.
    const erased = { stops: [], anonymisedAt: toIso(world.clock.now()) };
    await world.context.db.update(bookings).set(erased).where(eq(bookings.orgId, operator.orgId));
    expect(JSON.stringify(await search(dispatcher, 'quillon villa'))).not.toContain('Quillon');
  });
});

describe('intake', () => {
  test('earlier patients are one to a name, latest first, within the role', async () => {
    const operator = await createOperator(world);
    const { hospital, coordinator } = await operator.addHospital();
    await operator.book({ patientName: 'Kamla Devi', stops: trip('Old house') });
    await operator.book({ patientName: 'Mohan', hospitalId: hospital.id });
    await operator.book({ patientName: 'kamla  devi', stops: trip('New house') });
    await operator.book({ patientName: 'Ramesh' });
    await operator.book({ patientName: 'Ramesh', vehicleType: 'mortuary' });
    const patients = async (member) =>
      (await member.api(intakeApi.patients, { body: { phone: '098000 00001' } })).items;

    expect(await patients(operator.dispatcher)).toMatchObject([
      { trips: 2, stops: [{ address: 'New house' }, {}] },
      { patientName: 'Mohan', trips: 1 },
    ]);
    expect(await patients(coordinator)).toMatchObject([{ patientName: 'Mohan' }]);
    expect(await patients((await createOperator(world)).admin)).toEqual([]);
  });

  test('a duplicate is the same phone, or a pickup within 300 m and 30 minutes', async () => {
    const operator = await createOperator(world);
    const { dispatcher } = operator;
    const { coordinator } = await operator.addHospital();
    const { id } = await operator.book({ stops: trip('Crossing') });
    const reasons = async (body, member = dispatcher) =>
      (await member.api(intakeApi.duplicates, { body: { pickups: [], ...body } })).items.map(
        ({ reason }) => reason,
      );
    const later = (span) => toIso(world.clock.now() + span);
    const [phone, close] = ['9800000001', [north(town.centre, 0.29)]];

    expect(await reasons({ phone })).toEqual(['same_phone']);
    expect(await reasons({ pickups: close })).toEqual(['nearby_pickup']);
    expect(await reasons({ pickups: [north(town.centre, 0.31), north(town.centre, 1)] })).toEqual([]);
    expect(await reasons({ pickups: close, scheduledAt: later(0.6 * HOUR) })).toEqual([]);
    expect(await reasons({ phone, scheduledAt: later(DAY) })).toEqual([]);
    expect(await reasons({ phone, exceptId: id })).toEqual([]);
    expect(await reasons({ phone, pickups: close }, coordinator)).toEqual([]);
    await dispatcher.api(tripsApi.transition, { params: { id }, body: { to: 'cancelled', reason: 'test' } });
    expect(await reasons({ phone, pickups: close })).toEqual([]);
  });

  test('each type has its count of free vehicles and the nearest', async () => {
    const operator = await createTrackedOperator(world);
    const crews = [await operator.addCrew(), await operator.addCrew(), await operator.addCrew()];
    await operator.addCrew('ALS');
    await operator.send(...crews.map((crew, index) => operator.fixOf(crew, north(town.centre, index + 1))));
    await operator.drive(await operator.book(), crews[0], 'dispatched');

    expect(
      (await operator.dispatcher.api(intakeApi.vehicles, { body: { pickup: town.centre } })).items,
    ).toEqual([
      {
        type: 'BLS',
        count: 2,
        nearest: { regNumber: crews[1].vehicle.regNumber, distanceKm: expect.closeTo(2, 1), assumed: null },
      },
      { type: 'ALS', count: 1, nearest: null },
      { type: 'PTS', count: 0, nearest: null },
      { type: 'mortuary', count: 0, nearest: null },
    ]);
    expect(
      (await (await operator.addHospital()).coordinator.send('POST', '/intake/vehicles', {})).status,
    ).toBe(403);
  });
});
