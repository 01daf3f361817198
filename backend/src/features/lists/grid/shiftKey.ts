import { nameKey } from '@ambufleet/core/nameKey';
import { quoted, UnreadableTable } from '../../../csv/unreadable';

const LETTER = '[\\p{L}\\p{M}]';
const CLOCK = `(?:(?:सुबह|दोपहर|शाम|रात) )?(?:[0-2]?\\d[03]0|\\d\\d?(?:[:.]\\d\\d){0,2})(?!\\d)(?: ?(?:[ap]\\.?m\\.?|hrs|बजे)(?!${LETTER}))?`;
const HOURS = `(?<![\\d:.])${CLOCK}\\s*(?:[-–—]|to|till|से)\\s*${CLOCK}(?: तक)?`;
const OFF =
  '(?:week(?:ly)? ?|day ?|night ?)?off|w ?[/.]? ?o(?:ff)?|[cdn]/o|o|0|no|nil|rest|holiday|absent|(?:on )?leave|[csep]?l|(?:साप्ताहिक )?(?:छुट्टी|अवकाश)';
const ON = '[✓✔√]\\ufe0f?|1|y|yes|p|present|on|duty|हाँ|हां|ड्यूटी';
const SHIFT_NAME = 'day|night|morning|afternoon|evening|general|दिन|रात(?! \\d)';
const PLATE = '[a-z]{2}[ -]?\\d\\d?[ -]?(?:[a-z][ -]?){0,3}\\d{4}|\\d\\d[ -]?bh[ -]?\\d{4}[ -]?[a-z]{1,2}';

const exactly = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, 'iu');
const [IS_OFF, IS_ON, IS_HOURS] = [exactly(`${OFF}|`), exactly(ON), exactly(HOURS)];
const IS_CODE = exactly(`${LETTER}{1,2}\\d?|${SHIFT_NAME}`);
const TERM = new RegExp(`${PLATE}|${HOURS}|[\\p{L}\\p{M}\\d.]+`, 'giu');
const INITIAL = /^\p{L}(\.| \p{L}| ?\()/u;
const JOINT = '[\\s=:()–—-]';
/** `D = 08:00-20:00`, `N: Night (8 pm to 8 am)` or `X = off`. */
const DEFINITION = new RegExp(
  `(?<![\\p{L}\\p{M}\\d])(${LETTER}+\\d?|\\d(?= ?=))(?:${JOINT}+(${SHIFT_NAME}))?(?:${JOINT}+(${HOURS})|\\s*[=:–—-]\\s*(${OFF}|${ON})(?![\\p{L}\\p{M}\\d]))`,
  'giu',
);

function plain(text: string): string {
  return text
    .replace(/\b(shifts?|timings?|time|hours|from)\b|(?<=\S )duty\b|पाली/gi, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** What a cell says of one shift. The rest is in its row. */
export interface Duty {
  /** A driver or a vehicle. */
  name?: string;
  hours?: string;
}

/** Whether a line holds a key and nothing that could be a crew. */
export function isKeyLine(line: string): boolean {
  const definitions = plain(line).match(DEFINITION);
  if (!definitions) return false;
  const rest = plain(line).replace(DEFINITION, (all, code: string) => (IS_CODE.test(code) ? '' : all));
  return (
    definitions.some((each) => each.includes('=')) || /^(key|notes?|legend|codes?)?$/.test(nameKey(rest))
  );
}

/** What a sheet's own codes, such as D and N, stand for. */
export class ShiftKey {
  private readonly meanings = new Map<string, string[]>();

  constructor(notes: string[]) {
    for (const [, code = '', alias, hours, word] of notes.flatMap((note) => [
      ...plain(note).matchAll(DEFINITION),
    ])) {
      const meaning = hours ?? word ?? '';
      for (const name of (alias ? [code, alias].filter((each) => IS_CODE.test(each)) : [code]).map(nameKey))
        this.meanings.set(name, [...(this.meanings.get(name) ?? []), meaning]);
    }
  }

  /** Titles such as “Week 1-7 Feb” and “Week 8-14 Feb” look like a key, so only a code that is used must have one meaning. */
  private spelt(text: string): string {
    const [meaning = text, ...others] = this.meanings.get(nameKey(text)) ?? [];
    const rival = others.find((other) => nameKey(other) !== nameKey(meaning));
    if (rival)
      throw new UnreadableTable(
        `The sheet gives ${quoted(text)} as both ${quoted(meaning)} and ${quoted(rival)}. Keep one.`,
      );
    return meaning;
  }

  /**
   * The shifts in a cell such as `N`, `D+N`, `1234 8 pm to 8 am` or `Asha (D), Babu (N)`. None on a day off. Where cells
   * name drivers, a letter before a name is its initial.
   */
  dutiesIn(cell: string, namesDrivers = false): Duty[] {
    const text = this.spelt(plain(cell));
    if (IS_OFF.test(text)) return [];
    if (IS_ON.test(text)) return [{}];
    const hours: string[] = [];
    const runs: string[][] = [[]];
    for (const { 0: term, index } of text.matchAll(TERM)) {
      const meant = namesDrivers && INITIAL.test(text.slice(index)) ? term : this.spelt(term);
      if (!IS_HOURS.test(meant)) runs.at(-1)!.push(term);
      else if (runs.at(-1)!.length > 0 || hours.at(-1) !== meant) {
        hours.push(meant);
        runs.push([]);
      }
    }
    if (hours.length === 0) return [{ name: cell }];
    const isLabel = (name: string): boolean => IS_CODE.test(name) && text.includes(hours[0]!);
    const names = runs.map((run) => run.join(' ')).filter((name) => name && !isLabel(name));
    return hours.map((each, index) => ({
      name: names.length === hours.length ? names[index] : names.join(' ') || undefined,
      hours: each,
    }));
  }
}
