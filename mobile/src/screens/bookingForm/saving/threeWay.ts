import { isSame } from '../values';

export type Side = 'mine' | 'theirs';

export interface Comparison<Value> {
  /** What they changed. */
  lines: string[];
  /** The names of what we both changed. */
  clashes: string[];
  merge(onClash: Side): Value;
}

/** Whose value stands, of two that began as `base`. */
export function weigh(base: unknown, mine: unknown, theirs: unknown) {
  const theyChanged = !isSame(base, theirs);
  const clashes = theyChanged && !isSame(base, mine) && !isSame(mine, theirs);
  const winner = (onClash: Side): Side => (clashes ? onClash : theyChanged ? 'theirs' : 'mine');
  return { theyChanged, clashes, winner };
}
