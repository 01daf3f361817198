import type { Alert } from '@ambufleet/core/api/alerts';

export interface AlertPage {
  items: readonly Alert[];
  nextCursor: string | null;
}

/** What is new on a page of open alerts. One that only moved up from the next page is not. */
export function arrivals(before: AlertPage, after: AlertPage): Alert[] {
  const known = new Set(before.items.map(({ id }) => id));
  const newest =
    (before.nextCursor &&
      before.items
        .map(({ raisedAt }) => raisedAt)
        .sort()
        .at(-1)) ??
    '';
  return after.items.filter(({ id, raisedAt }) => !known.has(id) && raisedAt > newest);
}
