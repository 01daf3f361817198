import { formatIst } from './time';

/** A driver's shift or a staff member's duty. Times are ISO 8601 in UTC, so they compare as text. */
export interface Spell {
  start: string;
  end: string;
}

/** The hours of a spell that fall within the limits, if any. */
export function within(spell: Spell, ...limits: Partial<Spell>[]): Spell | null {
  let { start, end } = spell;
  for (const limit of limits) {
    if (limit.start && limit.start > start) start = limit.start;
    if (limit.end && limit.end < end) end = limit.end;
  }
  return start < end ? { start, end } : null;
}

/** What is left of a spell once other hours are taken out, earliest first. */
export function without({ start, end }: Spell, taken: readonly Spell[]): Spell[] {
  return taken.reduce(
    (left: Spell[], hole) =>
      left.flatMap((part) =>
        [within(part, { end: hole.start }) ?? [], within(part, { start: hole.end }) ?? []].flat(),
      ),
    [{ start, end }],
  );
}

export function describeSpell({ start, end }: Spell): string {
  return [start, end].map((time) => formatIst(time, 'ddd D MMM HH:mm')).join(' to ');
}
