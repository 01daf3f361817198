import { SECOND } from '@ambufleet/core/time';
import { useEffect, useState } from 'react';

const TICK = 100;
/** A trip of any length plays in this time, and none slower than ten times life. */
const PLAY_TIME = 30 * SECOND;
const LEAST_SPEED = 10;

interface Playback {
  time: number;
  playing: boolean;
  toggle: () => void;
  seek: (time: number) => void;
}

export function usePlayback(start: number, end: number): Playback {
  const [position, setPosition] = useState(start);
  const [wanted, setWanted] = useState(false);
  const time = Math.max(start, Math.min(end, position));
  const playing = wanted && time < end;

  useEffect(() => {
    if (!playing) return;
    const step = TICK * Math.max(LEAST_SPEED, (end - start) / PLAY_TIME);
    const timer = setInterval(() => setPosition((before) => before + step), TICK);
    return () => clearInterval(timer);
  }, [playing, start, end]);

  return {
    time,
    playing,
    toggle() {
      if (time === end) setPosition(start);
      setWanted(!playing);
    },
    seek(to) {
      setWanted(false);
      setPosition(to);
    },
  };
}
