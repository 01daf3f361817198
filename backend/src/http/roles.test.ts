import { afterAll, beforeAll, expect, it } from 'vitest';
import { connect } from '../testing/client';
import { createOperator, JAIPUR_STOPS, STANDARD_RATES } from '../testing/operator';
import { createTrackedOperator } from '../testing/tracking';
import { startWorld } from '../testing/world';

const ROLE_LETTERS = { admin: 'A', dispatcher: 'D', driver: 'R', hospital: 'H' };
const ROUTE_END = { name: 'Pune', lat: 18.5, lon: 73.8, radiusKm: 10 };
const FIXED_PRICE = { vehicleType: 'ALS', origin: ROUTE_END, destination: ROUTE_END, price: 100 };
const HANDOVER = { amount: 100, expected: { inHand: 0, lastHandoverId: null } };
const PATIENT = 'Zubeida Quereshi';

/**
 * Who may call each route, written apart from the routes' own declarations: Admin, Dispatcher, dRiver and
 * Hospital coordinator. A second value is a well-formed body, so that refusals come from scope and not shape.
 */
function roleTable(ids) {
  const trip = { vehicleType: 'BLS', stops: JAIPUR_STOPS };
  const reason = { reason: 'Checking roles' };
  const spell = { start: '2027-02-01T08:00', end: '2027-02-01T20:00' };
  const resource = (path, readers, writers, body) => ({
    [`GET ${path}`]: [readers],
    [`GET ${path}/{id}`]: [readers],
    [`POST ${path}`]: [writers, body],
    [`PATCH ${path}/{id}`]: [writers, {}],
    [`DELETE ${path}/{id}`]: [writers],
  });
  const each = (roles, ...routes) => Object.fromEntries(routes.map((route) => [route, [roles]]));
  const reports = [
    'drivers',
    'utilization',
    'revenue',
    'owed',
    'refunds',
    'advances',
    'outstanding',
    'referrals',
    'collections',
    'register',
  ];

  return {
    ...each(
      'public',
      'GET /health',
      'POST /auth/otp',
      'POST /auth/verify',
      'GET /track/{token}',
      'GET /track/{token}/road',
      'GET /track/{token}/map/tiles/{z}/{x}/{y}',
      'GET /map/google/tiles/{z}/{x}/{y}',
    ),
    ...each(
      'feed',
      'POST /gps/fixes',
      'POST /gps/traccar',
      'GET /gps/osmand/{key}',
      'POST /gps/osmand/{key}',
    ),
    ...each(
      'ADRH',
      'GET /me',
      'PATCH /me',
      'POST /me/deletion-request',
      'POST /auth/sign-out',
      'GET /organisation',
      'GET /notifications',
    ),
    ...each('ADRH', 'GET /map', 'GET /map/tiles/{z}/{x}/{y}', 'GET /map/google', 'GET /map/google/credit'),
    'POST /organisation': ['A', { name: 'Again', city: 'Pune' }],
    ...each(
      'A',
      'PATCH /organisation',
      'PUT /map',
      'GET /map/plan',
      'GET /sms',
      'POST /sms/test',
      'GET /audit',
      'GET /audit/people',
      ...reports.map((name) => `GET /reports/${name}`),
    ),

    ...resource('/users', 'AD', 'A', {
      name: 'New',
      phone: '9700000000',
      role: 'hospital',
      hospitalId: ids.hospitals,
    }),
    ...resource('/vehicles', 'AD', 'A', { regNumber: 'RJ14AA0001', type: 'ALS' }),
    ...resource('/hospitals', 'ADH', 'A', { name: 'New', creditDays: 0 }),
    ...resource('/rate-cards', 'AD', 'A', {
      ...STANDARD_RATES,
      vehicleType: 'ALS',
      hospitalId: ids.hospitals,
    }),
    ...resource('/extras', 'AD', 'A', { name: 'Freezer box', price: 100, unit: 'trip' }),
    'GET /extras': ['ADH'],
    ...resource('/fixed-prices', 'AD', 'A', FIXED_PRICE),
    ...resource('/shifts', 'ADR', 'AD', { ...spell, driverId: ids.users, vehicleId: ids.vehicles }),
    ...resource('/staff', 'ADH', 'AH', { name: 'New', hospitalId: ids.hospitals }),
    ...resource('/staff-duties', 'AH', 'AH', { ...spell, staffId: ids.staff }),
    ...resource('/saved-places', 'AD', 'AD', { name: 'New gate', lat: 26.9, lon: 75.8 }),
    ...each('A', ...['users', 'vehicles', 'hospitals'].map((kind) => `GET /${kind}/{id}/dependants`)),
    'GET /staff/{id}/dependants': ['AH'],
    ...each(
      'A',
      'POST /lists/imports',
      'GET /lists/imports/progress',
      'GET /lists/export',
      'GET /lists/template',
    ),
    'POST /shifts/patterns': [
      'AD',
      {
        driverId: ids.users,
        vehicleId: ids.vehicles,
        startTime: '08:00',
        endTime: '20:00',
        weekdays: [1],
        firstDay: '2028-06-01',
        lastDay: '2028-06-30',
      },
    ],
    'POST /shifts/copy-week': ['AD', { weekStart: '2027-03-01' }],
    'PUT /bookings/{id}/plan': ['AD', { vehicleId: ids.vehicles }],
    'POST /bookings/{id}/plan/dispatch': ['AD', { vehicleId: ids.vehicles, start: spell.start }],
    'POST /plan/changes': ['AD', { changes: [{ bookingId: ids.bookings, vehicleId: null }] }],
    'POST /plan/suggest': ['AD', { date: '2027-01-06', keepFree: { BLS: 9 } }],
    'POST /plan/repair': ['AD', { date: '2027-01-06' }],
    'GET /me/plan': ['R'],
    'GET /me/duty': ['R'],
    'POST /me/sos': ['R'],
    'POST /me/fixes': ['R', { fixes: [] }],
    'PUT /me/duty': ['R', { onDuty: true }],

    ...each('ADH', 'GET /places', 'GET /places/reverse', 'GET /places/hospitals'),
    'POST /route': ['ADH', trip],
    'POST /route/choices': ['AD', trip],
    ...each('ADH', 'GET /route/carriageways'),
    'POST /quotes': ['ADH', { ...trip, hospitalId: ids.hospitals }],
    'POST /quotes/shorter-order': ['ADH', { ...trip, hospitalId: ids.hospitals }],
    'POST /intake/patients': ['ADH', { phone: '9800000001' }],
    'POST /intake/boarded-spots': ['ADH', { phone: '9800000001' }],
    'POST /intake/duplicates': ['ADH', { phone: '9800000001', pickups: JAIPUR_STOPS }],
    'POST /intake/vehicles': ['AD', { pickup: JAIPUR_STOPS[0] }],

    ...each(
      'ADRH',
      'GET /bookings',
      'GET /bookings/{id}',
      'GET /bookings/{id}/audit',
      'GET /bookings/{id}/receipt',
    ),
    'POST /bookings': ['ADH', { ...trip, hospitalId: ids.hospitals }],
    'POST /booking-series': [
      'ADH',
      { ...trip, hospitalId: ids.hospitals, weekdays: [1], until: '2027-01-12' },
    ],
    'PATCH /bookings/{id}': ['ADH', {}],
    'GET /bookings/{id}/series': ['ADH'],
    'PATCH /bookings/{id}/series': ['ADH', { trips: [{ id: ids.bookings, version: 1 }] }],
    'POST /bookings/{id}/series/cancel': ['ADH', { tripIds: [ids.bookings], reason: 'test' }],
    'POST /bookings/{id}/series/pause': ['ADH', { tripIds: [ids.bookings] }],
    'POST /bookings/{id}/series/resume': ['ADH', { tripIds: [ids.bookings] }],
    'POST /bookings/{id}/ready': ['ADH'],
    ...each('AD', 'POST /bookings/{id}/correct', 'POST /bookings/{id}/correct/preview'),
    'POST /track/{token}/location': ['public', { lat: 26.9, lon: 75.8, accuracy: 10 }],
    ...each(
      'ADH',
      'GET /arrivals',
      'POST /family-links',
      'GET /family-links/{id}',
      'POST /bookings/{id}/link',
      'DELETE /bookings/{id}/link',
      'POST /bookings/{id}/link/sms',
    ),
    'POST /family-links/{id}/sms': ['ADH', { phone: '9800000001' }],
    'DELETE /bookings/{id}/caller-location': ['AD'],
    'POST /bookings/settle': ['ADH', { key: 'never sent' }],
    'POST /bookings/{id}/transition': [
      'ADRH',
      (role) => ({ to: role === 'driver' ? 'completed' : 'cancelled' }),
    ],
    ...each(
      'ADR',
      'POST /bookings/{id}/accept',
      'POST /bookings/{id}/take-over',
      'POST /bookings/{id}/stops/{seq}/arrive',
      'POST /bookings/{id}/stops/{seq}/depart',
    ),
    'POST /bookings/{id}/stops/{seq}/confirm-waiting': ['AD', { minutes: 0 }],
    'POST /bookings/{id}/verify-code': ['ADR', { code: '0000' }],
    'POST /bookings/{id}/ask-drop': ['ADR', {}],
    'POST /bookings/{id}/notes': ['ADR', { note: 'Checking roles' }],
    'PUT /bookings/{id}/signature': ['ADR', { path: 'M1 1L2 2' }],
    ...each(
      'AD',
      'POST /bookings/{id}/reissue-code',
      'POST /bookings/{id}/price',
      'GET /bookings/{id}/candidates',
      'GET /bookings/{id}/plan/options',
      'GET /bookings/{id}/plan/upsets',
      'GET /plan',
      'GET /plan/due',
      'GET /plan/keep-free',
      'GET /bookings/{id}/whereabouts',
      'GET /bookings/{id}/track',
      'POST /bookings/{id}/track/export',
    ),
    'POST /bookings/{id}/change-crew': ['AD', { ...reason, vehicleId: ids.vehicles }],
    'POST /bookings/{id}/undo-assignment': ['AD', { assignmentId: ids.bookings, vehicleId: ids.vehicles }],
    'POST /bookings/{id}/change-drop': ['AD', { ...reason, drop: JAIPUR_STOPS[1] }],
    'POST /bookings/{id}/change-drop/preview': ['AD', { drop: JAIPUR_STOPS[1] }],
    'PUT /bookings/{id}/handover': ['AD', { place: JAIPUR_STOPS[1] }],
    'PUT /vehicles/{id}/maintenance': ['AD', { maintenance: false }],
    'POST /bookings/{id}/adjust-fare': ['AD', { ...reason, fareFinal: 140_000 }],
    'POST /bookings/{id}/agreed-fare': ['AD', { agreedFare: null }],
    'POST /bookings/{id}/extras': ['AD', { extras: [{ extraId: ids.extras, quantity: 1 }] }],
    'POST /bookings/{id}/write-off': ['A', { ...reason, amount: 100 }],

    ...each('ADRH', 'GET /payments', 'GET /payments/{id}'),
    'POST /payments': ['ADR', { bookingId: ids.bookings, amount: 100, method: 'cash' }],
    'POST /bookings/{id}/refunds': ['AD', { amount: 100, method: 'cash' }],
    'POST /bookings/{id}/costs': ['ADR', { kind: 'toll', amount: 100 }],
    'POST /bookings/{id}/costs/{costId}/remove': ['ADR'],
    'GET /me/cash': ['R'],
    ...each('AD', 'GET /cash', 'GET /cash-handovers', 'GET /users/{id}/trip-costs'),
    'POST /cash-handovers': ['AD', { ...HANDOVER, driverId: ids.users }],
    'POST /cash-handovers/{id}/undo': ['AD', reason],
    'POST /payments/{id}/reverse': ['AD', reason],
    'POST /payments/{id}/review': ['AD', { outcome: 'returned' }],
    ...each('AH', 'GET /invoices', 'GET /invoices/{id}', 'GET /balances'),
    'POST /invoices': ['A', { period: '2027-01', hospitalId: ids.hospitals }],
    'GET /bookings/{id}/drivers': ['AD'],
    'POST /invoices/{id}/refunds': ['A', { amount: 100, method: 'bank' }],
    'POST /invoices/{id}/payments': ['A', { amount: 100, method: 'bank' }],
    'POST /invoices/{id}/payments/{paymentId}/reverse': ['A', reason],

    ...each(
      'AD',
      'GET /dashboard',
      'GET /alerts',
      'POST /alerts/{id}/ack',
      'GET /fleet/waiting',
      'GET /vehicles/{id}/card',
      'GET /vehicles/{id}/history',
    ),
    'POST /alerts/ack': ['AD', { kind: 'stale_position' }],
    ...each('A', 'GET /gps/keys', 'DELETE /gps/keys/{id}', 'GET /gps/devices', 'GET /gps/unknown-devices'),
    'POST /gps/keys': ['A', { name: 'New' }],
    'PUT /vehicles/{id}/ac-source': ['A', { acSource: 'ac', acInverted: false }],
    'POST /vehicles/{id}/move-tracker': ['A', { deviceId: 'another', vehicleId: ids.vehicles }],

    ...each(
      'AD',
      'GET /demand',
      'GET /demand/areas',
      'GET /demand/areas/{cell}',
      'GET /demand/forecast',
      'GET /demand/posts',
      'GET /demand/coverage',
      'GET /demand/what-if',
      'POST /demand/advice',
    ),
    ...each('AD', 'POST /demand/moves/{id}/send', 'POST /demand/moves/{id}/dismiss'),
    ...each(
      'AD',
      'POST /demand/imports',
      'PUT /demand/imports/pins',
      'GET /demand/imports',
      'GET /demand/imports/progress',
      'DELETE /demand/imports/{id}',
    ),

    ...each(
      'A',
      'POST /users/{id}/sign-in-code',
      'POST /users/{id}/erase',
      'GET /privacy/requests',
      'GET /privacy/deleted-users',
      'GET /privacy/patient-requests',
      'GET /privacy/retention',
      'POST /privacy/anonymise',
    ),
    'POST /privacy/patient-requests': ['A', { bookingIds: [ids.bookings] }],
  };
}

