import type { Alert } from '@ambufleet/core/api/alerts';

export interface AlertPage {
  items: readonly Alert[];
  nextCursor: string | null;
}

/** What is new on a page of open alerts. One that only moved up from the next page is not. */
export function arrivals(before: AlertPage, after: AlertPage): Alert[] {
  const known = new Set(before.items.map(({ id }) => id));
  const oldest = (before.nextCursor && before.items.at(-1)?.raisedAt) ?? '';
  return after.items.filter(({ id, raisedAt }) => !known.has(id) && raisedAt > oldest);
}
