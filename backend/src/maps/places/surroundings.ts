import { distanceKm, type Point } from '@ambufleet/core/geo';
import type { Place } from '../types';
import type { BundledPlaces } from './bundledPlaces';
import type { MapPlaces } from './mapPlaces';
import { buildPointTree, nearestIn, neighboursIn, type NamedPoint } from './pointTree';

/** Joins the parts of an address, leaving out any that is missing or has been said. */
export function joinAddress(...parts: (string | null | undefined)[]): string {
  return parts.reduce<string>((address, part) => {
    if (!part || `, ${address},`.toLowerCase().includes(`, ${part.toLowerCase()},`)) return address;
    return address ? `${address}, ${part}` : part;
  }, '');
}

/** Within this of a landmark or a street, a pin is at it and not near it. */
const AT_KM = { landmark: 0.05, street: 0.08, postOffice: 0.001 };
const NEAR_KM = { landmark: 0.2, shop: 0.1, street: 0.25, anyLandmark: 0.5 };
/** How far each kind of place lends its name. */
const CLAIM_KM = {
  locality: 2.5,
  districtSeat: 7,
  mappedTown: 8,
  city: 18,
  postal: 25,
  anyTown: 25,
  lastResort: 60,
};
const LOCALITIES_WEIGHED = 24;
const PIN_CODES_AROUND = 3;

/** Names for a position, from the map where there is one and from the bundled places elsewhere. */
export function surroundingsIn(bundled: BundledPlaces, map: MapPlaces) {
  const townsUpTo = (rank: number) =>
    nearestIn(buildPointTree(bundled.towns.filter((town) => town.rank <= rank)));
  const [city, districtSeat, anyTown] = [townsUpTo(0), townsUpTo(1), townsUpTo(2)];
  const postalArea = nearestIn(bundled.postalAreas);
  const postalAreas = neighboursIn(bundled.postalAreas);
  const landmark = nearestIn(map.landmarks);
  const hospitals = neighboursIn(map.hospitals);
  const shop = nearestIn(map.shops);
  const street = nearestIn(map.streets);
  const localities = neighboursIn(map.localities);
  const stateTown = nearestIn(buildPointTree(bundled.towns.map((town) => ({ ...town, name: town.state }))));
  const mappedTown = nearestIn(map.towns);

  // The list of towns holds suburbs too, so a city claims what is around it first.
  const town = (point: Point) =>
    districtSeat(point, CLAIM_KM.districtSeat) ??
    city(point, CLAIM_KM.city) ??
    mappedTown(point, CLAIM_KM.mappedTown) ??
    anyTown(point, CLAIM_KM.anyTown);

  /** The one that the point lies deepest in comes first, so a township's name carries further than a colony's. */
  function localitiesAround(point: Point) {
    return localities(point, LOCALITIES_WEIGHED)
      .map((area) => ({ area, km: distanceKm(point, area) }))
      .filter(({ area, km }) => km <= Math.max(CLAIM_KM.locality, area.reachKm))
      .sort((a, b) => a.km / a.area.reachKm - b.km / b.area.reachKm)
      .map(({ area }) => area);
  }

  /** What tells a place from a namesake that would otherwise read the same. */
  function neighbourOf(place: Place): string | undefined {
    const around = [...localitiesAround(place), postalArea(place, CLAIM_KM.postal)];
    const spots = place.approximate ? [] : [street(place, NEAR_KM.street)];
    return [...spots, ...around].find(
      (other) => other && !place.address.includes(other.name) && !other.name.includes(place.name),
    )?.name;
  }

  function toPlace({ name, lat, lon }: NamedPoint, kind: string, approximate: boolean): Place {
    return { name, address: joinAddress(name, town({ lat, lon })?.name), lat, lon, kind, approximate };
  }

  function locality(point: Point): Place | null {
    const mapped = localitiesAround(point)[0] ?? mappedTown(point, CLAIM_KM.locality);
    const postal = postalArea(point, CLAIM_KM.postal);
    // A stop at the very position of a post office was put there by its name.
    if (postal && postal.km < AT_KM.postOffice) return toPlace(postal, 'locality', true);
    if (mapped) return toPlace(mapped, 'locality', false);
    const nearTown = anyTown(point, postal?.km ?? CLAIM_KM.lastResort);
    if (nearTown) return toPlace(nearTown, 'town', true);
    return postal && toPlace(postal, 'locality', true);
  }

  /** How far apart PIN codes lie here: a kilometre or two in a city, and ten in the country. */
  function postalSpacingKm(point: Point): number {
    return Math.min(
      CLAIM_KM.postal,
      Math.max(...postalAreas(point, PIN_CODES_AROUND).map((area) => distanceKm(point, area))),
    );
  }

  function areaOf(place: NamedPoint): string {
    const around = localitiesAround(place);
    const namedFor = around.find(({ name }) => place.name.includes(name));
    return joinAddress((namedFor ?? around[0] ?? locality(place))?.name, town(place)?.name);
  }

  function describe(point: Point): Place | null {
    const found = (name: string, kind: string, approximate = false): Place => ({
      ...{ name, kind, approximate, lat: point.lat, lon: point.lon },
      address: joinAddress(name, locality(point)?.name, town(point)?.name),
    });
    const here = landmark(point, AT_KM.landmark);
    if (here) return found(here.name, 'landmark');
    const road = street(point, AT_KM.street);
    if (road) return found(road.name, 'street');
    const close =
      landmark(point, NEAR_KM.landmark) ??
      shop(point, NEAR_KM.shop) ??
      street(point, NEAR_KM.street) ??
      landmark(point, NEAR_KM.anyLandmark);
    if (close) return found(`Near ${close.name}`, 'landmark');
    const area = locality(point);
    return area && found(area.name, area.kind, area.approximate);
  }

  function hospitalsNear(point: Point, count: number): Place[] {
    return hospitals(point, count).map((hospital) => ({
      ...{ name: hospital.name, lat: hospital.lat, lon: hospital.lon, kind: 'hospital', approximate: false },
      address: joinAddress(hospital.name, locality(hospital)?.name, town(hospital)?.name),
    }));
  }

  const stateOf = (point: Point) => stateTown(point, CLAIM_KM.lastResort)?.name || null;

  return { locality, postalSpacingKm, areaOf, neighbourOf, stateOf, describe, hospitalsNear };
}

export type Surroundings = ReturnType<typeof surroundingsIn>;
