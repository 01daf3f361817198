import { SECOND } from '@ambufleet/core/time';
import { BEAT, toPosition, type LocationAccess, type Position } from './position';

/** A watch is silent while the phone stands still, but a new one always gives a position. */
const RENEW_AFTER = 25 * SECOND;

export const WORKS_WHEN_LOCKED: boolean = false;

let handle: (positions: Position[]) => Promise<void>;
let stop: (() => void) | undefined;
/** Safari's permission reads "prompt" whatever was answered, so only an attempt shows a refusal. */
let denied = false;

function noteRefusal({ code, PERMISSION_DENIED }: GeolocationPositionError): void {
  denied = code === PERMISSION_DENIED;
}

export function onPositions(handler: typeof handle): void {
  handle = handler;
}

export async function locationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'denied' || (state === 'prompt' && denied) ? 'refused' : 'allowed';
}

export async function askForLocation(): Promise<void> {
  denied = false;
  await new Promise((answered) => {
    const anyPosition = { maximumAge: Infinity, timeout: SECOND };
    navigator.geolocation.getCurrentPosition(answered, (error) => answered(noteRefusal(error)), anyPosition);
  });
}

/** A page cannot open the browser's settings. */
export const mendLocation = askForLocation;

export async function startLocating(): Promise<void> {
  stop?.();
  let newest: GeolocationCoordinates | undefined;
  let heardAt = 0;
  let handedAt = 0;

  function handOver(): void {
    if (!newest || Date.now() - handedAt < BEAT) return;
    handedAt = Date.now();
    void handle([toPosition(newest, handedAt)]);
    newest = undefined;
  }

  function watch(): number {
    heardAt = Date.now();
    const heard = ({ coords }: GeolocationPosition) => {
      [newest, heardAt] = [coords, Date.now()];
      handOver();
    };
    return navigator.geolocation.watchPosition(heard, noteRefusal, { enableHighAccuracy: true });
  }

  let watching = watch();
  const timer = setInterval(() => {
    if (Date.now() - heardAt < RENEW_AFTER) return handOver();
    navigator.geolocation.clearWatch(watching);
    // After the phone has slept, what was last heard may be far behind.
    newest = undefined;
    watching = watch();
  }, BEAT / 9);
  stop = () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(watching);
  };
}

export async function stopLocating(): Promise<void> {
  stop?.();
  stop = undefined;
}
