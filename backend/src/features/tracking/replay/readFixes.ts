import type { SentFix } from '@ambufleet/core/api/gps';
import type { TableChoices } from '@ambufleet/core/api/tables';
import { startOfIst } from '@ambufleet/core/time';
import type { TableLayout } from '../../../csv/layout';
import { momentFields, reconcileMoments, TIME_NOTE } from '../../../csv/momentColumns';
import { readMoments, type MomentField, type MomentReader } from '../../../csv/moments';
import { readDegrees, readNumber } from '../../../csv/numbers';
import { openTable, readSheets, type Table } from '../../../csv/table';
import { UnreadableTable } from '../../../csv/unreadable';
import { asSwitch } from '../feed/values';

type Field = Exclude<keyof SentFix, 'at' | 'accuracy' | 'sos'> | MomentField;

export interface RecordedFix extends Omit<SentFix, 'at'> {
  at: number;
}

export interface Recording {
  /** Oldest first. */
  fixes: RecordedFix[];
  skipped: { row: number; reason: string }[];
  /** Its dates, such as 01/02/2027, could be read either way. */
  assumedDayFirst?: true;
}

const timed = (heading: string): RegExp => new RegExp(`^(${heading})${TIME_NOTE}$`);

const LAYOUT: TableLayout<Field> = {
  fields: {
    deviceId: {
      label: 'Device',
      headings: [/^(gps)?device(id)?$/, /^(imei|uniqueid|tracker(id)?)$/, /^id$/],
    },
    ...momentFields(
      ['at|fixdate(time)?', '(gps)?(date(time)?|timestamp)|दिनांक|तारीख'].map(timed),
      ['(fix|gps)time', 'time|समय', 'devicetime'].map(timed),
    ),
    lat: { label: 'Latitude', headings: [/^(lat(itude)?|अक्षांश)$/] },
    lon: { label: 'Longitude', headings: [/^(lon|lng|long|longitude|देशांतर)$/] },
    speedKmh: { label: 'Speed', headings: [/^speed(kmh|kmph|kph)?$/] },
    heading: { label: 'Heading', headings: [/^(heading|bearing|course)$/] },
    ignition: { label: 'Ignition', headings: [/^ign(ition)?$/] },
    acOn: { label: 'AC', headings: [/^ac(on|status)?$/] },
  },
  isHeader: (found) =>
    (['deviceId', 'lat', 'lon'] as const).every((field) => found.has(field)) &&
    (found.has('date') || found.has('time')),
  needs: 'deviceId, at, lat and lon',
  reconcile: reconcileMoments,
};

class BadValue extends Error {}

function toFix(values: Record<Field, string>, { headings }: Table<Field>, at: number): RecordedFix {
  function needed<Value>(field: Field, value: Value | null, what: string): Value {
    if (value !== null) return value;
    throw new BadValue(`${headings[field]} ${values[field] === '' ? 'is empty' : `is not ${what}`}`);
  }
  function optional<Value>(
    field: Field,
    read: (typed: string) => Value | null,
    what: string,
  ): Value | undefined {
    return /^(|-|n\/?a|null|unknown)$/i.test(values[field])
      ? undefined
      : needed(field, read(values[field]), what);
  }
  function degrees(field: Field, limit: number): number {
    const angle = readDegrees(values[field]);
    return needed(
      field,
      angle !== null && Math.abs(angle) <= limit ? angle : null,
      `from -${limit} to ${limit}`,
    );
  }
  const deviceId = values.deviceId.replace(/^'/, '');
  const isRounded = /^\d[.,]?\d*e\+\d+$/i.test(deviceId);
  return {
    deviceId: needed('deviceId', isRounded ? null : deviceId || null, 'whole: a spreadsheet has rounded it'),
    at,
    lat: degrees('lat', 90),
    lon: degrees('lon', 180),
    speedKmh: optional('speedKmh', readNumber, 'a number'),
    heading: optional('heading', readNumber, 'a number'),
    ignition: optional('ignition', asSwitch, 'true or false'),
    acOn: optional('acOn', asSwitch, 'true or false'),
  };
}

function readRows(table: Table<Field>, momentIn: MomentReader): Recording {
  const recording: Recording = { fixes: [], skipped: [] };
  table.forEachRow(({ number: row, values, fault }) => {
    try {
      const at = fault ?? momentIn(values);
      if (typeof at === 'string') throw new BadValue(at);
      recording.fixes.push(toFix(values, table, at));
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      recording.skipped.push({ row, reason: error.message });
    }
  });
  recording.fixes.sort((a, b) => a.at - b.at);
  return recording;
}

/** Throws UnreadableTable. */
export async function readFixes(bytes: Uint8Array, choices?: TableChoices): Promise<Recording> {
  const table = openTable(await readSheets(bytes), LAYOUT, choices);
  const { result, isOrderOpen } = readMoments(table, undefined, (momentIn) => readRows(table, momentIn));
  if (result.fixes.length > 1 && result.fixes.every(({ at }) => at === startOfIst(at, 'day')))
    throw new UnreadableTable(
      'Its dates have no time of day. Name the column of times with --columns time:C.',
    );
  return { ...result, ...(isOrderOpen && { assumedDayFirst: true }) };
}
