import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE, toIso } from './time';
import { countWaitingMinutes, measureWait, waitsToConfirm } from './waiting';

const at = (time) => time && `2027-01-06T${time}Z`;
const stop = (arrived, left, meter?, kind = 'pickup') => ({
  kind,
  arrivedAt: at(arrived),
  leftAt: at(left),
  meter,
});
const BOOKED = at('10:00:00');

describe('waiting', () => {
  it.each([
    ['is floored at each pickup', [stop('10:00:00', '10:02:59'), stop('10:10:00', '10:11:59')], 3],
    ['starts no earlier than the booked time', [stop('09:30:00', '10:05:00')], 5],
    ['is nothing before the booked time', [stop('09:30:00', '09:45:00')], 0],
    ['needs both times', [stop(null, '10:30:00'), stop('10:40:00', null)], 0],
    ['is not billed at the drop', [stop('10:00:00', '10:30:00', {}, 'drop')], 0],
    ['stops at an hour a stop', [stop('10:00:00', '11:30:00'), stop('12:00:00', '12:45:00')], 105],
    ['is nothing for a stop of over three hours', [stop('10:00:00', '13:01:00')], 0],
    ['leaves out the drive from a far Arrived', [stop('09:50:00', '10:30:00', { farKm: 8 })], 16],
    ['is what the desk confirmed', [stop('10:00:00', '11:30:00', { billedMinutes: 80 })], 80],
    ['leaves out time spent elsewhere', [stop('10:00:00', '10:30:00', { awayMs: 22 * MINUTE })], 8],
    ['is no more than the stopwatch', [stop('10:00:00', '10:35:00', { waitedMs: 5 * MINUTE })], 5],
    [
      'runs from the latest possible arrival',
      [stop('10:00:00', '10:35:00', { arrivedBy: at('10:30:00') })],
      5,
    ],
  ])('%s', (_name, stops, minutes) => {
    expect(countWaitingMinutes(stops, BOOKED)).toBe(minutes);
  });

  it('never bills more than the times, the stopwatch or an hour, and asks the desk about the rest', () => {
    const duration = fc.nat(3 * HOUR);
    fc.assert(
      fc.property(duration, duration, duration, (span, waitedMs, awayMs) => {
        const leftAt = toIso(Date.parse(BOOKED) + span);
        const waited = { kind: 'pickup', arrivedAt: BOOKED, leftAt, meter: { waitedMs, awayMs } };
        const billed = measureWait(waited, BOOKED).billed * MINUTE;
        const there = Math.max(0, span - awayMs);
        expect(billed).toBeLessThanOrEqual(Math.min(there, waitedMs, HOUR));
        const asked = waitsToConfirm({ status: 'dropped', stops: [waited], scheduledAt: BOOKED });
        if (there - billed >= 2 * MINUTE) expect(asked).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});
