import { alertsApi, type AlertKind } from '@ambufleet/core/api/alerts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { HOUR, MINUTE, SECOND } from '@ambufleet/core/time';
import type { Town } from '../../demo/town/town';
import type { TestCrew } from '../operator';
import type { TrackedOperator } from '../tracking';
import type { World } from '../world';
import { shifted, type Truth } from './tracker';

export const FIX_EVERY = 20 * SECOND;
const SPEED_KMH = 25;
const STRIDE_KM = (SPEED_KMH * FIX_EVERY) / HOUR;
const DETOUR_METRES = 1500;
/** The rule's 500 m, and room for drift and for measuring to points rather than to the line. */
const SURELY_OFF_KM = 0.55;

export const MISHAPS = ['detour', 'heat', 'cut', 'panic', 'dawdle', 'unassigned', 'blackout'] as const;
type Mishap = (typeof MISHAPS)[number];

/** It must be alerted between the two times. */
export interface Incident {
  kind: AlertKind;
  /** A vehicle or a booking. */
  subjectId: string;
  from: number;
  dueAt: number;
}

export interface Scene {
  world: World;
  operator: TrackedOperator;
  town: Town;
  incidents: Incident[];
  /** What goes wrong on the next trip, if anything. */
  nextMishap(): Mishap | undefined;
  /** No trip starts after this. */
  lastCallAt: number;
  longestRest: number;
}

/** A point for each fix along a line. */
function strides(line: Point[]): Point[] {
  const points: Point[] = [];
  let ahead = 0;
  line.slice(1).forEach((to, index) => {
    const from = line[index]!;
    const km = distanceKm(from, to);
    for (; ahead < km; ahead += STRIDE_KM) {
      const share = ahead / km;
      points.push({
        lat: from.lat + share * (to.lat - from.lat),
        lon: from.lon + share * (to.lon - from.lon),
      });
    }
    ahead -= km;
  });
  return [...points, ...line.slice(-1)];
}

/** One crew's trips, made through the API. It yields the truth once for each `FIX_EVERY`. */
export async function* workDay(
  scene: Scene,
  crew: TestCrew,
  stand: Point,
  random: () => number,
): AsyncGenerator<Truth, never> {
  const { world, operator, town } = scene;
  const now = () => world.clock.now();
  const { api } = crew.driver;
  const anyOf = (places: Point[]) => shifted(places[Math.floor(random() * places.length)]!, 0, 0);
  const road = async (...stops: Point[]) =>
    strides(decodePolyline((await world.context.maps.route(stops, SPEED_KMH)).routePolyline));
  const plant = (kind: AlertKind, within: number, subjectId = crew.vehicle.id, from = now()) =>
    scene.incidents.push({ kind, subjectId, from, dueAt: now() + within });
  let here = stand;

  function* wait(milliseconds: number, unusual?: Partial<Truth>) {
    for (const until = now() + milliseconds; now() < until;)
      yield { ...here, speedKmh: 0, ignition: false, acOn: false, ...unusual };
  }
  function* drive(points: Point[], unusual?: Partial<Truth>) {
    for (here of points) yield { ...here, speedKmh: SPEED_KMH, ignition: true, acOn: true, ...unusual };
  }
  function* stray(route: Point[]) {
    const clearance = (point: Point) => Math.min(...route.map((other) => distanceKm(point, other)));
    const ends = Array.from({ length: 8 }, (_, eighth) => shifted(here, DETOUR_METRES, eighth / 8));
    const out = strides([here, ends.sort((a, b) => clearance(b) - clearance(a))[0]!]);
    const isOff = (point?: Point) => point && clearance(point) > SURELY_OFF_KM;
    const third = out.findIndex((_, index) => [0, 1, 2].every((back) => isOff(out[index - back])));
    if (third < 0) return;
    const leftAt = now();
    yield* drive(out.slice(0, third), { fault: 'none' });
    plant('route_deviation', 0, crew.vehicle.id, leftAt);
    yield* drive([...out.slice(third), ...out.toReversed()], { fault: 'none' });
  }
  /** Stands in traffic until any chance fault is over, so that a planted one starts at a known time. */
  const settle = () => wait(MINUTE, { ignition: true, acOn: true, fault: 'none' });

  for (;;) {
    yield* wait(random() * scene.longestRest);
    if (now() > scene.lastCallAt) yield* wait(Infinity);
    const mishap = scene.nextMishap();
    const [pickup, drop] = [anyOf(town.localities), anyOf(town.hospitals)];

    if (mishap === 'blackout') {
      const errand = await road(here, anyOf(town.landmarks));
      yield* drive(errand.slice(0, 1), { fault: 'none' });
      plant('stale_position', 5 * MINUTE);
      yield* drive(errand, { fault: 'offline' });
      yield* wait(20 * MINUTE, { fault: 'offline' });
    }
    const booking = await operator.book({
      priority: mishap === 'unassigned' ? 'emergency' : 'routine',
      stops: [
        { kind: 'pickup', address: 'Home', ...pickup },
        { kind: 'drop', address: 'Hospital', ...drop },
      ],
    });
    const params = { id: booking.id };
    if (mishap === 'unassigned') {
      plant('running_late', 2 * MINUTE, booking.id);
      yield* wait(4 * MINUTE);
    }
    await operator.drive(booking, crew, 'dispatched');
    await api(tripsApi.accept, { params });
    if (mishap === 'blackout') {
      plant('stale_position', 5 * MINUTE, booking.id);
      yield* wait(2 * MINUTE, { fault: 'offline' });
    }
    if (mishap === 'dawdle') plant('running_late', 15 * MINUTE, booking.id);
    yield* wait((mishap === 'dawdle' ? 20 : 1) * MINUTE, { ignition: mishap === 'dawdle' });

    const [approach, route] = [await road(here, pickup), await road(pickup, drop)];
    yield* drive(approach);
    await api(tripsApi.arrive, { params: { ...params, seq: 1 } });
    yield* wait((2 + 10 * random()) * MINUTE);
    await api(tripsApi.verifyCode, { params, body: { code: booking.code ?? '' } });

    const half = Math.ceil(route.length / 2);
    yield* drive(route.slice(0, half));
    if (mishap) yield* settle();
    if (mishap === 'detour') yield* stray([...approach, ...route]);
    if (mishap === 'panic') {
      plant('sos', 0);
      yield* drive([here], { sos: true, fault: 'none' });
      yield* settle();
      await operator.dispatcher.api(alertsApi.acknowledgeAll, { body: { kind: 'sos' } });
    }
    if (mishap === 'heat' || mishap === 'cut') {
      plant(mishap === 'heat' ? 'ac_off' : 'stale_position', 5 * MINUTE + SECOND);
      yield* wait(8 * MINUTE, { ignition: true, fault: mishap === 'cut' ? 'cut' : 'none' });
    }
    yield* drive(route.slice(half));
    yield* wait(4 * random() * MINUTE);
    await api(tripsApi.transition, { params, body: { to: 'dropped' } });
    yield* wait(10 * random() * MINUTE);
    yield* drive(await road(drop, stand));
  }
}
