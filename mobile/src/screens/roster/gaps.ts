import type { Shift } from '@ambufleet/core/api/shifts';
import { without } from '@ambufleet/core/intervals';
import { toIso } from '@ambufleet/core/time';

/** The shifts, with each suspended one cut down to the hours that still need a relief. */
export function withGaps(shifts: readonly Shift[], now: number): Shift[] {
  return shifts.flatMap((shift) => {
    if (!shift.suspended) return shift;
    const reliefs = shifts.filter(({ suspended, vehicleId }) => !suspended && vehicleId === shift.vehicleId);
    return without(shift, reliefs)
      .filter(({ end }) => end > toIso(now))
      .map((gap) => ({ ...shift, ...gap }));
  });
}
