/** Calls share runs of `job`, which never overlap. Each call gets a run that starts after it was made. */
export function coalesce<Result>(job: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
  return () => {
    if (next) return next;
    next = running.then(() => {
      next = undefined;
      return job();
    });
    running = next.catch(() => {});
    return next;
  };
}