let world, trackingToken, ids, insiders, outsiders, feed, routes;

beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  const operator = await createTrackedOperator(world);
  const { admin, dispatcher } = operator;
  const [crew, { hospital, coordinator }] = [await operator.addCrew(), await operator.addHospital()];
  const add = async (path, body, headers?) => {
    const answer = await admin.send('POST', path, body, headers);
    expect([path, answer.status < 300]).toEqual([path, true]);
    return answer.body;
  };
  const book = () => operator.book({ patientName: PATIENT, hospitalId: hospital.id });

  const billed = await operator.drive(await book(), crew, 'dropped');
  await add('/payments', { bookingId: billed.id, amount: 130_000, method: 'billed' });
  const [invoice] = (await add('/invoices', { period: '2027-01' })).items;
  const booking = await operator.drive(await book(), crew, 'dropped');
  ({ trackingToken } = await book());
  await operator.visit(crew, [JAIPUR_STOPS[0]]);
  world.clock.advance(6 * 60_000);
  await world.runJobs();
  const staff = await add('/staff', { name: 'Ward sister', hospitalId: hospital.id });
  await add('/demand/imports', 'time,lat,lon\n2027-01-05 10:00,26.9,75.8\n', { 'Content-Type': 'text/csv' });
  const firstOf = async (path) => (await admin.send('GET', path)).body.items[0].id;

  ids = {
    users: crew.driver.user.id,
    vehicles: crew.vehicle.id,
    shifts: crew.shift.id,
    hospitals: hospital.id,
    bookings: booking.id,
    invoices: invoice.id,
    staff: staff.id,
    keys: operator.keyId,
    'family-links': (await add('/family-links', {})).id,
    'cash-handovers': (await add('/cash-handovers', { ...HANDOVER, driverId: crew.driver.user.id })).id,
    'rate-cards': booking.rateCard.id,
    extras: (await add('/extras', { name: 'Oxygen', price: 100, unit: 'hour' })).id,
    'fixed-prices': (await add('/fixed-prices', FIXED_PRICE)).id,
    alerts: await firstOf('/alerts'),
    imports: await firstOf('/demand/imports'),
    payments: (await add('/payments', { bookingId: booking.id, amount: 100, method: 'cash' })).id,
    paymentId: (await add(`/invoices/${invoice.id}/payments`, { amount: 100, method: 'bank' })).payments[0]
      .id,
    'staff-duties': (
      await add('/staff-duties', { staffId: staff.id, start: '2027-01-07T08:00', end: '2027-01-07T16:00' })
    ).id,
    'saved-places': (await add('/saved-places', { name: 'Emergency gate', lat: 26.9, lon: 75.8 })).id,
  };
  feed = connect(world.url, operator.key);
  insiders = [coordinator, crew.driver, dispatcher, admin];
  outsiders = [
    (await operator.addHospital()).coordinator,
    (await operator.addCrew()).driver,
    (await createOperator(world)).admin,
  ];

  const { paths } = (await world.anonymous.send('GET', '/openapi.json')).body;
  const isDestructive = (route) => /^DELETE|erase$/.test(route);
  routes = Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
    .sort((a, b) => isDestructive(a) - isDestructive(b));
});
afterAll(() => world.close());

