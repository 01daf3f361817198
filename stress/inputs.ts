import { HOUR, istDay, toIso } from '@ambufleet/core/time';
import type { Town } from '../backend/src/demo/town/town';
import { nextPhone } from '../backend/src/testing/operator';
import type { Schema } from './openApi';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Values that parsers, SQL, dates and number types are known to trip over. */
export const AWKWARD_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [[]], [null], ['a', 'b'], { toString: 1 }, { length: 1e9 }],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, -(2 ** 53), 1e21, 1.7e308, 90, -90, 180, -180],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '%E0%A4',
    '\\',
    "'; select 1; --",
    '{"a":',
    '__proto__',
    'constructor',
  ],
  ...[
    'NaN',
    'Infinity',
    '1e999',
    '-0',
    '0x10',
    '९८७',
    '🚑'.repeat(40),
    'ß'.repeat(20),
    'a'.repeat(5000),
    '../..',
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '2027-13',
    '9999-12-31',
    '1970-01-01',
    '2199-12-31T23:59:60Z',
    '2027-01-01T24:00:00+99:99',
  ],
  ...[
    '1970-01-01T00:00:00+23:59',
    '2199-12-31',
    '+275760-09-13T00:00:00Z',
    '0,0',
    '91,181',
    '1,2,3',
    UNKNOWN_ID,
  ],
  ...['null', '[]', '[1e999]', '["x","y"]', '["\\u0000",1]', '[{},{}]'].map((json) =>
    Buffer.from(json).toString('base64url'),
  ),
];

/** Makes inputs that are right enough to get past validation, with the ids of real records. */
export class Inputs {
  /** By the first part of the path that they were seen under. */
  private readonly ids = new Map<string, string[]>();

  constructor(
    private readonly town: Town,
    private readonly random: () => number,
    /** Never used, so that the run does not lock itself out. */
    private readonly spared: ReadonlySet<string>,
  ) {}

  pick<T>(options: readonly T[]): T {
    return options[Math.floor(this.random() * options.length)]!;
  }

  learn(path: string, answer: unknown): void {
    const { items } = (answer ?? {}) as { items?: unknown };
    const resource = resourceOf(path);
    for (const record of Array.isArray(items) ? items : [answer]) {
      const id = (record as { id?: unknown } | null)?.id;
      const known = this.ids.get(resource) ?? [];
      if (typeof id !== 'string' || this.spared.has(id) || known.includes(id)) continue;
      this.ids.set(resource, [...known.slice(-30), id]);
    }
  }

  plausible(schema: Schema, name: string, path: string): unknown {
    const alternatives = (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== 'null');
    if (alternatives) return this.plausible(this.pick(alternatives), name, path);
    if (schema.enum) return this.pick(schema.enum);
    if (schema.const !== undefined) return schema.const;
    if (name === 'stops')
      return [this.stop('pickup'), this.stop('pickup'), this.stop('drop')].slice(this.pick([0, 1]));
    if (schema.properties) {
      const present = Object.entries(schema.properties).filter(
        ([key]) => schema.required?.includes(key) || (key !== 'cursor' && this.random() < 0.3),
      );
      return Object.fromEntries(present.map(([key, inner]) => [key, this.plausible(inner, key, path)]));
    }
    if (schema.items)
      return Array.from({ length: schema.minItems || 1 }, () => this.plausible(schema.items!, name, path));
    if (name === 'lat' || name === 'lon') return this.pick(this.town.localities)[name];
    const type = [schema.type].flat()[0];
    if (type === 'boolean') return this.random() < 0.5;
    if (type === 'number' || type === 'integer')
      return Math.min(Math.max(this.pick([1, 7, 100]), schema.minimum ?? 0), schema.maximum ?? Infinity);
    return this.text(name, path);
  }

  private stop(kind: string) {
    const { name, lat, lon } = this.pick(this.town.localities);
    return { kind, address: name, lat, lon };
  }

  private text(name: string, path: string): string {
    if (/^id$|Ids?$/.test(name)) {
      const resource =
        name === 'id' ? resourceOf(path) : `${name.replace(/Ids?$/, '').replace('driver', 'user')}s`;
      return this.pick(this.ids.get(resource) ?? [UNKNOWN_ID]);
    }
    if (/phone/i.test(name)) return nextPhone();
    if (/^(from|start)|From$|^at$/.test(name)) return toIso(Date.now() - this.random() * 200 * HOUR);
    if (/^(to|end|until)|At$/.test(name)) return toIso(Date.now() + this.random() * 20 * HOUR);
    const { lat, lon } = this.town.centre;
    const today = istDay(Date.now());
    const samples: Record<string, string> = {
      month: today.slice(0, 7),
      day: today,
      date: today,
      code: '1234',
      near: `${lat},${lon}`,
      since: '0',
    };
    return samples[name] ?? `Trial ${Math.floor(this.random() * 1e6)}`;
  }

  /** The input with one place in it, present or not, replaced by an awkward value. */
  spoil(schema: Schema, input: unknown, depth = 0, isPartOfUrl = false): unknown {
    const inner = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
    const keys = Object.keys(inner.properties ?? {}).filter(
      (key) => Object.keys(inner.properties![key]!.properties ?? { key }).length > 0,
    );
    const goesDeeper = depth === 0 || isPartOfUrl || this.random() < 0.95;
    if (goesDeeper && inner.items && Array.isArray(input)) {
      return input.with(-1, this.spoil(inner.items, input.at(-1), depth + 1));
    }
    if (goesDeeper && keys.length > 0) {
      const key = this.pick(keys);
      const record = (input ?? {}) as Record<string, unknown>;
      return {
        ...record,
        [key]: this.spoil(inner.properties![key]!, record[key], depth + 1, depth === 0 && key !== 'body'),
      };
    }
    if (depth === 0) return input;
    const { minimum, maximum, maxLength } = inner;
    const edges = [minimum, maximum, maxLength && 'ﷺ'.repeat(maxLength)].filter((edge) => edge !== undefined);
    return this.pick(edges.length > 0 && this.random() < 0.25 ? edges : AWKWARD_VALUES);
  }
}

function resourceOf(path: string): string {
  return path.replace(/\/\{.*/, '').slice(1);
}
