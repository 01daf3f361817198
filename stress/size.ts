/** `npm run stress -- --mode short`, as in CI: the same checks on less work, and none that depends on time. */
export const isShort = Boolean(process.env.STRESS_SHORT);

export function sized<T>(short: T, full: T): T {
  return isShort ? short : full;
}

/** Fixed, so that a failure repeats. Set STRESS_SEED to try other inputs. */
export const seed = Number(process.env.STRESS_SEED ?? 1);
