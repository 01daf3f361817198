import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { instant, rangeEnd } from '@ambufleet/core/api/fields';
import type { Point } from '@ambufleet/core/geo';
import { parseRupees } from '@ambufleet/core/money';
import { normalisePhone } from '@ambufleet/core/phone';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { readDegrees, readNumber } from '../backend/src/csv/numbers';
import { openTable } from '../backend/src/csv/table';
import { textSheets } from '../backend/src/csv/textSheets';
import { readTime } from '../backend/src/csv/times';
import { UnreadableTable } from '../backend/src/csv/unreadable';
import { writeTown } from '../backend/src/demo/town/town';
import * as decoders from '../backend/src/features/tracking/feed/decoders';
import { Malformed } from '../backend/src/features/tracking/feed/values';
import { readExtract } from '../backend/src/maps/import/readExtract';
import { readPastedText } from '../backend/src/maps/places/pastedText';
import { OperatorError } from '../backend/src/operatorError';
import { makeTempDir, removeDir } from '../backend/src/testing/database';
import { AWKWARD_VALUES } from './inputs';
import { seed, sized } from './size';

const runs = { seed, numRuns: sized(2000, 100_000) };
const NOW = Date.UTC(2027, 0, 6);

/** A well-formed text, with a few stretches cut, repeated or replaced. */
function mangled(...samples: string[]): fc.Arbitrary<string> {
  const insert = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,:;/%+-"\n @°'), maxLength: 12 }),
    fc.constantFrom(...samples, ...AWKWARD_VALUES.filter((value) => typeof value === 'string')),
  );
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(fc.tuple(fc.nat(), fc.nat(4), insert), { maxLength: 3 }))
    .map(([sample, edits]) =>
      edits.reduce((text, [place, cut, added]) => {
        const at = place % (text.length + 1);
        return text.slice(0, at) + added + text.slice(at + cut);
      }, sample),
    );
}

/** A well-formed message, with some of its values replaced. */
function spoiled(sample: unknown): fc.Arbitrary<unknown> {
  const intact = fc.constant(sample);
  const kept =
    typeof sample === 'object' && sample
      ? fc.record(Object.fromEntries(Object.entries(sample).map(([key, value]) => [key, spoiled(value)])))
      : fc.oneof({ arbitrary: intact, weight: 10 }, mangled(String(sample)));
  return fc.oneof({ arbitrary: kept, weight: 20 }, fc.constantFrom(...AWKWARD_VALUES), fc.jsonValue());
}

function isPoint({ lat, lon }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function unless<T>(refusal: new (message: string) => Error, read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof refusal) return null;
    throw error;
  }
}

const finiteOrNull = (value: number | null) => value === null || Number.isFinite(value);

const textParsers: [string, string[], (text: string) => boolean][] = [
  [
    'phones',
    ['+91 98290-12345', '0141 2560291'],
    (text) => /^(\+91\d{10})?$/.test(normalisePhone(text) ?? ''),
  ],
  ['rupees', ['₹12,34,567.50', 'Rs. 500/-'], (text) => finiteOrNull(parseRupees(text))],
  [
    'numbers',
    ['26,9124', '1.5e3', '26°54\'44.6"N'],
    (text) => [readNumber(text), readDegrees(text)].every(finiteOrNull),
  ],
  [
    'times in files',
    ['06/01/2027 9:30 pm', '2027-01-06T04:30:10Z', '6 Jan 27 0930'],
    (text) => finiteOrNull(readTime(text)),
  ],
  [
    'times in requests',
    ['2027-01-31T09:30:00+05:30', '2027-01-31'],
    (text) =>
      [instant, rangeEnd].every((schema) =>
        Number.isFinite(Date.parse(schema.safeParse(text).data ?? '2027')),
      ),
  ],
  [
    'pasted places',
    [
      'https://www.google.com/maps/place/Hawa+Mahal/@26.9239,75.8267,17z/data=!3d26.92!4d75.82',
      'geo:26.9,75.8?q=26.9,75.8(Home%20Gate)',
      '26°54\'44.6"N 75°47\'14.2"E',
      '7JRQWR6G+HM Jaipur 302001',
      '39J-49L-L8T4',
      'मानसरोवर',
    ],
    (text) => readPastedText(text).positions.every(isPoint),
  ],
  [
    'tables',
    ['title\r\nlat;lon\r\n26,9;"75,8"\r\n', '\ufefflat,lon\n"26.9",75.8\n,\n'],
    (text) => {
      const layout = {
        fields: {
          lat: { label: 'Latitude', headings: [/^lat$/] },
          lon: { label: 'Longitude', headings: [/^lon$/] },
        },
        isHeader: (found: Pick<Set<'lat' | 'lon'>, 'has'>) => found.has('lat') && found.has('lon'),
        needs: 'both',
      };
      const rows: unknown[] = [];
      unless(UnreadableTable, () =>
        openTable(textSheets(Buffer.from(text)), layout).forEachRow(({ values }) =>
          rows.push(values.lat, values.lon),
        ),
      );
      return rows.every((value) => typeof value === 'string');
    },
  ],
];

