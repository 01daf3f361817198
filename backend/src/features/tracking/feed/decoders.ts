import { IST_OFFSET } from '@ambufleet/core/time';
import { CLOCK_TOLERANCE, type Report } from '../fix';
import {
  asNumber,
  asSwitch,
  isAbsent,
  isRecord,
  KMH_PER,
  Malformed,
  readDegrees,
  readDeviceId,
  readHeading,
  readRecord,
  readSpeed,
  readSwitch,
  readTime,
  type ZonelessRule,
} from './values';

const VAGUEST_METRES = 200;
/** What an OsmAnd message says of the fix itself. The rest are the tracker's own values. */
const OSMAND_FIELDS = new Set(
  'id deviceid lat lon location timestamp valid speed bearing heading'.split(' '),
);

function isVague(accuracy: unknown): boolean {
  return (asNumber(accuracy) ?? 0) > VAGUEST_METRES;
}

function sosOf(attributes: unknown): Report['sos'] {
  if (!isRecord(attributes)) return;
  const { alarm, emergency } = attributes;
  const latched = asSwitch(emergency) === true;
  // Traccar joins a message's alarms with commas.
  const pressed = typeof alarm === 'string' && /(^|,)sos(,|$)/i.test(alarm);
  return pressed || latched ? { pressed, latched } : undefined;
}

/** An SOS is heard even if nothing else in its message can be read. */
function withSos(deviceId: string, sos: Report['sos'], now: number, decode: () => Report): Report {
  let report: Report;
  try {
    report = decode();
  } catch (error) {
    if (!sos || !(error instanceof Malformed)) throw error;
    report = decodePlacedFix({ at: now, lat: 0, lon: 0 }, deviceId);
  }
  if (sos) report.sos = sos;
  return report;
}

const indianTime: ZonelessRule = (wallClock) => wallClock - IST_OFFSET;

/** Trackers keep UTC, unless someone has set them to Indian time, which shows as a time yet to come. */
function readTrackerTime(value: unknown, field: string, now: number): number | null {
  if (isAbsent(value)) return null;
  return readTime(value, field, (wall) => (wall > now + CLOCK_TOLERANCE ? indianTime(wall) : wall));
}

/** What a fix of our batch format has in common with a phone's. */
export function decodePlacedFix(fix: Record<string, unknown>, deviceId: string | null): Report {
  const at = readTime(fix.at, 'at', indianTime);
  const lat = readDegrees(fix.lat, 'lat', 90);
  const lon = readDegrees(fix.lon, 'lon', 180);
  return {
    deviceId,
    at,
    lat,
    lon,
    located: (lat !== 0 || lon !== 0) && asSwitch(fix.valid) !== false,
    vague: isVague(fix.accuracy),
    speedKmh: readSpeed(fix.speedKmh, 'speedKmh', KMH_PER.kmh),
    heading: readHeading(fix.heading, 'heading'),
    ignition: null,
    acOn: null,
    signalsAt: at,
    attributes: null,
  };
}

/** One element of our own batch format. */
export function decodeBatchFix(sent: unknown, now: number): Report {
  const fix = readRecord(sent, 'a fix');
  const deviceId = readDeviceId(fix.deviceId, 'deviceId');
  const sos = readSwitch(fix.sos, 'sos') ? { pressed: true, latched: false } : undefined;
  return withSos(deviceId, sos, now, () => {
    const report = decodePlacedFix(fix, deviceId);
    report.ignition = readSwitch(fix.ignition, 'ignition');
    report.acOn = readSwitch(fix.acOn, 'acOn');
    return report;
  });
}

interface TrackerMessage {
  deviceId: string;
  at: number;
  signalsAt?: number;
  lat: unknown;
  lon: unknown;
  valid: unknown;
  accuracy: unknown;
  speed: unknown;
  kmhPerUnit: number;
  heading: unknown;
  attributes: unknown;
}

function toReport(message: TrackerMessage): Report {
  const hasPlace = !isAbsent(message.lat) || !isAbsent(message.lon);
  const lat = hasPlace ? readDegrees(message.lat, 'latitude', 90) : 0;
  const lon = hasPlace ? readDegrees(message.lon, 'longitude', 180) : 0;
  const attributes = isRecord(message.attributes) ? message.attributes : {};
  return {
    deviceId: message.deviceId,
    at: message.at,
    lat,
    lon,
    located: (lat !== 0 || lon !== 0) && asSwitch(message.valid) !== false,
    vague: isVague(message.accuracy),
    speedKmh: readSpeed(message.speed, 'speed', message.kmhPerUnit),
    heading: readHeading(message.heading, 'heading'),
    ignition: asSwitch(attributes.ignition),
    acOn: null,
    signalsAt: message.signalsAt ?? message.at,
    attributes,
  };
}

/** What Traccar posts with `forward.type=json`. */
export function decodeTraccar(body: unknown, now: number): Report {
  const message = readRecord(body, 'the body');
  const position = readRecord(message.position, 'position');
  const deviceId = readDeviceId(readRecord(message.device, 'device').uniqueId, 'device.uniqueId');
  return withSos(deviceId, sosOf(position.attributes), now, () => {
    const deviceTime = readTrackerTime(position.deviceTime, 'position.deviceTime', now);
    const at = readTrackerTime(position.fixTime, 'position.fixTime', now) ?? deviceTime ?? now;
    // A message without a location repeats the previous fix, and only its device time is new.
    const isLater = deviceTime !== null && deviceTime > at && deviceTime <= now + CLOCK_TOLERANCE;
    return toReport({
      deviceId,
      at,
      signalsAt: isLater ? deviceTime : at,
      lat: position.latitude,
      lon: position.longitude,
      valid: position.valid,
      accuracy: position.accuracy,
      speed: position.speed,
      kmhPerUnit: KMH_PER.knot,
      heading: position.course,
      attributes: position.attributes,
    });
  });
}

/** The OsmAnd protocol as a query string or a form. */
export function decodeOsmAndFields(fields: Record<string, unknown>, now: number): Report {
  const [lat, lon] =
    typeof fields.location === 'string' ? fields.location.split(',') : [fields.lat, fields.lon];
  const deviceId = readDeviceId(fields.id ?? fields.deviceid, 'id');
  return withSos(deviceId, sosOf(fields), now, () =>
    toReport({
      deviceId,
      at: readTrackerTime(fields.timestamp, 'timestamp', now) ?? now,
      lat,
      lon,
      valid: fields.valid,
      accuracy: fields.accuracy,
      speed: fields.speed,
      kmhPerUnit: KMH_PER.knot,
      heading: fields.bearing ?? fields.heading,
      attributes: Object.fromEntries(Object.entries(fields).filter(([name]) => !OSMAND_FIELDS.has(name))),
    }),
  );
}

/** The JSON that Traccar Client 9 sends to an OsmAnd address. */
export function decodeOsmAndJson(body: unknown, now: number): Report {
  const message = readRecord(body, 'the body');
  const deviceId = readDeviceId(message.device_id, 'device_id');
  const location = readRecord(message.location, 'location');
  return withSos(deviceId, sosOf(location) ?? sosOf(location.extras), now, () => {
    const coords = readRecord(location.coords ?? {}, 'location.coords');
    return toReport({
      deviceId,
      at: readTrackerTime(location.timestamp, 'location.timestamp', now) ?? now,
      lat: coords.latitude,
      lon: coords.longitude,
      valid: true,
      accuracy: coords.accuracy,
      speed: coords.speed,
      kmhPerUnit: KMH_PER.metrePerSecond,
      heading: coords.heading,
      attributes: location.extras,
    });
  });
}
