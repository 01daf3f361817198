import { distanceKm, isInIndia } from '@ambufleet/core/geo';
import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { beforeAll, expect, test } from 'vitest';
import { finderOver } from './finder';
import { entryAt } from './gazetteer';
import { buildMapPlaces } from './mapPlaces';
import { loadBundledPlaces } from './placeIndex';
import { countTypos } from './typos';

const MUMBAI = { lat: 19.07, lon: 72.88 };
const at = (north, east, tags) => ({ lat: 19 + north / 111, lon: 72.84 + east / 105, tags });

// Positions are invented, in km from a point in Mumbai.
const FEATURES = [
  at(0, 0, { name: 'Parel', place: 'suburb' }),
  at(12, 1, { name: 'Vaishali Nagar', 'name:mr': 'वैशाली नगर', place: 'suburb' }),
  at(6, 0, { name: 'Deepwadi', place: 'neighbourhood' }),
  at(0.3, 0.2, { name: 'King Edward Memorial Hospital', amenity: 'hospital' }),
  at(0.31, 0.2, { name: 'King Edward Memorial Hospital', building: 'hospital' }),
  at(3, 2, { name: 'Sawai Mansingh Hospital', amenity: 'hospital' }),
  at(4, 2, { name: 'J.J. Hospital', alt_name: 'Sir Jamshedjee Hospital', amenity: 'hospital' }),
  at(5, 3, { name: 'LTM Hospital', amenity: 'hospital' }),
  at(0.5, 0.6, { name: 'Lotus Clinic', amenity: 'clinic' }),
  at(12.2, 1.1, { name: 'Lotus Clinic', amenity: 'clinic' }),
  at(1, 0, { name: 'Ambedkar Marg', highway: 'primary' }),
  at(1.2, 0, { name: 'Ambedkar Marg', highway: 'primary' }),
  at(8, 0, { name: 'Sector 14', place: 'neighbourhood' }),
  at(9, 0, { name: 'Sector 15', place: 'neighbourhood' }),
  at(2, 2, { name: 'மீனாட்சி கோயில்', 'name:en': 'Meenakshi Temple', amenity: 'place_of_worship' }),
];

let bundled, finder, bare;
beforeAll(async () => {
  bundled = await loadBundledPlaces();
  finder = finderOver(bundled, buildMapPlaces(FEATURES));
  bare = finderOver(bundled, buildMapPlaces([]));
});

test.each([
  ['vaishaali nagar', 'Vaishali Nagar'],
  ['waisali ngr', 'Vaishali Nagar'],
  ['vaishalinagar', 'Vaishali Nagar'],
  ['vaihsali nagar', 'Vaishali Nagar'],
  ['vaish', 'Vaishali Nagar'],
  ['वैशाली नगर', 'Vaishali Nagar'],
  ['dip vadi', 'Deepwadi'],
  ['दीपवाड़ी', 'Deepwadi'],
  ['KEM', 'King Edward Memorial Hospital'],
  ['k.e.m. hosp', 'King Edward Memorial Hospital'],
  ['hospital king edward', 'King Edward Memorial Hospital'],
  ['opp. KEM hospital', 'King Edward Memorial Hospital'],
  ['KEM ke paas', 'King Edward Memorial Hospital'],
  [
    'Room 4, Shanti Sadan, near KEM Hospital, Parel, Bombay, Maharashtra 400012',
    'King Edward Memorial Hospital',
  ],
  ['SMS hospital', 'Sawai Mansingh Hospital'],
  ['jj hosp', 'J.J. Hospital'],
  ['jamshedji', 'J.J. Hospital'],
  ['Lokmanya Tilak Municipal Hospital', 'LTM Hospital'],
  ['ambedkar rd', 'Ambedkar Marg'],
  ['sec15', 'Sector 15'],
  ['Plot No. 14 sector 15', 'Sector 15'],
  ['Parel 4th block', 'Parel'],
  ['Deepwadi 2nd stage Mumbai', 'Deepwadi'],
  ['minakshi mandir', 'Meenakshi Temple'],
  ['மீனாட்சி கோயில்', 'Meenakshi Temple'],
  ['Flat 3, Xyzzy Towers, Deepwadi, Mumbai', 'Deepwadi'],
])('"%s" finds %s on the map', (typed, name) => {
  expect(finder.search(typed, { near: MUMBAI, limit: 5 })[0]).toMatchObject({ name });
});

test('namesakes show their locality, which can also be typed; repeats of one place are merged', () => {
  const addresses = (typed) => finder.search(typed, { near: MUMBAI, limit: 8 }).map(({ address }) => address);
  expect(addresses('lotus clinic').slice(0, 2).sort()).toEqual([
    'Lotus Clinic, Parel, Mumbai',
    'Lotus Clinic, Vaishali Nagar, Mumbai',
  ]);
  expect(addresses('lotus clinic parel')[0]).toBe('Lotus Clinic, Parel, Mumbai');
  expect(addresses('king edward').filter((address) => address.startsWith('King Edward M'))).toHaveLength(1);
});

