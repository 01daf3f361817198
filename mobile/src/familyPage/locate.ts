import { isRough } from '@ambufleet/core/familyLink';
import { SECOND } from '@ambufleet/core/time';
import { postLocation } from './link';
import type { Words } from './words';

export type LocationState = keyof Words['location'];

/** Good enough to find a door. */
const SHARP_METRES = 20;
const SEARCH_FOR = 30 * SECOND;

/** Sends the first position at once, since it may be all there is, and again whenever GPS halves its error. */
export function sendLocation(report: (state: LocationState) => void): void {
  let best = Infinity;
  let sending = Promise.resolve();
  const stop = () => navigator.geolocation.clearWatch(watch);

  function take({ coords: { latitude: lat, longitude: lon, accuracy } }: GeolocationPosition): void {
    if (best === Infinity) setTimeout(stop, SEARCH_FOR);
    if (accuracy <= SHARP_METRES) stop();
    else if (accuracy > best / 2) return;
    best = accuracy;
    // In turn, so that a rough position never overtakes a sharp one.
    sending = sending.then(async () => {
      const answer = await postLocation({ lat, lon, accuracy }).catch(() => null);
      if (!answer) report('failed');
      else report(isRough({ accuracy }) ? 'rough' : 'sent');
    });
  }

  function fail({ code, PERMISSION_DENIED }: GeolocationPositionError): void {
    if (best < Infinity) return;
    stop();
    report(code === PERMISSION_DENIED ? 'denied' : 'notFound');
  }

  report('searching');
  const watch = navigator.geolocation.watchPosition(take, fail, {
    enableHighAccuracy: true,
    timeout: SEARCH_FOR,
  });
}
