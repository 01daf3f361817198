import { DAY, HOUR, SECOND } from '@ambufleet/core/time';
import { quoted } from './unreadable';

/** What bare numbers mean in a column of times: 9.30 for half past nine, 930, or 0.3958 of a day. */
export type ClockStyle = 'dotted' | 'digits' | 'fraction';

const BARE_NUMBER = /^'?(\d{0,6})(?:[.,](\d+))?$/;
/** Fewer odd times than this are slips of the hand. */
const SLIP_SHARE = 0.1;

function partsOf(typed: string): { whole: string; decimals: string } | null {
  const [all, whole = '', decimals = ''] = BARE_NUMBER.exec(typed) ?? [];
  if (!all) return null;
  // A column of whole numbers with a gap in it is often saved as 930.0.
  return { whole, decimals: whole.length > 2 && Number(decimals) === 0 ? '' : decimals };
}

/** A spreadsheet drops the zero of 9.30. */
function canBeMinutes(decimals: string): boolean {
  return decimals.length <= 2 && Number(decimals.padEnd(2, '0')) < 60;
}

function fromFraction(share: number): string {
  const elapsed = Math.round((share * DAY) / SECOND) * SECOND;
  return Math.floor(elapsed / HOUR) + new Date(elapsed).toISOString().slice(13, 19);
}

/** A bare number as `H:MM`, or the two times that it may be. Any other text is left alone. */
export function spellClock(typed: string, style: ClockStyle): string | [string, string] {
  const parts = partsOf(typed);
  if (!parts) return typed;
  const { whole, decimals } = parts;
  const value = Number(`0${whole}.${decimals}`);
  if (value <= 1 && (style === 'fraction' || decimals.length > 2)) return fromFraction(value);
  if (decimals) return `${Number(whole)}:${decimals.padEnd(2, '0')}`;
  if (whole.length > 2) return whole.replace(/\B(?=(\d\d)+$)/g, ':');
  const [asHours, asMinutes] = [`${value}:00`, `0:${whole.padStart(2, '0')}`];
  if (style !== 'digits' || value === 0) return asHours;
  return value > 24 ? asMinutes : [asHours, asMinutes];
}

/** What a whole column shows about times that one cell leaves open. */
export class ClockHabits {
  private readonly seen = { dotted: 0, digits: 0, fraction: 0, belowOne: 0, decimalHours: 0 };
  private readonly examples = { belowOne: '', decimalHours: '' };
  private others = 0;

  note(typed: string): void {
    const parts = partsOf(typed);
    if (!parts?.decimals) {
      if (parts && parts.whole.length > 2) this.seen.digits += 1;
      else if (typed && Number(typed) !== 0) this.others += 1;
      return;
    }
    const isBelowOne = Number(parts.whole) === 0;
    const kinds = isBelowOne ? (['belowOne', 'fraction'] as const) : (['dotted', 'decimalHours'] as const);
    const kind = kinds[canBeMinutes(parts.decimals) ? 0 : 1];
    this.seen[kind] += 1;
    if (kind === 'belowOne' || kind === 'decimalHours') this.examples[kind] = typed;
  }

  get style(): ClockStyle {
    const { dotted, digits, fraction } = this.seen;
    return fraction > dotted + digits ? 'fraction' : digits > dotted ? 'digits' : 'dotted';
  }

  /** Why the column has no one reading, if so. */
  get fault(): string | null {
    const { dotted, digits, fraction, belowOne, decimalHours } = this.seen;
    const ask = (example: string, other: string): string =>
      `Times such as ${quoted(example)} could be hours and minutes, or ${other}. Write them as 17:40.`;
    if (decimalHours > SLIP_SHARE * (dotted + decimalHours + this.others))
      return ask(this.examples.decimalHours, 'decimal hours');
    if (belowOne > 0 && dotted + digits + fraction + this.others === 0)
      return ask(this.examples.belowOne, 'a share of the day');
    return null;
  }
}
