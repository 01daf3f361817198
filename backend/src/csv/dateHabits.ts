import type { DateOrder } from '@ambufleet/core/api/tables';
import { dateOrderOf } from './times';

/** Fewer dates than this the other way round are slips of the hand. */
const SLIP_SHARE = 0.1;
const FEWEST_TO_SHOW_SWAPPING = 3;
const MONTHS_IN_YEAR = 12;

/** What a whole column shows about dates that one cell leaves open, such as 01/02/2026. */
export class DateHabits {
  private readonly seen = { day_first: 0, month_first: 0, either: 0 };
  /** The days of the month among the dates that a spreadsheet has understood. */
  private readonly understoodDays = new Set<string>();
  private readonly understoodMonths = new Set<string>();

  note(date: string): void {
    const fits = dateOrderOf(date);
    if (fits) this.seen[fits] += 1;
    else if (date[4] === '-' && date[7] === '-') {
      this.understoodMonths.add(date.slice(5, 7));
      this.understoodDays.add(date.slice(8, 10));
    }
  }

  get order(): DateOrder {
    return this.seen.month_first > this.seen.day_first ? 'month_first' : 'day_first';
  }

  get fitsEitherOrder(): boolean {
    return this.seen.either > 0 && this.seen.day_first === this.seen.month_first;
  }

  /** A spreadsheet that left 28/02 as text, and understood 01/02, took that for 2 January. */
  mayBeSwapped(date: string): boolean {
    const [, month, day] = /^\d{4}-(\d\d)-(\d\d)/.exec(date) ?? [];
    return month !== day && this.showsSwapping;
  }

  private get showsSwapping(): boolean {
    return (
      this.seen.day_first > 0 &&
      this.seen.either === 0 &&
      [...this.understoodDays].every((day) => Number(day) <= MONTHS_IN_YEAR)
    );
  }

  /** Why no one order can be trusted, if so. */
  get fault(): string | null {
    const { day_first: dayFirst, month_first: monthFirst } = this.seen;
    if (Math.min(dayFirst, monthFirst) > SLIP_SHARE * (dayFirst + monthFirst))
      return 'Some dates have the day first and some the month. Write them all as 2027-01-31.';
    // An American spreadsheet takes 05/01 for 1 May, and leaves 13/01 as text.
    const isSwapped =
      dayFirst >= FEWEST_TO_SHOW_SWAPPING &&
      this.understoodMonths.size >= FEWEST_TO_SHOW_SWAPPING &&
      this.showsSwapping;
    return isSwapped
      ? 'A spreadsheet seems to have swapped day and month in the dates up to the 12th, and left later ones as text. Use the original file, or write them all as 2027-01-31.'
      : null;
  }
}
