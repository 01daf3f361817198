/** Two rising notes, as in the phones' recording: hertz, and seconds from the start. */
const NOTES = [
  [880, 0],
  [1175, 0.16],
] as const;
const CHIME_SECONDS = 0.6;
const BUZZ = [700, 300, 700, 1500, 700];

/** Only Safari has it. */
const { audioSession } = navigator as { audioSession?: { type: string } };

let audio: AudioContext | undefined;
let ring: OscillatorNode[] | undefined;

/** A browser allows no sound until the page has been touched. */
export function maySound(): boolean {
  return navigator.userActivation.hasBeenActive;
}

function speaker(): AudioContext {
  if (audio) return audio;
  // The default kind of session obeys the iPhone's silent switch.
  if (audioSession) audioSession.type = 'playback';
  return (audio = new AudioContext());
}

// Safari starts audio only within a touch.
if (audioSession) addEventListener('click', () => void speaker().resume(), { capture: true });

export async function playChime(): Promise<void> {
  // The browser would save these up until the first touch.
  if (!maySound()) return;
  const audio = speaker();
  // Not waited for, since a browser may hold it until the next touch.
  void audio.resume();
  for (const [frequency, delay] of NOTES) {
    const start = audio.currentTime + delay;
    const tone = new OscillatorNode(audio, { frequency, type: 'triangle' });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.5, start).exponentialRampToValueAtTime(0.001, start + CHIME_SECONDS);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + CHIME_SECONDS);
  }
}

/** A trill that comes and goes, timed by oscillators, since a hidden page's timers are slowed. */
function startRing(audio: AudioContext): OscillatorNode[] {
  const square = (frequency: number) => new OscillatorNode(audio, { frequency, type: 'square' });
  const [tone, trill, pulse] = [square(1500), square(10), square(0.6)];
  const volume = new GainNode(audio, { gain: 0.35 });
  trill.connect(new GainNode(audio, { gain: 200 })).connect(tone.frequency);
  pulse.connect(new GainNode(audio, { gain: 0.41 })).connect(volume.gain);
  tone.connect(volume).connect(audio.destination);
  for (const oscillator of [tone, trill, pulse]) oscillator.start();
  return [tone, trill, pulse];
}

/** Call it again while it should ring: a vibration does not repeat, and the page may have been touched since. */
export async function setRinging(on: boolean): Promise<void> {
  if (!maySound() || (!on && !ring)) return;
  // Safari and Firefox cannot vibrate.
  navigator.vibrate?.(on ? BUZZ : 0);
  if (on) {
    ring ??= startRing(speaker());
    void speaker().resume();
  } else {
    for (const oscillator of ring ?? []) oscillator.stop();
    ring = undefined;
  }
}
