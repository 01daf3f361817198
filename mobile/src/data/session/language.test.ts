import { sampleProfile } from '../../testing/samples';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ta' }, { languageCode: 'hi' }],
}));

/** As the background task finds the app: freshly started, with no screen. */
function wordsAtStart(role, chosen) {
  jest.resetModules();
  const { setItem } = require('expo-secure-store');
  setItem('ambufleet.token', 'token');
  setItem('ambufleet.profile', JSON.stringify(sampleProfile(role)));
  if (chosen) setItem('ambufleet.language', chosen);
  require('./session');
  return require('../push/wording').describeMessage({ kind: 'assigned' });
}

test('with no screen mounted, a driver hears in the phone’s language or their choice, and the desk in English', () => {
  expect(wordsAtStart('driver')).toBe('नई ट्रिप आई है');
  expect(wordsAtStart('driver', 'en')).toBe('New trip assigned');
  expect(wordsAtStart('dispatcher', 'hi')).toBe('New trip assigned');
});