test.for(textParsers)('mangled %s are read or refused, never garbled', ([, samples, isSound]) => {
  fc.assert(fc.property(mangled(...samples), isSound), runs);
});

const at = '2027-01-05T04:30:10.000Z';
const coords = { latitude: 26.9, longitude: 75.8, speed: 12.5 };
const feeds = {
  decodeBatchFix: {
    deviceId: 'a',
    at,
    lat: 26.9,
    lon: 75.8,
    speedKmh: 30,
    heading: 10,
    ignition: true,
    acOn: false,
  },
  decodeTraccar: {
    position: {
      ...coords,
      fixTime: at,
      deviceTime: at,
      valid: true,
      course: 1,
      attributes: { ignition: 1, input: 4 },
    },
    device: { uniqueId: '86' },
  },
  decodeOsmAndFields: {
    id: 'a',
    lat: '26.9',
    lon: '75.8',
    timestamp: '1799109810',
    speed: '24.3',
    bearing: '118',
    ac: 'false',
  },
  decodeOsmAndJson: {
    device_id: 'a',
    location: { timestamp: at, coords: { ...coords, heading: 118 }, extras: { ac: false } },
  },
};

test.for(Object.keys(feeds) as (keyof typeof feeds)[])(
  '%s gives finite numbers and storable text, or a reason',
  (name) => {
    fc.assert(
      fc.property(spoiled(feeds[name]), (message) => {
        if (name === 'decodeOsmAndFields') fc.pre(typeof message === 'object' && message !== null);
        const report = unless(Malformed, () => decoders[name](message as Record<string, unknown>, NOW));
        JSON.stringify(report, (key, value: unknown) => {
          if (typeof value === 'number') expect(Number.isFinite(value), key).toBe(true);
          if (key === 'deviceId') expect(value).not.toMatch(/[\0\p{Cs}]/u);
          return value;
        });
      }),
      runs,
    );
  },
);

test('a damaged map file is read or refused in plain words', async () => {
  const folder = await makeTempDir();
  onTestFinished(() => removeDir(folder));
  const file = path.join(folder, 'town.osm.pbf');
  await writeTown(file, { size: 'tiny' });
  const bytes = await readFile(file);
  // The headers at the start steer the reader, and no checksum covers them.
  const place = fc.oneof(fc.nat(200), fc.nat(bytes.length - 1));
  await fc.assert(
    fc.asyncProperty(place, fc.nat(255), fc.boolean(), async (where, byte, cutShort) => {
      await writeFile(file, cutShort ? bytes.subarray(0, where) : bytes.with(where, byte));
      await readExtract(file, () => {}).catch((error: unknown) =>
        expect(error).toBeInstanceOf(OperatorError),
      );
    }),
    { seed, numRuns: sized(100, 3000) },
  );
});
