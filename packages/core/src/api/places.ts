import { z } from 'zod';
import { BOOKERS, DESK, endpoint } from './endpoint';
import { id, itemsOf, optional, pageOf, paging, point, requiredText, text } from './fields';
import { recordEndpoints } from './records';

/** Long enough for a pasted message with a link in it. */
export const MAX_SEARCH_LENGTH = 2000;

export const MAX_SAVED_PLACES = 2000;

export const place = z.object({
  name: z.string(),
  /** The name with its locality, as it goes onto a booking. */
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** `hospital`, `locality`, `street`, `landmark`, `town`, `post_office`, `pin_code`, `position`, `saved` or `used`. */
  kind: z.string(),
  /** The middle of an area, not a door. */
  approximate: z.boolean(),
});
export type Place = z.output<typeof place>;

export const foundPlace = place.extend({
  /** Straight line from `near`, or else from the organisation's city. */
  distanceKm: z.number().nullable(),
  /** A saved place's standing directions for the driver. */
  directions: z.string().nullable(),
  /** Ask the caller: a far-apart result fits about as well (both are marked), or this one fits only loosely. */
  ambiguous: z.boolean().optional(),
  /** What was typed that this place does not account for, such as "Flat 3, Shanti Apartments". */
  leftover: z.string().nullable().optional(),
  /** Set for a place far outside the organisation's area. `km` is the straight line from its city. */
  far: z.object({ state: z.string().nullable(), km: z.number() }).nullable().optional(),
});
export type FoundPlace = z.output<typeof foundPlace>;

/** `LAT,LON` in a query string. */
export const position = z
  .string('must be LAT,LON')
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, 'must be LAT,LON')
  .transform((typed) => {
    const [lat = 0, lon = 0] = typed.split(',').map(Number);
    return { lat, lon };
  })
  .pipe(point);

export function formatPosition({ lat, lon }: z.output<typeof point>): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export const placesApi = {
  search: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'Find a place by name, PIN code, coordinates, code or link; with no `q`, the usual places',
    access: BOOKERS,
    query: z.object({
      q: text(MAX_SEARCH_LENGTH).default(''),
      near: optional(position),
      limit: paging.limit.default(8),
    }),
    response: itemsOf(foundPlace).extend({
      /** Why the text gave no position, and what to do. */
      notice: z.string().nullable(),
    }),
  }),
  reverse: endpoint({
    method: 'GET',
    path: '/places/reverse',
    summary: 'Name a position, leaving it where it is',
    access: BOOKERS,
    query: z.object({ at: position }),
    response: place,
  }),
};

export const savedPlace = point.extend({
  id,
  name: z.string(),
  /** The locality or street. */
  area: z.string().nullable(),
  approximate: z.boolean(),
  directions: z.string().nullable(),
});
export type SavedPlace = z.output<typeof savedPlace>;

export const savedPlaceInput = point.extend({
  name: requiredText(120),
  area: optional(text(170)),
  approximate: z.boolean().optional(),
  directions: optional(text(500)),
});

export const savedPlacesApi = {
  ...recordEndpoints({
    path: '/saved-places',
    noun: 'saved place',
    input: savedPlaceInput,
    response: savedPlace,
    readers: DESK,
    writers: DESK,
  }),
  list: endpoint({
    method: 'GET',
    path: '/saved-places',
    summary: 'List saved places by name',
    access: DESK,
    query: z.object(paging),
    response: pageOf(savedPlace),
  }),
};
