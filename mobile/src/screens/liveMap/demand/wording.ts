import type { Area } from '@ambufleet/core/api/demand';
import { FEWEST_OWN_TRIPS, type Move, type Posts, type TravelBasis } from '@ambufleet/core/api/parking';
import { toCsv } from '@ambufleet/core/csv';
import { percent } from '../../../text/format';

export function clockHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function changeOf({ count, countBefore }: Area): string {
  if (countBefore === 0) return 'None before';
  const change = Math.round((100 * (count - countBefore)) / countBefore);
  return change === 0 ? 'No change' : `${change > 0 ? '+' : '−'}${Math.abs(change)}%`;
}

const PEAK_LENGTH = 3;

/** The busiest three hours in a row, which may run past midnight. */
export function peakHours({ byHour, count }: Area): string {
  if (count === 0) return '—';
  const within = (start: number) =>
    [...byHour, ...byHour].slice(start, start + PEAK_LENGTH).reduce((sum, calls) => sum + calls);
  const start = [...byHour.keys()].reduce((best, hour) => (within(hour) > within(best) ? hour : best));
  return `${clockHour(start)}–${clockHour((start + PEAK_LENGTH) % 24)}`;
}

export const BASIS_NOTES: Record<TravelBasis, string> = {
  road: 'Times are by road, at your city’s usual speed.',
  measuring: 'Road times are still being worked out, so some are by distance for now.',
  distance: 'No road map covers these calls, so times are estimated from straight-line distance.',
};

export function tripsNote({ tripMinutes, ownTrips }: Pick<Posts, 'tripMinutes' | 'ownTrips'>): string {
  return ownTrips > 0
    ? `A call holds a vehicle for ${tripMinutes} minutes, going by your last ${ownTrips} trips.`
    : `A call is taken to hold a vehicle for ${tripMinutes} minutes, until you have made ${FEWEST_OWN_TRIPS} trips here.`;
}

/** The share shown already counts the moves that were sent. */
export function movesNote(moves: readonly Move[]): string {
  const unsent = moves.filter(({ sentAt }) => !sentAt);
  if (!unsent[0]) return `That counts the ${moves.length === 1 ? 'move' : 'moves'} under way.`;
  const [before, after] = [unsent[0].coverageBefore, unsent[0].coverageAfter];
  const which = unsent.length === 1 ? 'the move' : `the ${unsent.length} moves`;
  return after > before && percent(after) !== percent(before)
    ? `With ${which} still to send: ${percent(before)} → ${percent(after)}`
    : `The gain from ${which} still to send comes after this hour.`;
}

/** A difference between two shares. */
export function points(share: number): string {
  const rounded = Number((share * 100).toFixed(share < 0.1 ? 1 : 0));
  return `${rounded} ${rounded === 1 ? 'point' : 'points'}`;
}

export function areasCsv(areas: readonly Area[]): string {
  return toCsv([
    [
      'Area',
      'Pickups',
      'Period before',
      'Peak hours',
      'Median minutes to arrive',
      '90th percentile',
      'Unserved',
      'Latitude',
      'Longitude',
      'H3 cell',
    ],
    ...areas.map((area) => [
      area.name,
      area.count,
      area.countBefore,
      peakHours(area),
      area.medianMinutes,
      area.p90Minutes,
      area.unserved,
      area.lat,
      area.lon,
      area.id,
    ]),
  ]);
}
