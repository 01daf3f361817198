import { distanceKm } from '@ambufleet/core/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDigipin, findPlusCode } from './gridCodes';
import { readPastedText } from './pastedText';

const HAWA_MAHAL = { lat: 26.92394, lon: 75.82674 };
const PLACE_LINK =
  'https://www.google.com/maps/place/Hawa+Mahal/@26.9,75.7,13z/data=!4m6!3m5!1s0x0:0x1!8m2!3d26.92394!4d75.82674!16s';

test.each([
  '26.92394, 75.82674',
  '26.92394 75.82674',
  '(26.92394,75.82674)',
  '\u200e26.92394,\u00a075.82674',
  '२६.९२३९४, ७५.८२६७४',
  '26.92394° N, 75.82674° E',
  '75.82674E 26.92394N',
  'N 26.92394 E 75.82674',
  `26°55'26.2"N 75°49'36.3"E`,
  '26° 55′ 26.2″ N, 75° 49′ 36.3″ E',
  `26°55'26.2" 75°49'36.3"`,
  "N26°55.436' E75°49.604'",
  '26 55.436 N 75 49.604 E',
  'Lat: 26.92394 Long: 75.82674',
  'we are at 26.92394,75.82674 come by 10.30',
  PLACE_LINK,
  PLACE_LINK.replaceAll('!', '%21'),
  PLACE_LINK.replace('data=', 'data=!8m2!3d12.9!4d77.6'),
  `[06/01/27, 10:15:32 PM] Asha: Papa is here ${PLACE_LINK}. Call 98290 12345`,
  '06/01/2027, 22:15 - Asha: location: https://maps.google.com/?q=26.92394,75.82674',
  'https://maps.google.com/maps?q=26.92394%2C75.82674&z=17&hl=en',
  'maps.google.com/?q=loc:26.92394+75.82674',
  'https://www.google.co.in/maps/search/26.92394,+75.82674?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=26.92394%2C75.82674',
  'https://www.google.com/maps/dir/?api=1&origin=12.9,77.6&destination=26.92394,75.82674',
  'https://www.google.com/maps/dir/12.9,77.6/26.92394,75.82674/@20,76,6z',
  'https://www.google.com/maps/dir//Hawa+Mahal/@26.9,75.7,12z/data=!4m8!1m5!2m2!1d75.82674!2d26.92394',
  "https://www.google.com/maps/place/26%C2%B055'26.2%22N+75%C2%B049'36.3%22E/@26.9,75.7,17z",
  'https://www.google.com/maps/@26.92394,75.82674,17z',
  'https://www.openstreetmap.org/?mlat=26.92394&mlon=75.82674#map=12/26.9/75.7',
  'https://maps.app.goo.gl/Xy12 or 26.92394, 75.82674',
  'geo:26.92394,75.82674;u=35',
  'geo:0,0?q=26.92394,75.82674(Home)',
  '7JRQWRFG+HM',
  'https://plus.codes/7JRQWRFG+HM',
  'my code is 7jrqwrfg+hm.',
  '75.82674, 26.92394',
])('%s is Hawa Mahal', (text) => {
  expect(distanceKm(readPastedText(text).positions[0], HAWA_MAHAL)).toBeLessThan(0.015);
});

test.each([
  ['https://maps.app.goo.gl/Xy12AbC', /short link holds no position/],
  ['Come here goo.gl/maps/Xy12AbC', /short link holds no position/],
  ['9829723456', /phone number/],
  ['982-972-3456', /phone number/],
  ['+91 98297 23456', /phone number/],
  ['126.92, 275.82', /out of range/],
])('%s gives no position, and says why', (text, notice) => {
  expect(readPastedText(text)).toMatchObject({ positions: [], notice: expect.stringMatching(notice) });
});

test.each(['Sector 14, 15', 'S 12, E 4, Bani Park', 'Plot 26.5 Tonk Road', 'call 9829723456 at Bani Park'])(
  '%s is words',
  (text) =>
    expect(readPastedText(text)).toMatchObject({ positions: [], shortCode: null, pin: null, notice: null }),
);

test('a link keeps the name of its place, and one with only a view is approximate', () => {
  expect(readPastedText(PLACE_LINK).positions[0].name).toBe('Hawa Mahal');
  expect(readPastedText('https://google.com/maps/@26.9,75.8,9z').positions[0].approximate).toBe(true);
  expect(readPastedText('https://maps.google.com/?q=Bani+Park').words).toContain('Bani Park');
  expect(readPastedText('33.9 S, 18.4 E').positions).toMatchObject([{ lat: -33.9, lon: 18.4 }]);
});

test.each(['39J49LL8T4', '39J-49L-L8T4', '39j 49l l8t4', 'DIGIPIN: 39J-49LL-8T4, gate 2'])(
  "%s is Dak Bhawan, India Post's own example",
  (text) => expect(distanceKm(findDigipin(text), { lat: 28.622788, lon: 77.213033 })).toBeLessThan(0.003),
);

test('any position survives being written as a DIGIPIN', () => {
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const symbols = ['FC98', 'J327', 'K456', 'LMPT'];
  fc.assert(
    fc.property(within(7, 37), within(68, 97), (lat, lon) => {
      const digits = (offset) =>
        Math.floor((offset / 36) * 4 ** 10)
          .toString(4)
          .padStart(10, '0');
      const [rows, columns] = [digits(38.5 - lat), digits(lon - 63.5)];
      const code = [...rows].map((row, at) => symbols[row][columns[at]]).join('');
      expect(distanceKm(findDigipin(`DIGIPIN ${code}`), { lat, lon })).toBeLessThan(0.003);
    }),
    { seed: 1 },
  );
});

test('a short plus code is the nearest of its repeats, even across a degree line', () => {
  const code = findPlusCode('WRFG+HM');
  for (const reference of [
    { lat: 26.9, lon: 75.8 },
    { lat: 27.2, lon: 76.1 },
  ]) {
    expect(distanceKm(code.locate(reference), HAWA_MAHAL)).toBeLessThan(0.015);
  }
});

test('no text makes the reader throw or leave the Earth', () => {
  const pieces = fc.constantFrom(
    ...`26.9 175.8 - , ° ' " N E + % geo: https://google.com/maps/ @ !3d !4d ?q= 7JRQ XXXX`.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 16 })), (text) =>
      readPastedText(text).positions.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
