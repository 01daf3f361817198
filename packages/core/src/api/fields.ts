import { z } from 'zod';
import { isMobile, normaliseOfficePhone, normalisePhone } from '../phone';
import { DAY, fromIst, toIso } from '../time';

export const MAX_PAGE_SIZE = 200;
/** ₹1 crore. */
export const MAX_PAISE = 1_000_000_000;

export const id = z.guid('must be an id').toLowerCase();
export const byId = z.object({ id });
/** A time in an answer: ISO 8601 in UTC. */
export const timestamp = z.string();

/** One line or note of users' text. PostgreSQL cannot store NUL or half a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string('must be text')
    .trim()
    .max(maxLength, `must be at most ${maxLength} characters`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'has a character that cannot be stored');
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1, 'is required');
}

/** A field that may be left out, null or blank; the last two become null. */
export function optional<S extends z.ZodType>(schema: S) {
  return z
    .preprocess(
      (value: z.input<S> | '' | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional();
}

/** One of the values, in any letter case. */
export function choice<const T extends readonly [string, ...string[]]>(values: T) {
  return z.preprocess(
    (typed: T[number]) =>
      values.find(
        (value) => typeof typed === 'string' && value.toLowerCase() === typed.trim().toLowerCase(),
      ) ?? typed,
    z.enum(values, `must be one of ${values.join(', ')}`),
  );
}

/** A comma-separated or repeated query parameter. */
export function listOf<S extends z.ZodType>(item: S) {
  return z.preprocess(
    (value: string | readonly z.input<S>[]) => String(value).split(',').filter(Boolean),
    z.array(item).max(200),
  );
}

export const flag = z.preprocess((value: boolean) => String(value), z.stringbool());

function phoneReadBy(normalise: (typed: string) => string | null, rule: string) {
  return text(40).transform((typed, context) => {
    const normalised = normalise(typed);
    if (normalised) return normalised;
    context.addIssue(rule);
    return z.NEVER;
  });
}

/** A mobile or landline, stored as +91 and ten digits. */
export const phone = phoneReadBy(normalisePhone, 'must be an Indian number of 10 digits');
export const officePhone = phoneReadBy(
  normaliseOfficePhone,
  'must be an Indian number of 10 digits, an 1800 number, or a short one such as 108',
);
export const mobile = phone.refine(isMobile, 'must be a mobile number, starting with 6, 7, 8 or 9');

export const gstin = text(15)
  .toUpperCase()
  .regex(/^\d\d[A-Z\d]{13}$/, 'must be 15 letters and digits');

export const paise = z
  .int('must be a whole number of paise')
  .min(0, 'cannot be negative')
  .max(MAX_PAISE, 'must be at most ₹1,00,00,000');

export const point = z.object({
  lat: z.number('must be a number').min(-90, 'must be from -90 to 90').max(90, 'must be from -90 to 90'),
  lon: z
    .number('must be a number')
    .min(-180, 'must be from -180 to 180')
    .max(180, 'must be from -180 to 180'),
});

const TIME_MESSAGE = 'must be an ISO 8601 time, such as 2027-01-31T09:30:00+05:30';
const isoTime = z.iso.datetime({ offset: true, local: true });
export const calendarDay = z.iso.date('must be a date such as 2027-01-31');

/** `dayLength` is added to a bare date. A time with no zone is Indian time. */
function moment(dayLength: number | null) {
  return z.string(TIME_MESSAGE).transform((typed, context) => {
    // An unescaped "+" in a query string arrives as a space.
    const value = typed
      .trim()
      .replace(/^(.{10}) /, '$1T')
      .replace(/ (\d\d:\d\d)$/, '+$1');
    if (/^(19[7-9]|2[01]\d)\d-/.test(value)) {
      if (dayLength !== null && calendarDay.safeParse(value).success)
        return toIso(fromIst(value) + dayLength);
      const withSeconds = value.replace(/(T\d\d:\d\d)(?!:)/, '$1:00');
      if (isoTime.safeParse(withSeconds).success) {
        return toIso(/(Z|[+-]\d\d:\d\d)$/.test(withSeconds) ? withSeconds : `${withSeconds}+05:30`);
      }
    }
    context.addIssue(dayLength === null ? TIME_MESSAGE : `${TIME_MESSAGE}, or a date such as 2027-01-31`);
    return z.NEVER;
  });
}

/** A time in a request. */
export const instant = moment(null);
/** A time, or a date meaning the start of that Indian day. */
export const rangeStart = moment(0);
/** An exclusive time, or a date meaning all of that Indian day. */
export const rangeEnd = moment(DAY);

const CLOCK_MESSAGE = 'must be a time such as 22:00';
export const timeOfDay = z.string(CLOCK_MESSAGE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, CLOCK_MESSAGE);

/** 0 is Sunday. */
export const weekdays = z.array(z.int().min(0).max(6)).min(1, 'needs at least one day').max(7);

export const paging = {
  limit: z.coerce
    .number<number>('must be a number')
    .int('must be a whole number')
    .min(1, 'must be at least 1')
    .max(MAX_PAGE_SIZE, `must be at most ${MAX_PAGE_SIZE}`)
    .default(50),
  cursor: text(400).optional(),
};

export function pageOf<S extends z.ZodType>(item: S) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function itemsOf<S extends z.ZodType>(item: S) {
  return z.object({ items: z.array(item) });
}

export const done = z.object({ ok: z.literal(true) });

/** Every error has this shape. `field` is the path of the input at fault, such as `stops.1.lat`. */
export const problem = z.looseObject({ code: z.string(), message: z.string(), field: z.string().optional() });
export type Problem = z.output<typeof problem>;
