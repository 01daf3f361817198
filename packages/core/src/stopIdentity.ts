import type { Booking, Stop } from './api/bookingRecord';
import type { Point } from './geo';

const PIN_RANGE = 1_000_003;

/** Tells a trip's stops apart without saying where they are, since a phone's queue outlives sign-out. */
export function pinOf({ lat, lon }: Point): number {
  return Math.abs(Math.round(lat * 1e6) * 7919 + Math.round(lon * 1e6)) % PIN_RANGE;
}

export interface StopMark {
  /** The stop's place in the list that the sender saw. */
  seq: number;
  /** `pinOf` that stop, which finds it again after a correction. */
  pin?: number | null;
}

/** The stop that an Arrived or a Left was meant for; none if it has since been removed, or moved away. */
export function findStop(
  stops: readonly Stop[],
  { seq, pin }: StopMark,
  mark: 'arrivedAt' | 'leftAt',
): Stop | undefined {
  const inPlace = stops[seq - 1];
  if (typeof pin !== 'number') return inPlace;
  // Whoever has left with the patient is done with the boarding stop, wherever its pin has gone.
  const wasThere = (stop: Stop) =>
    stop.formerPins?.some(
      (former) => former.pin === pin && (!former.far || (stop.boards && mark === 'leftAt')),
    );
  const matches = [...stops.filter((stop) => pinOf(stop) === pin), ...stops.filter(wasThere)];
  return matches.find((stop) => stop === inPlace) ?? matches.find((stop) => !stop[mark]) ?? matches[0];
}

/** How many stops, from the first, the vehicle has reached or passed. No correction can move those. */
export function countReached({
  stops,
  pickedUpAt,
  droppedAt,
}: Pick<Booking, 'stops' | 'pickedUpAt' | 'droppedAt'>): number {
  if (droppedAt) return stops.length;
  return (
    1 + stops.findLastIndex(({ arrivedAt, leftAt, boards }) => arrivedAt ?? leftAt ?? (boards && pickedUpAt))
  );
}

/** Whether the patient is aboard, with or without the code. */
export function hasBoarded({ stops, pickedUpAt }: Pick<Booking, 'stops' | 'pickedUpAt'>): boolean {
  return pickedUpAt !== null || stops.some(({ boards, leftAt }) => boards && leftAt !== null);
}
