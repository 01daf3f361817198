import { playChime } from '../../platform/chime';
import { secureStorage } from '../../platform/secureStorage';
import { storeValue } from '../../platform/store';

const KEY = 'ambufleet.alertSound';

/** On unless this device has turned it off. */
export const soundOn = storeValue('soundOn', secureStorage.read(KEY) !== 'off');

/** Turning it on plays it, to set the volume by. */
export function setSoundOn(on: boolean): void {
  secureStorage.write(KEY, on ? 'on' : 'off');
  soundOn.set(on);
  if (on) void playChime();
}
