import { Mutex } from 'async-mutex';

/** Work under one key runs one piece at a time, in the order asked. */
export function takingTurns(): <T>(key: string, work: () => Promise<T>) => Promise<T> {
  const mutexes: Record<string, Mutex> = {};
  return (key, work) => (mutexes[key] ??= new Mutex()).runExclusive(work);
}