test.each([
  ['560038', /Bangalore 560038/],
  ['PIN 110 001', /110001/],
  ['koramangla bengaluru', /^Koramangala, Bangalore/],
  ['Rampur Bagalkot', /^Rampur, Bagalkot/],
  ['Padi, Chennai', /^Padi/],
  ['Calcutta', /^Kolkata/],
  ['trivandrum', /^Thiruvananthapuram/],
])('with no map, "%s" is found and marked approximate', (typed, address) => {
  expect(bare.search(typed, { near: MUMBAI, limit: 5 })[0]).toMatchObject({
    address: expect.stringMatching(address),
    approximate: true,
  });
});

test('naming another city never puts a local guess first', () => {
  expect(finder.search('Lotus Hospital Kolkata', { near: MUMBAI, limit: 5 })[0].address).toMatch(/Kolkata/);
  expect(finder.search('Edward Memorial Chennai', { near: MUMBAI, limit: 5 })[0].address).toMatch(/Chennai/);
});

test('of namesakes across India, the nearest comes first', () => {
  for (const city of ['Bengaluru', 'Lucknow']) {
    const centre = bare.findCity(city);
    expect(distanceKm(bare.search('indira nagar', { near: centre, limit: 5 })[0], centre)).toBeLessThan(25);
  }
});

test('a short plus code goes by the town after it, or else by the city', () => {
  const hawaMahal = { lat: 26.92394, lon: 75.82674 };
  expect(
    distanceKm(bare.search('WRFG+HM Jaipur, Rajasthan', { near: MUMBAI, limit: 5 })[0], hawaMahal),
  ).toBeLessThan(0.015);
  expect(
    distanceKm(bare.search('come to WRFG+HM', { near: bare.findCity('Jaipur'), limit: 5 })[0], hawaMahal),
  ).toBeLessThan(0.015);
  expect(bare.search('WRFG+HM', { near: null, limit: 5 })).toEqual([]);
});

test.each([
  ['Bombay', 'Mumbai, Maharashtra'],
  ['gurgaon', 'Gurugram, Haryana'],
  ['Hydrabad', 'Hyderabad, Telangana'],
  ['Aurangabad', 'Aurangabad, Maharashtra'],
  ['Aurangabad, Bihar', 'Aurangabad, Bihar'],
  ['Nowhereville', undefined],
])('the city "%s" is %s', (typed, address) => expect(bare.findCity(typed)?.address).toBe(address));

test('a position is named by the best thing near it', () => {
  const name = (north, east) => finder.describe(at(north, east)).address;
  expect(name(0.3, 0.21)).toBe('King Edward Memorial Hospital, Parel, Mumbai');
  expect(name(0.3, 0.35)).toBe('Near King Edward Memorial Hospital, Parel, Mumbai');
  expect(name(1.05, 0)).toBe('Ambedkar Marg, Parel, Mumbai');
  expect(finder.locality(at(11.5, 1)).name).toBe('Vaishali Nagar');
  expect(bare.describe({ lat: 12.97, lon: 77.64 }).address).toMatch(/Bengaluru$/);
  expect(bare.describe({ lat: 40, lon: -75 })).toBeNull();
});

test('the bundled list has lost its bad rows, and few good ones', () => {
  const entries = Array.from(bundled.gazetteer.kinds, (_, index) => entryAt(bundled.gazetteer, index));
  expect(entries.length).toBeGreaterThan(150_000);
  expect(entries.filter((entry) => !isInIndia(entry))).toEqual([]);
  // The source puts the first at 0,0 and the second, which is in Punjab, near Gurugram.
  expect([
    ...bare.search('182101', { near: null, limit: 5 }),
    ...bare.search('141127', { near: null, limit: 5 }),
  ]).toEqual([]);
});

test('any text gives a bounded list of real positions', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'grapheme', maxLength: 60 }), fc.lorem({ maxCount: 30 })),
      (text) => {
        const places = finder.search(text, { near: MUMBAI, limit: 5 });
        return (
          places.length <= 5 && places.every(({ lat, address }) => Math.abs(lat) <= 90 && address !== '')
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('typos are the edit distance, except that a swap counts once', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 7 });
  fc.assert(
    fc.property(word, word, (a, b) => {
      const typos = countTypos(a, b, 9);
      return (
        typos <= distance(a, b) &&
        2 * typos >= distance(a, b) &&
        [1, 2, 3].every((most) => countTypos(a, b, most) === Math.min(typos, most + 1))
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(countTypos('nagar', 'ngaar', 3)).toBe(1);
});
