import type { Point } from '@ambufleet/core/geo';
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

/** Within this of a landmark, a pin is at it and not near it. */
const AT_KM = 0.05;

/** Names for a position, from the map where there is one and from the bundled places elsewhere. */
export function surroundingsIn(bundled: BundledPlaces, map: MapPlaces) {
  const townsUpTo = (rank: number) =>
    nearestIn(buildPointTree(bundled.towns.filter((town) => town.rank <= rank)));
  const [city, districtSeat, anyTown] = [townsUpTo(0), townsUpTo(1), townsUpTo(2)];
  const postalArea = nearestIn(bundled.postalAreas);
  const landmark = nearestIn(map.landmarks);
  const hospitals = neighboursIn(map.hospitals);
  const shop = nearestIn(map.shops);
  const street = nearestIn(map.streets);
  const mappedLocality = nearestIn(map.localities);
  const mappedTown = nearestIn(map.towns);

  // The list of towns holds suburbs too, so a city claims what is around it first.
  const town = (point: Point) =>
    districtSeat(point, 7) ?? city(point, 18) ?? mappedTown(point, 8) ?? anyTown(point, 25);

  function toPlace({ name, lat, lon }: NamedPoint, kind: string, approximate: boolean): Place {
    return { name, address: joinAddress(name, town({ lat, lon })?.name), lat, lon, kind, approximate };
  }

  function locality(point: Point): Place | null {
    const mapped = mappedLocality(point, 2.5) ?? mappedTown(point, 2.5);
    if (mapped) return toPlace(mapped, 'locality', false);
    const postal = postalArea(point, 25);
    const nearTown = anyTown(point, postal?.km ?? 60);
    if (nearTown) return toPlace(nearTown, 'town', true);
    return postal && toPlace(postal, 'locality', true);
  }

  function areaOf(point: Point): string {
    return joinAddress(locality(point)?.name, town(point)?.name);
  }

  function describe(point: Point): Place | null {
    const found = (name: string, kind: string, approximate = false): Place => ({
      ...{ name, kind, approximate, lat: point.lat, lon: point.lon },
      address: joinAddress(name, locality(point)?.name, town(point)?.name),
    });
    const here = landmark(point, AT_KM);
    if (here) return found(here.name, 'landmark');
    const road = street(point, 0.08);
    if (road) return found(road.name, 'street');
    const close = landmark(point, 0.2) ?? shop(point, 0.1) ?? street(point, 0.25) ?? landmark(point, 0.5);
    if (close) return found(`Near ${close.name}`, 'landmark');
    const area = locality(point);
    return area && found(area.name, area.kind, area.approximate);
  }

  function hospitalsNear(point: Point, count: number): Place[] {
    return hospitals(point, count).map((hospital) => ({
      ...{ ...hospital, kind: 'hospital', approximate: false },
      address: joinAddress(hospital.name, locality(hospital)?.name, town(hospital)?.name),
    }));
  }

  return { locality, areaOf, describe, hospitalsNear };
}

export type Surroundings = ReturnType<typeof surroundingsIn>;
