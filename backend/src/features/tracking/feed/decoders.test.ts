import { describe, expect, it } from 'vitest';
import { decodeBatchFix, decodeOsmAndFields, decodeOsmAndJson, decodeTraccar } from './decoders';

const AT = Date.parse('2027-01-06T04:30:10Z');
const NOW = AT + 5000;
const osmAnd = (fields: object) =>
  decodeOsmAndFields({ id: 'amb', lat: '26.9', lon: '75.8', ...fields }, NOW);

describe('OsmAnd', () => {
  it.each([
    ['1799209810', AT],
    ['1799209810000', AT],
    ['2027-01-06T04:30:10Z', AT],
    ['2027-01-06T10:00:10+05:30', AT],
    ['2027-01-06T10:00:10 05:30', AT],
    ['2027-01-06T10:00:10+0530', AT],
    ['2027-01-06T01:30:10.000-03', AT],
    ['2027-01-06 04:30:10', AT],
    ['2027-01-06 10:00:10', AT],
    [undefined, NOW],
  ])('reads the time %s', (timestamp, at) => expect(osmAnd({ timestamp }).at).toBe(at));

  it.each([
    [{ id: undefined, deviceid: ' 007 ' }, { deviceId: '007' }],
    [
      { lat: undefined, lon: undefined, location: '12.5, -3' },
      { lat: 12.5, lon: -3, located: true },
    ],
    [
      { lat: undefined, lon: undefined, ignition: '0' },
      { located: false, ignition: false },
    ],
    [{ valid: 'false' }, { located: false }],
    [{ lat: '0' }, { located: true }],
    [
      { heading: '360', speed: '10' },
      { heading: 0, speedKmh: 18.52, ignition: null },
    ],
  ])('reads %o', (fields, report) => expect(osmAnd(fields)).toMatchObject(report));

  it.each([
    [{ id: '' }, 'id must be text'],
    [{ id: 'a\0' }, 'id must be text'],
    [{ lon: undefined }, 'longitude must be a number'],
    [{ lat: '0x10' }, 'latitude must be a number'],
    [{ speed: 'fast' }, 'speed must be a number'],
    [{ timestamp: '2027-02-30T00:00:00Z' }, 'timestamp must be'],
    [{ timestamp: '1e300' }, 'timestamp must be'],
  ])('refuses %o', (fields, cause) => expect(() => osmAnd(fields)).toThrow(cause));

  it("takes a phone's negative speed and heading as unknown", () => {
    const location = { coords: { latitude: 1, longitude: 2, speed: -1, heading: -1 } };
    expect(decodeOsmAndJson({ device_id: 'amb', location }, NOW)).toMatchObject({
      speedKmh: null,
      heading: null,
    });
  });
});

it('reads a Traccar position whose every field is null', () => {
  const fields = ['fixTime', 'deviceTime', 'valid', 'latitude', 'longitude', 'speed', 'course', 'attributes'];
  const position = Object.fromEntries(fields.map((field) => [field, null]));
  const report = decodeTraccar({ position, device: { uniqueId: 860000000000017 } }, NOW);
  expect(report).toMatchObject({ deviceId: '860000000000017', located: false, ignition: null });
});

it('reads a batch time without a zone as Indian time', () => {
  expect(decodeBatchFix({ deviceId: 'amb', at: '2027-01-06T10:00:10', lat: 1, lon: 2 }).at).toBe(AT);
});