/** Makes the call with the insiders' records, and says whether it named any of them. */
async function call(client, route, role = 'admin') {
  const [method, template] = route.split(' ');
  const [, given] = roleTable(ids)[route];
  const body = typeof given === 'function' ? given(role) : given;
  const path = template
    .replace(/([\w-]+)\/\{id\}/, (_, kind) => `${kind}/${ids[kind] ?? crypto.randomUUID()}`)
    .replace('{token}', trackingToken)
    .replace('{paymentId}', ids.paymentId)
    .replace('{costId}', crypto.randomUUID())
    .replace('{cell}', '873da218dffffff')
    .replace(/\{\w+\}/g, '1');
  const query =
    method === 'GET' && /reports|places/.test(path)
      ? '?from=2027-01-01&to=2027-01-31&at=26.9,75.8&near=26.9,75.8&q=Emergency'
      : '';
  const named = Object.values(ids).some((id) => `${path}${JSON.stringify(body)}`.includes(id));
  return { named, ...(await client.send(method, path + query, body)) };
}

const allows = (route, role) => roleTable(ids)[route][0].includes(ROLE_LETTERS[role]);
const isOpen = (route) => ['public', 'feed'].includes(roleTable(ids)[route][0]);
/** A session of its own for each call, since one of the calls is signing out. */
const callAs = async ({ user }, route) => call(await world.signIn(user.phone), route, user.role);

