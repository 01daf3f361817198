import type { SentFix } from '@ambufleet/core/api/gps';
import { readDegrees, readNumber } from '../../../csv/numbers';
import { openTable, UnreadableTable, type Table, type TableLayout } from '../../../csv/table';
import { dateOrderOf, readTime, type DateOrder } from '../../../csv/times';
import { asSwitch } from '../feed/values';

type Field = keyof SentFix | 'date';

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

const LAYOUT: TableLayout<Field> = {
  headings: {
    deviceId: [/^(gps)?device(id)?$/, /^(imei|uniqueid|tracker(id)?)$/, /^id$/],
    at: [/^(at|fixtime|timestamp|datetime)$/, /^(gps|device)?time(ist)?$/, /^date$/],
    date: [/^date$/],
    lat: [/^lat(itude)?$/],
    lon: [/^(lon|lng|long|longitude)$/],
    speedKmh: [/^speed(kmh|kmph|kph)?$/],
    heading: [/^(heading|bearing|course)$/],
    ignition: [/^ign(ition)?$/],
    acOn: [/^ac(on|status)?$/],
  },
  isHeader: (fields) => (['deviceId', 'at', 'lat', 'lon'] as const).every((field) => fields.has(field)),
  needs: 'the columns deviceId, at, lat and lon',
};

class BadValue extends Error {}

/** A date and a time may be in columns of their own. */
function timeText({ at, date }: Record<Field, string>): string {
  return date && /^\d\d?[:.]\d\d([:. ]|$)/.test(at) ? `${date} ${at}` : at;
}

function dateOrderIn(table: Table<Field>): DateOrder | 'either' {
  const seen = new Set<ReturnType<typeof dateOrderOf>>();
  table.forEachRow(({ values }) => seen.add(dateOrderOf(timeText(values))));
  if (seen.has('month_first') && seen.has('day_first')) {
    throw new UnreadableTable(
      'Some dates have the day first and some the month. Write them all as 2027-01-31.',
    );
  }
  if (seen.has('month_first')) return 'month_first';
  return seen.has('either') && !seen.has('day_first') ? 'either' : 'day_first';
}

function toFix(values: Record<Field, string>, { headings }: Table<Field>, order: DateOrder): RecordedFix {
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
    at: needed('at', readTime(timeText(values), order), 'a date with a time'),
    lat: degrees('lat', 90),
    lon: degrees('lon', 180),
    speedKmh: optional('speedKmh', readNumber, 'a number'),
    heading: optional('heading', readNumber, 'a number'),
    ignition: optional('ignition', asSwitch, 'true or false'),
    acOn: optional('acOn', asSwitch, 'true or false'),
  };
}

/** Throws UnreadableTable. */
export function readFixes(bytes: Uint8Array): Recording {
  const table = openTable(bytes, LAYOUT);
  const order = dateOrderIn(table);
  const recording: Recording = {
    fixes: [],
    skipped: [],
    ...(order === 'either' && { assumedDayFirst: true }),
  };
  table.forEachRow(({ number: row, values, fault }) => {
    try {
      if (fault) throw new BadValue(fault);
      recording.fixes.push(toFix(values, table, order === 'either' ? 'day_first' : order));
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      recording.skipped.push({ row, reason: error.message });
    }
  });
  recording.fixes.sort((a, b) => a.at - b.at);
  return recording;
}
