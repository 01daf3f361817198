import { DAY, fromIst, istDay, startOfIst, toIso } from '@ambufleet/core/time';
import { useState } from 'react';
import { serverNow } from '../../platform/clock';
import { WEEK, weekStartOf } from './week';

export interface Week {
  /** The chosen day, which is all that a phone shows. */
  day: number;
  today: number;
  days: number[];
  range: { from: string; to: string };
  choose: (day: number) => void;
}

export function useWeek(chosen: string | undefined, onChoose: (day: string) => void): Week {
  const [today] = useState(() => startOfIst(serverNow(), 'day'));
  const day = (chosen && startOfIst(fromIst(chosen), 'day')) || today;
  const start = weekStartOf(day);
  return {
    day,
    today,
    days: Array.from({ length: 7 }, (_, index) => start + index * DAY),
    range: { from: toIso(start), to: toIso(start + WEEK) },
    choose: (next) => onChoose(istDay(next)),
  };
}
