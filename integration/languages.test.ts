import { ApiError } from '@ambufleet/core/api/client';
import { fromIst } from '@ambufleet/core/time';
import { afterEach, expect, test } from 'vitest';
import { describeMessage } from '../mobile/src/data/push/wording';
import { formatWhen, messageOf } from '../mobile/src/text/format';
import { CATALOGUES, i18n, LANGUAGES } from '../mobile/src/text/i18n';
import { en } from '../mobile/src/text/languages/en';
import { parametersOf } from '../mobile/src/text/refusals';
import { refusalsForDrivers } from './driverRefusals';

/** These lie in code that a driver shares with the desk, but are called only for the desk. */
const DESK_ONLY = ['assign', 'readInThread'];

afterEach(() => i18n.changeLanguage('en'));

function slotsByKey(catalogue) {
  return Object.fromEntries(
    Object.entries(catalogue).flatMap(([group, entries]) =>
      Object.entries(entries).map(([key, words]) => [
        `${group}.${key}`,
        words.trim() ? [...new Set(words.match(/{{.*?}}/g))].sort() : 'blank',
      ]),
    ),
  );
}

test.each(LANGUAGES)('%s has every key, with the same parameters, and twelve months', (language) => {
  expect(slotsByKey(CATALOGUES[language])).toEqual(slotsByKey(en));
  expect(CATALOGUES[language].time.months.split(' ')).toHaveLength(12);
});

test('every refusal that a driver can meet has words, and sends the parameters that they need', async () => {
  const refusals = await refusalsForDrivers(DESK_ONLY);
  expect(refusals.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['unknown_number', 'reassigned', 'already_signed', 'no_shift', 'disk_full']),
  );
  const faults = refusals.flatMap(({ name, details, where }) =>
    name in en.refusal
      ? parametersOf(en.refusal[name])
          .filter((parameter) => !details.includes(parameter))
          .map((parameter) => `${where}: ${name} does not send ${parameter}`)
      : `${where}: add refusal.${name} to the catalogues, or its function to DESK_ONLY`,
  );
  expect(faults).toEqual([]);
});

test('a refusal is worded from its code, and falls back on its message', async () => {
  const said = (problem) => messageOf(new ApiError(409, { message: 'As sent.', ...problem }));
  const unpaid = { code: 'unpaid', number: 'B-000007', owed: 130_000 };
  expect(said(unpaid)).toBe('As sent.');

  await i18n.changeLanguage('hi');
  expect(said(unpaid)).toBe('B-000007 के ₹1,300 अभी लेने बाकी हैं।');
  expect(said({ code: 'wrong_status', number: 'B-000007', status: 'cancelled' })).toContain('“रद्द”');
  expect(said({ code: 'not_found', reason: 'not_yours' })).toBe('यह ट्रिप अब आपके पास नहीं है।');
  for (const unreadable of [{ code: 'from_a_later_release' }, { code: 'too_fast' }, { code: 'unknown' }])
    expect(said(unreadable)).toBe('सर्वर ने यह नहीं माना: As sent.');
});

test('dates and notifications follow the language, and a place’s name stays text', async () => {
  await i18n.changeLanguage('hi');
  const now = fromIst('2027-01-06T10:00');
  expect(formatWhen(fromIst('2027-01-06T00:10'), now)).toBe('आज 00:10');
  expect(formatWhen(fromIst('2026-12-31T23:50'), now)).toBe('31 दिसंबर 2026 23:50');
  const name = 'R&D <Gate> {{amount}} $t(common.back) $&';
  expect(describeMessage({ kind: 'standby', place: { name } })).toBe(`यहाँ जाकर खड़े रहें: ${name}`);
});
