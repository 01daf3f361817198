import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

const BUZZ = [0, 700, 300, 700, 1500];

let chime: AudioPlayer | undefined;
let ring: AudioPlayer | undefined;
let ringing = false;

/** iOS mutes a notification's sound on silent, but not this. It lets only a mixing sound start from behind. */
function beHeard(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
}

export async function playChime(): Promise<void> {
  if (!ringing) Vibration.vibrate();
  await beHeard();
  chime ??= createAudioPlayer(require('../../assets/chime.wav'));
  await chime.seekTo(0);
  chime.play();
}

/** The player loops with no timer. Call it again while it should ring, since a phone call pauses it. */
export async function setRinging(on: boolean): Promise<void> {
  if (!on && !ringing) return;
  ringing = on;
  if (!on) {
    Vibration.cancel();
    return ring?.pause();
  }
  Vibration.vibrate(BUZZ, true);
  await beHeard();
  ring ??= createAudioPlayer(require('../../assets/ring.wav'));
  ring.loop = true;
  if (ringing) ring.play();
}