it('has every route of the OpenAPI document in the role table, and no other', () => {
  expect(routes.toSorted()).toEqual(Object.keys(roleTable(ids)).sort());
});

it('refuses the signed out, a GPS key anywhere but a feed, and a session on a feed', async () => {
  for (const route of routes.filter((each) => roleTable(ids)[each][0] !== 'public')) {
    const wrongBearer = isOpen(route) ? insiders.at(-1) : feed;
    for (const client of [world.anonymous, wrongBearer])
      expect.soft((await call(client, route)).status, route).toBe(401);
  }
});

it("opens the link's own routes with a family's token, shows no patient or id there, and opens nothing else", async () => {
  for (const route of routes) {
    const isOfLink = route.includes(' /track/');
    if (!isOfLink && roleTable(ids)[route][0] === 'public') continue;
    const { status, body } = await call(
      isOfLink ? world.anonymous : connect(world.url, trackingToken),
      route,
    );
    expect.soft(isOfLink ? [200, 204] : [401], route).toContain(status);
    for (const secret of [PATIENT, ...Object.values(ids)])
      expect.soft(JSON.stringify(body), route).not.toContain(secret);
  }
});

it("shows another hospital, another driver and another organisation nothing of the insiders'", async () => {
  for (const route of routes.filter((each) => !isOpen(each))) {
    for (const outsider of outsiders) {
      const { named, status, body } = await callAs(outsider, route);
      const who = `${route} as another ${outsider.user.role}`;
      if (!allows(route, outsider.user.role)) expect.soft(status, who).toBe(403);
      else if (named) expect.soft([403, 404], who).toContain(status);
      // The default rate card and the extras are rightly quoted to every hospital of its organisation.
      const secrets = [PATIENT, ...Object.values(ids)].filter(
        (id) => outsider.user.role === 'admin' || ![ids['rate-cards'], ids.extras].includes(id),
      );
      expect
        .soft(
          secrets.filter((secret) => JSON.stringify(body).includes(secret)),
          who,
        )
        .toEqual([]);
    }
  }
});

it('lets each role call what the table gives it, and nothing else', async () => {
  for (const route of routes.filter((each) => !isOpen(each))) {
    for (const member of insiders) {
      // A link with no booking is its maker's alone.
      if (route.includes('/family-links/') && allows(route, member.user.role))
        ids['family-links'] = (await callAs(member, 'POST /family-links')).body.id;
      const { named, status } = await callAs(member, route);
      const who = `${route} as ${member.user.role}`;
      const mayBeGone = route.startsWith('DELETE') || !named;
      if (allows(route, member.user.role))
        expect.soft([401, 403, 500, ...(mayBeGone ? [] : [400, 404])], who).not.toContain(status);
      else expect.soft(status, who).toBe(403);
      // Once the driver has been erased there is nobody to sign in as.
      if (member.user.role === 'admin' && /^DELETE \/users|erase$/.test(route))
        insiders = insiders.filter(({ user }) => user.role !== 'driver');
    }
  }
});
