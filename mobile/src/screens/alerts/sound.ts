import { SECOND } from '@ambufleet/core/time';
import { useEffect } from 'react';
import { playChime, setRinging } from '../../platform/chime';
import { secureStorage } from '../../platform/secureStorage';
import { storeValue } from '../../platform/store';

const KEY = 'ambufleet.alertSound';
const RING_AGAIN_EVERY = 3 * SECOND;

/** On unless this device has turned it off. */
export const soundOn = storeValue('soundOn', secureStorage.read(KEY) !== 'off');

/** Turning it on plays it, to set the volume by. */
export function setSoundOn(on: boolean): void {
  secureStorage.write(KEY, on ? 'on' : 'off');
  soundOn.set(on);
  if (on) void playChime();
}

/** Rings for as long as it is on, even where the chime is turned off. */
export function useAlarm(on: boolean): void {
  useEffect(() => {
    if (!on) return;
    void setRinging(true);
    const timer = setInterval(() => void setRinging(true), RING_AGAIN_EVERY);
    return () => {
      clearInterval(timer);
      void setRinging(false);
    };
  }, [on]);
}
