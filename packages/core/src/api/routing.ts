import { z } from 'zod';
import { BOOKERS, DESK, endpoint } from './endpoint';
import { choice, itemsOf, point, text } from './fields';
import { position } from './places';

export const MAX_STOPS = 5;

/** Roads where nobody stops by choice. A stop prefers a street near them, unless it names one. A bridge is a flyover. */
export const CARRIAGEWAYS = ['flyover', 'motorway', 'tunnel'] as const;
export type Carriageway = (typeof CARRIAGEWAYS)[number];

export const carriageway = choice(CARRIAGEWAYS).optional();

export const stopPoint = point.extend({ carriageway });
export type StopPoint = z.output<typeof stopPoint>;

export const leg = z.object({
  km: z.number(),
  minutes: z.number(),
  /** Given only where the map has a toll road on it. */
  hasToll: z.literal(true).optional(),
});
export type Leg = z.output<typeof leg>;

export function hasToll({ legs }: { legs: readonly Leg[] }): boolean {
  return legs.some((part) => part.hasToll);
}

/** A road other than the usual one: the leg between these two stops passes `through`. */
export const roadChoice = z.object({
  /** The locality or town on the way. */
  name: text(150).nullable(),
  from: point,
  to: point,
  /** `heading` is in degrees from north, and picks the side of a divided road. */
  through: point.extend({ heading: z.int().min(0).max(359) }),
});
export type RoadChoice = z.output<typeof roadChoice>;

export const route = z.object({
  routeKm: z.number(),
  /** Encoded to 5 decimals. Straight lines for an estimate. */
  routePolyline: z.string(),
  source: z.enum(['road', 'estimate']),
  legs: z.array(leg),
  /** Why the distance is only an estimate, in words for the dispatcher. */
  estimateReason: z.string().nullable(),
  /** The chosen road, if one was asked for and it applies to these stops. */
  road: roadChoice.optional(),
});
export type Route = z.output<typeof route>;

const carriagewaysHere = itemsOf(z.enum(CARRIAGEWAYS)).extend({
  /** Where the stop goes if it names none. Null is a street. */
  usual: z.enum(CARRIAGEWAYS).nullable(),
});
export type CarriagewaysHere = z.output<typeof carriagewaysHere>;

export const routeStops = z
  .array(stopPoint)
  .min(2, 'needs a pickup and a drop')
  .max(MAX_STOPS, `can be at most ${MAX_STOPS}: four pickups and a drop`);

export const routingApi = {
  route: endpoint({
    method: 'POST',
    path: '/route',
    summary: 'The road through the stops, in order',
    access: BOOKERS,
    body: z.object({ stops: routeStops }),
    response: route,
  }),
  choices: endpoint({
    method: 'POST',
    path: '/route/choices',
    summary: 'The usual road, then a clearly different one if there is any; quote or book with its `road`',
    access: DESK,
    body: z.object({ stops: routeStops }),
    response: itemsOf(route),
  }),
  carriageways: endpoint({
    method: 'GET',
    path: '/route/carriageways',
    summary:
      'The flyover, motorway or tunnel that a stop at a position can be put on, with its `carriageway`',
    access: BOOKERS,
    query: z.object({ at: position }),
    response: carriagewaysHere,
  }),
};
