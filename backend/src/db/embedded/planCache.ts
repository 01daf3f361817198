import type pg from 'pg';

const MOST_STATEMENTS = 1000;
/** Past this, planning is a small part of the cost, and a plan made for the actual values may be far better. */
const QUICK_MS = 10;
/** A slow statement is planned afresh for this many times its duration, which bounds what a bad plan can cost. */
const PENALTY = 1000;
/** Each quick run saves about this much planning, which pays for one that a pause elsewhere made slow. */
const SAVED_MS = 1;
const MOST_SAVED_MS = 100;

type Callback = (error: Error | undefined, result?: pg.QueryResult) => void;
type Query = (
  config: string | pg.QueryConfig,
  values?: unknown[],
  callback?: Callback,
) => Promise<pg.QueryResult> | void;

/** Prepares quick statements once. Without it, the polls of the fleet and of alerts take over 1.5 times as long. */
export function cachePlans(client: pg.PoolClient): void {
  const statements = new Map<string, { name: string; planAfreshUntil: number; savedMs: number }>();
  const send = client.query.bind(client) as Query;

  const query: Query = (config, values, callback) => {
    if (typeof config === 'string' || config.name || !values?.length) return send(config, values, callback);
    const statement = statements.get(config.text);
    if (!statement) {
      if (statements.size < MOST_STATEMENTS)
        statements.set(config.text, { name: `cached_${statements.size}`, planAfreshUntil: 0, savedMs: 0 });
      return send(config, values, callback);
    }
    const start = performance.now();
    if (start < statement.planAfreshUntil) return send(config, values, callback);

    const result = send({ ...config, name: statement.name }, values) as Promise<pg.QueryResult>;
    const timedResult = result.finally(() => {
      const elapsed = performance.now() - start;
      const saved = statement.savedMs + (elapsed > QUICK_MS ? QUICK_MS - elapsed : SAVED_MS);
      statement.savedMs = Math.max(0, Math.min(MOST_SAVED_MS, saved));
      if (saved < 0) statement.planAfreshUntil = start + PENALTY * elapsed;
    });
    if (!callback) return timedResult;
    timedResult.then((rows) => callback(undefined, rows), callback);
  };
  client.query = query as typeof client.query;
}
