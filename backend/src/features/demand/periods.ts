import { DEFAULT_PERIOD_DAYS } from '@ambufleet/core/api/demand';
import { DAY, toMillis } from '@ambufleet/core/time';
import { invalid } from '../../http/refusals';

const LONGEST_FORECAST_DAYS = 366;

interface Asked {
  from?: string;
  to?: string;
}

export interface Period {
  from: number;
  to: number;
}

function checked(period: Period): Period {
  if (period.to <= period.from) throw invalid('to', 'must be after the start');
  return period;
}

/** It ends no later than now, since a trip booked for tonight has not happened yet. */
export function pastPeriod({ from, to }: Asked, now: string): Period {
  const start = from ? toMillis(from) : toMillis(to ?? now) - DEFAULT_PERIOD_DAYS * DAY;
  // The end is left out of a period, and a booking made this instant belongs in it.
  const present = toMillis(now) + 1;
  const asked = checked({ from: start, to: to ? toMillis(to) : Infinity });
  return { from: start, to: Math.max(start, Math.min(asked.to, present)) };
}

export function comingPeriod({ from, to }: Asked, now: string, usualLength: number): Period {
  const start = from ? toMillis(from) : toMillis(now) + 1;
  const end = to ? toMillis(to) : start + usualLength;
  if (end - start > LONGEST_FORECAST_DAYS * DAY)
    throw invalid('to', `must be within ${LONGEST_FORECAST_DAYS} days of the start`);
  return checked({ from: start, to: end });
}
