/** Work under one key runs one piece at a time, in the order asked. */
export function takingTurns(): <T>(key: string, work: () => Promise<T>) => Promise<T> {
  const lastOf = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const result = (lastOf.get(key) ?? Promise.resolve()).then(work);
    const last: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => lastOf.get(key) === last && lastOf.delete(key));
    lastOf.set(key, last);
    return result;
  };
}
