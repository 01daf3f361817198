import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { MapCity } from '@ambufleet/core/api/maps';
import { distanceKm } from '@ambufleet/core/geo';
import { writeDurably } from '../durable';
import { OperatorError } from '../operatorError';
import type { Places } from './types';

const SAME_CITY_KM = 5;
const COORDINATES = /^(-?\d{1,2}(?:\.\d+)?)\s*,\s*(-?\d{1,3}(?:\.\d+)?)$/;

const citiesFile = (dataDir: string) => path.join(dataDir, 'cities.json');

/** A copy of the organisations' cities for the import command, which cannot open a database that is in use. */
export async function saveServedCities(dataDir: string, cities: readonly MapCity[]): Promise<void> {
  if (!isDeepStrictEqual(cities, readServedCities(dataDir)))
    await writeDurably(citiesFile(dataDir), JSON.stringify(cities));
}

export function readServedCities(dataDir: string): MapCity[] {
  const file = citiesFile(dataDir);
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as MapCity[]) : [];
}

async function locate(name: string, findCity: Places['findCity']): Promise<MapCity> {
  const typed = COORDINATES.exec(name);
  if (typed) return { name, lat: Number(typed[1]), lon: Number(typed[2]) };
  const place = await findCity(name);
  // A typed state is kept, so that the name finds the same town at the next import.
  if (place) return { name: name.includes(',') ? name : place.name, lat: place.lat, lon: place.lon };
  throw new OperatorError(
    `No town called “${name}” is known. Check the spelling, or give its position, as in 26.91,75.79.`,
  );
}

/** Adds towns given by name or as `LAT,LON`, and lists each city once. */
export async function withOtherCities(
  served: readonly MapCity[],
  names: readonly string[],
  findCity: Places['findCity'],
): Promise<MapCity[]> {
  const cities = [...served, ...(await Promise.all(names.map((name) => locate(name, findCity))))];
  return cities.filter((city) => cities.find((other) => distanceKm(city, other) < SAME_CITY_KM) === city);
}
