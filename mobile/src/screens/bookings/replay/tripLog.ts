import { alertName, type Alert } from '@ambufleet/core/api/alerts';
import type { AuditEntry } from '@ambufleet/core/api/bookings';
import type { TrackPart, TrackPoint, TripTrack } from '@ambufleet/core/api/fleet';
import { toCsv, type CsvValue } from '@ambufleet/core/csv';
import { formatIst, toMillis } from '@ambufleet/core/time';
import { describeAudit } from '../../../text/auditWording';
import { formatSpan } from '../../../text/travel';

const COLUMNS = [
  'Booking',
  'Time (IST)',
  'Entry',
  'Vehicle',
  'Driver',
  'Details',
  'Recorded by',
  'Latitude',
  'Longitude',
  'Speed (km/h)',
  'Ignition',
  'AC',
  'Off route',
  'Patient aboard',
  'Driven (km)',
] as const;

type Line = { at: string } & Partial<Record<(typeof COLUMNS)[number], CsvValue>>;

const crewOf = ({ regNumber, driverName }: TrackPart) => ({ Vehicle: regNumber, Driver: driverName });
const onOrOff = (isOn: boolean | null) => (isOn === null ? null : isOn ? 'On' : 'Off');

function fixLine(point: TrackPoint, part: TrackPart): Line {
  return {
    ...crewOf(part),
    at: point.at,
    Entry: 'Fix',
    'Recorded by': point.byPhone ? 'Driver’s phone' : 'Tracker',
    Latitude: point.lat,
    Longitude: point.lon,
    'Speed (km/h)': point.speedKmh,
    Ignition: onOrOff(point.ignition),
    AC: onOrOff(point.acOn),
    'Off route': point.offRoute ? 'Yes' : null,
    'Patient aboard': part.boardedAt && point.at >= part.boardedAt ? 'Yes' : null,
  };
}

/** A part's gaps, and its total at its end. */
function partLines(part: TrackPart): Line[] {
  const gaps = part.gaps.map(({ from, to, km }) => {
    const silence = `No GPS for ${formatSpan(toMillis(to) - toMillis(from))}, until ${formatIst(to, 'HH:mm:ss')}`;
    return { at: from, Entry: 'Gap', Details: km ? `${silence}. Next seen ${km} km away` : silence };
  });
  const total = {
    at: part.to,
    Entry: 'Total',
    Details: `Held the trip from ${formatIst(part.from, 'HH:mm:ss')}`,
    'Driven (km)': part.travelledKm,
  };
  return [...gaps, total].map((line) => ({ ...line, ...crewOf(part) }));
}

function alertLine({ kind, vehicleType, regNumber, driverName, raisedAt, clearedAt }: Alert): Line {
  const until = clearedAt ? `, until ${formatIst(clearedAt, 'HH:mm:ss')}` : '';
  return {
    at: raisedAt,
    Entry: 'Alert',
    Vehicle: regNumber,
    Driver: driverName,
    Details: alertName(kind, vehicleType) + until,
  };
}

/** Every step, alert, fix and gap in order of time. Notes are left out, since they may speak of the patient. */
export function tripLogCsv(
  number: string,
  { points, parts }: TripTrack,
  trail: readonly AuditEntry[],
  alerts: readonly Alert[],
): string {
  const lines: Line[] = [
    ...trail.map((entry) => ({
      at: entry.at,
      Entry: 'Event',
      Details: describeAudit(entry),
      'Recorded by': entry.actorName,
    })),
    ...points.map((point) => fixLine(point, parts[point.part]!)),
    ...alerts.map(alertLine),
    ...parts.flatMap(partLines),
  ];
  const rows = lines
    .sort((one, other) => toMillis(one.at) - toMillis(other.at))
    .map((line): Line => ({
      ...line,
      Booking: number,
      'Time (IST)': formatIst(line.at, 'YYYY-MM-DD HH:mm:ss'),
    }));
  return toCsv([COLUMNS, ...rows.map((row) => COLUMNS.map((column) => row[column]))]);
}
