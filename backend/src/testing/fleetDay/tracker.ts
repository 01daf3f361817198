import type { SentFix } from '@ambufleet/core/api/gps';
import { RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { northOf } from '../tracking';

/** What the vehicle is really doing. */
export interface Truth extends Point {
  speedKmh: number;
  ignition: boolean;
  acOn: boolean;
  sos?: true;
  /** A planted fault: `cut` loses its fixes, `offline` sends them later, and `none` rules out chance ones. */
  fault?: 'cut' | 'offline' | 'none';
}

/** What ten trackers send once the engine is off, and how often. */
const WHEN_PARKED = [
  ...Array.from({ length: 3 }, () => ({ every: MINUTE, located: true })),
  ...Array.from({ length: 3 }, () => ({ every: 15 * MINUTE, located: true })),
  ...Array.from({ length: 2 }, () => ({ every: 3 * MINUTE, located: false })),
  { every: HOUR, located: true },
  { every: Infinity, located: true },
];
/** Chances for each fix on the road. */
const CHANCE = { spell: 0.02, spike: 0.01, repeat: 0.02 };
const SPELLS = ['tunnel', 'towers', 'offline'] as const;
const METRES = { drift: 25, tower: 900, spike: 4000 };

export function shifted(from: Point, metres: number, turns: number): Point {
  const degrees = northOf(from, metres).lat - from.lat;
  const angle = 2 * Math.PI * turns;
  return {
    lat: from.lat + degrees * Math.cos(angle),
    lon: from.lon + (degrees * Math.sin(angle)) / Math.cos(from.lat * RADIANS_PER_DEGREE),
  };
}

/** A tracker with real ones' habits. Tell it the truth at each moment, and it gives what it would send. */
export function inventTracker(deviceId: string, index: number, random: () => number) {
  const parked = WHEN_PARKED[index % WHEN_PARKED.length]!;
  const unsent: SentFix[] = [];
  let spell: { kind?: (typeof SPELLS)[number]; until: number } = { until: 0 };
  let readAt = 0;
  let wasOn = true;

  function faultAt({ fault, speedKmh }: Truth, now: number) {
    if (fault) return fault;
    // Spells are under five minutes and do not run together: a longer silence is a true one.
    if (speedKmh > 0 && now > spell.until + MINUTE && random() < CHANCE.spell)
      spell = {
        kind: SPELLS[Math.floor(random() * SPELLS.length)],
        until: now + (1 + 2 * random()) * MINUTE,
      };
    if (now < spell.until) return spell.kind;
    return speedKmh > 0 && random() < CHANCE.spike ? 'spike' : 'none';
  }

  return (truth: Truth, now: number): SentFix[] => {
    const { speedKmh, ignition, acOn, sos } = truth;
    const isAwake = ignition || wasOn;
    wasOn = ignition;
    const fault = faultAt(truth, now);
    const send = () => (fault === 'offline' ? [] : unsent.splice(0).reverse());
    if (fault === 'cut') return [];
    if (!isAwake && now - readAt < parked.every) return send();
    readAt = now;
    const off =
      fault === 'towers' ? METRES.tower : fault === 'spike' ? METRES.spike : METRES.drift * random();
    const isBlind = fault === 'tunnel' || (!isAwake && !parked.located);
    const place = isBlind ? { lat: 0, lon: 0 } : shifted(truth, off, random());
    const accuracy = fault === 'towers' ? 2000 : 10;
    const fix = { deviceId, at: toIso(now), ...place, speedKmh, ignition, acOn, sos, accuracy };
    unsent.push(...(random() < CHANCE.repeat ? [fix, fix] : [fix]));
    return send();
  };
}
