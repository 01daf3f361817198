// Writes the sound that a new trip rings with: two bursts of a trill, then a pause. It is played in a loop.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 2.4;
const BURSTS = [0, 0.8];
const BURST_SECONDS = 0.6;
/** High enough for a phone's small speaker to play loudly. */
const TRILL = [1300, 1700];

const sound = Buffer.alloc(2 * RATE * SECONDS);
for (let sample = 0; sample < sound.length / 2; sample++) {
  const time = sample / RATE;
  if (!BURSTS.some((start) => time >= start && time < start + BURST_SECONDS)) continue;
  const wave = Math.sin(2 * Math.PI * TRILL[Math.floor(time * 20) % 2] * time);
  sound.writeInt16LE(Math.round(31_000 * Math.tanh(2 * wave)), 2 * sample);
}

const header = Buffer.from('RIFF----WAVEfmt --------------------data----');
header.writeUInt32LE(36 + sound.length, 4);
// The format block: its length, PCM and one channel, samples and bytes a second, bytes and bits a sample.
[16, 1 | (1 << 16), RATE, 2 * RATE, 2 | (16 << 16)].forEach((value, at) =>
  header.writeUInt32LE(value, 16 + 4 * at),
);
header.writeUInt32LE(sound.length, 40);
writeFileSync(new URL('../mobile/assets/ring.wav', import.meta.url), Buffer.concat([header, sound]));
