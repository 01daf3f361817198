import type { Dependants, dependantsEndpoint } from '@ambufleet/core/api/records';
import { api } from '../../data/api';
import { countOf } from '../../text/format';

export type DependantsCall = ReturnType<typeof dependantsEndpoint>;

const NOUNS: [keyof Dependants, string, string?][] = [
  ['shifts', 'current or coming shift'],
  ['duties', 'current or coming duty', 'current or coming duties'],
  ['rateCards', 'rate card'],
  ['staff', 'staff member'],
];

/** `2 rate cards and 1 staff member`, as the server counts them now; empty for none. */
export async function countDependants(call: DependantsCall, id: string): Promise<string> {
  const counts = await api(call, { params: { id } });
  return NOUNS.flatMap(([kind, ...noun]) => (counts[kind] ? countOf(counts[kind], ...noun) : [])).join(
    ' and ',
  );
}

/** Adds to the question before a deletion what else it removes. */
export async function withDependants(message: string, call: DependantsCall, id: string): Promise<string> {
  const others = await countDependants(call, id);
  return others ? `This also removes ${others}. ${message}` : message;
}
