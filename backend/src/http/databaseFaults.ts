import { outageOf } from '../db/errors';
import { Refusal } from './refusals';

interface Fault extends Partial<Error> {
  code?: string;
  constraint?: string;
}

/** Drizzle wraps the driver's error, which has the SQLSTATE. */
export function rootFault(error: unknown): Fault {
  if (!(error instanceof Error)) return {};
  return error.cause instanceof Error ? rootFault(error.cause) : error;
}

/** Turns a violation of one of the named constraints into its refusal. */
export function explainViolation(refusals: Record<string, Refusal>): (error: unknown) => never {
  return (error) => {
    throw refusals[rootFault(error).constraint ?? ''] ?? error;
  };
}

export function isDeadlock(error: unknown): boolean {
  return rootFault(error).code === '40P01';
}

export function databaseRefusal(error: unknown): Refusal | null {
  const { code } = rootFault(error);
  if (code === '23505' || code === '23P01') {
    return new Refusal(409, 'conflict', 'Someone else changed this at the same moment. Try again.');
  }
  if (outageOf(error) === 'disk_full') {
    return new Refusal(503, 'disk_full', "The server's disk is full, so nothing was saved.");
  }
  if (outageOf(error) === 'unreachable') {
    return new Refusal(503, 'database_unavailable', 'The database is not answering. Try again in a moment.');
  }
  return null;
}
