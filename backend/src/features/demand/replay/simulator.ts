import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { UNKNOWN_TYPE } from '../history/importedRows';
import { bisect } from '../model/bisect';

const KM_A_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Roads are measured between cells, so a position names its cell where that is known. */
export type Located = Point & { cell?: string };

/** Times in a replay are minutes, from any start. */
export interface Call extends Located {
  at: number;
  /** The code of the vehicle type that it wants. */
  type: number;
  /** Where the vehicle comes free, and how long after it reached the patient. */
  drop: Point;
  minutesToFree: number;
}

export interface Vehicle extends Point {
  /** The codes of the call types that it answers. */
  serves: readonly number[];
  /** It is busy until then, and its position is where it will be free. */
  freeAt: number;
  /** When it goes off to a planned run, or off duty. */
  leavesAt: number;
  headingTo: Point | null;
}

export interface Order {
  /** Its position in the fleet. */
  vehicle: number;
  to: Point;
}

/** Says where free vehicles go. It is asked after each dispatch, and with `freed` each time one comes free. */
export type Policy = (at: number, fleet: readonly Vehicle[], freed?: number) => readonly Order[];

export interface Roads {
  speedKmh: number;
  /** Never much less than the straight line. */
  km(from: Point, to: Located): number;
  /** How far a drive of that length can get in a straight line, where that is known to be less. */
  radiusOf?(km: number): number;
}

export interface Replayed {
  /** For each call, the minutes until a vehicle arrived; Infinity where none could. */
  waits: Float64Array;
  moves: number;
  /** Driven to a post or on a move, and driven to patients. */
  standbyKm: number;
  approachKm: number;
}

export function vehicleAt({ lat, lon }: Point, state: Partial<Vehicle> = {}): Vehicle {
  const { serves = [UNKNOWN_TYPE], freeAt = -Infinity, leavesAt = Infinity, headingTo = null } = state;
  return { lat, lon, serves, freeAt, leavesAt, headingTo };
}

/** Within a district this is the great-circle distance to a metre or two, at a fraction of the cost. */
export function flatKm(from: Point, to: Point, narrowing = narrowingAt((from.lat + to.lat) / 2)): number {
  const north = to.lat - from.lat;
  const east = (180 - Math.abs(180 - Math.abs(to.lon - from.lon))) * narrowing;
  return KM_A_DEGREE * Math.sqrt(north * north + east * east);
}

/** A degree of longitude as a share of one of latitude. */
export function narrowingAt(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/**
 * Plays the calls, which are in order of time. The nearest free vehicle of the right type goes, even from the road.
 * With none free, a call waits for the first to finish.
 */
export function replay(
  calls: readonly Call[],
  start: readonly Vehicle[],
  policy: Policy,
  roads: Roads,
  from = calls[0]?.at ?? 0,
): Replayed {
  const result = {
    waits: new Float64Array(calls.length).fill(Infinity),
    moves: 0,
    standbyKm: 0,
    approachKm: 0,
  };
  const fleet = start.map((vehicle) => vehicleAt(vehicle, vehicle));
  const kmLeft = fleet.map((vehicle) => (vehicle.headingTo ? roads.km(vehicle, vehicle.headingTo) : 0));
  const isBusy = fleet.map(({ freeAt }) => freeAt > from);
  /** The first to finish is last. */
  const onTrips = [...fleet.keys()]
    .filter((index) => isBusy[index])
    .sort((one, other) => fleet[other]!.freeAt - fleet[one]!.freeAt);
  const driving = new Set([...fleet.keys()].filter((index) => fleet[index]!.headingTo));
  const kmAMinute = roads.speedKmh / 60;
  const waiting: number[] = [];
  let now = from;

  function driveUntil(time: number): void {
    for (const index of driving) {
      const vehicle = fleet[index]!;
      if (!vehicle.headingTo) driving.delete(index);
      if (!vehicle.headingTo || isBusy[index]) continue;
      const km = Math.min(kmLeft[index]!, (time - now) * kmAMinute);
      const part = km < kmLeft[index]! ? km / kmLeft[index]! : 1;
      vehicle.lat += part * (vehicle.headingTo.lat - vehicle.lat);
      vehicle.lon += part * (vehicle.headingTo.lon - vehicle.lon);
      if (part === 1) vehicle.headingTo = null;
      kmLeft[index]! -= km;
      result.standbyKm += km;
    }
    now = time;
  }

  function askPolicy(freed?: number): void {
    for (const { vehicle, to } of policy(now, fleet, freed)) {
      fleet[vehicle]!.headingTo = to;
      kmLeft[vehicle] = roads.km(fleet[vehicle]!, to);
      driving.add(vehicle);
      result.moves += 1;
    }
  }

  const canTake = (vehicle: Vehicle, call: Call): boolean =>
    vehicle.leavesAt > now && vehicle.serves.includes(call.type);

  function nearestFree(call: Call): number {
    const narrowing = narrowingAt(call.lat);
    let nearest = -1;
    let least = Infinity;
    let radius = Infinity;
    for (let index = 0; index < fleet.length; index++) {
      const vehicle = fleet[index]!;
      if (isBusy[index] || KM_A_DEGREE * Math.abs(vehicle.lat - call.lat) >= radius) continue;
      if (flatKm(vehicle, call, narrowing) >= radius || !canTake(vehicle, call)) continue;
      const km = roads.km(vehicle, call);
      if (km >= least) continue;
      nearest = index;
      least = km;
      radius = roads.radiusOf?.(km) ?? km;
    }
    return nearest;
  }

  function dispatch(index: number, number: number): void {
    const vehicle = fleet[index]!;
    const call = calls[number]!;
    const km = roads.km(vehicle, call);
    const arrives = now + km / kmAMinute;
    result.waits[number] = arrives - call.at;
    result.approachKm += km;
    vehicle.lat = call.drop.lat;
    vehicle.lon = call.drop.lon;
    vehicle.freeAt = arrives + call.minutesToFree;
    vehicle.headingTo = null;
    isBusy[index] = true;
    const later = bisect(onTrips.length, (rank) => fleet[onTrips[rank]!]!.freeAt > vehicle.freeAt);
    onTrips.splice(later, 0, index);
    askPolicy();
  }

  /** False when no trip ends by then. */
  function finishNextTrip(by: number): boolean {
    const first = onTrips.at(-1);
    if (first === undefined || fleet[first]!.freeAt > by) return false;
    onTrips.pop();
    driveUntil(fleet[first]!.freeAt);
    isBusy[first] = false;
    const turn = waiting.findIndex((number) => canTake(fleet[first]!, calls[number]!));
    if (turn >= 0) dispatch(first, waiting.splice(turn, 1)[0]!);
    else askPolicy(first);
    return true;
  }

  calls.forEach((call, number) => {
    while (finishNextTrip(call.at));
    driveUntil(call.at);
    const nearest = nearestFree(call);
    if (nearest >= 0) dispatch(nearest, number);
    else waiting.push(number);
  });
  while (waiting.length > 0 && finishNextTrip(Infinity));
  return result;
}

export function countInTime({ waits }: Pick<Replayed, 'waits'>, targetMinutes: number): number {
  return waits.reduce((count, minutes) => count + Number(minutes <= targetMinutes), 0);
}
