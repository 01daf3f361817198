import { scrubError } from './scrubError';

/** Crashlytics has no web version, so errors go no further than the browser's console. */
export function startCrashReports(): void {}

export function reportError(thrown: unknown, place: string): void {
  console.error(place, scrubError(thrown));
}
