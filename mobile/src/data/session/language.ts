import type { Role } from '@ambufleet/core/api/endpoint';
import { getLocales } from 'expo-localization';
import { secureStorage } from '../../platform/secureStorage';
import { i18n, LANGUAGES, type Language } from '../../text/i18n';

const KEY = 'ambufleet.language';

/** The one chosen on this device, or else the first of the device's own that the app has. */
function preferredLanguage(): Language {
  const wanted = [secureStorage.read(KEY), ...getLocales().map(({ languageCode }) => languageCode)];
  return wanted.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

/** The desk's screens are English only, so the parts that they share with a driver's must be too. */
export function speakTo(role: Role | undefined): void {
  const language = role && role !== 'driver' ? 'en' : preferredLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** It outlasts signing out. */
export function chooseLanguage(language: Language): void {
  secureStorage.write(KEY, language);
  void i18n.changeLanguage(language);
}
