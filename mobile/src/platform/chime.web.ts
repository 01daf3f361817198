/** Two rising notes, as in the phones' recording: hertz, and seconds from the start. */
const NOTES = [
  [880, 0],
  [1175, 0.16],
] as const;
const RING_SECONDS = 0.6;

let audio: AudioContext | undefined;

export async function playChime(): Promise<void> {
  // A browser allows no sound until the page has been touched, and would save these up until then.
  if (!navigator.userActivation.hasBeenActive) return;
  audio ??= new AudioContext();
  await audio.resume();
  for (const [frequency, delay] of NOTES) {
    const start = audio.currentTime + delay;
    const tone = new OscillatorNode(audio, { frequency, type: 'triangle' });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.5, start).exponentialRampToValueAtTime(0.001, start + RING_SECONDS);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + RING_SECONDS);
  }
}
