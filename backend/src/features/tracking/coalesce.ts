import { Mutex } from 'async-mutex';

/** Calls share runs of `job`, which take the mutex. Each call gets a run that starts after it was made. */
export function coalesce<Result>(job: () => Promise<Result>, mutex = new Mutex()): () => Promise<Result> {
  let next: Promise<Result> | undefined;
  return () =>
    (next ??= mutex.runExclusive(() => {
      next = undefined;
      return job();
    }));
}
