import type { z } from 'zod';

export const ROLES = ['admin', 'dispatcher', 'driver', 'hospital'] as const;
export type Role = (typeof ROLES)[number];

export const ADMIN = ['admin'] as const;
/** The dispatch desk. */
export const DESK = ['admin', 'dispatcher'] as const;
export const BOOKERS = ['admin', 'dispatcher', 'hospital'] as const;
export const CREW = ['admin', 'dispatcher', 'driver'] as const;

/**
 * Who may call: members with one of the roles; `session`, anyone signed in, even an owner who has not set up
 * yet; `feed`, a GPS key; or `public`.
 */
export type Access = readonly Role[] | 'session' | 'feed' | 'public';

/** One HTTP call, declared once for the server, the OpenAPI document and the app. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** 200 unless given. */
  status?: 201 | 202;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

type Part = 'params' | 'query' | 'body';

type SentPart<E, P extends Part> = E extends { [K in P]: infer Schema extends z.ZodType }
  ? object extends z.input<Schema>
    ? { [K in P]?: z.input<Schema> }
    : { [K in P]: z.input<Schema> }
  : unknown;

/** What a client sends. */
export type Sent<E extends Endpoint> = SentPart<E, 'params'> & SentPart<E, 'query'> & SentPart<E, 'body'>;

/** What the server's handler gets, once checked and normalised. */
export type Received<E extends Endpoint> = {
  [P in Part]: E extends { [K in P]: infer Schema extends z.ZodType } ? z.output<Schema> : undefined;
};

export type Answer<E extends Endpoint> = z.output<E['response']>;
