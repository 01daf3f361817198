import { nameKey } from '@ambufleet/core/nameKey';
import { filledCells, type Typed } from '../rowFields';
import type { Block } from './blocks';
import type { Duty, ShiftKey } from './shiftKey';

/** `Suresh N`, which is no night shift where the line gives the hours. */
const ENDS_IN_INITIAL = /^\p{L}{2}[\p{L} .]* \p{L}$/u;

export interface LineShifts {
  /** Each driver, vehicle and hours of the line, with the columns that have them. */
  shifts: { shift: Typed; columns: number[] }[];
  /** What the line says that has no hours. */
  unknown: string[];
}

/** A cell gives whatever its line leaves open: the driver or the vehicle, the hours, or only that the day is worked. */
export function lineShifts(side: Typed, cells: string[], block: Block, key: ShiftKey): LineShifts {
  const shifts = new Map<string, LineShifts['shifts'][number]>();
  const unknown: string[] = [];
  for (const column of block.days.keys()) {
    const { cell = '' } = filledCells({ cell: cells[column] });
    const usual = block.shifts[column] || [side.hours, side.end].filter(Boolean).join('-');
    const usualHours = key.dutiesIn(usual)[0]?.hours ?? (side.end && usual);
    const isName = !side.driverId && usualHours && ENDS_IN_INITIAL.test(cell);
    const duties: Duty[] = isName ? [{ name: cell }] : key.dutiesIn(cell, !side.driverId);
    for (const { name, hours = usualHours } of duties) {
      // Beside a driver only a vehicle can be named, and a registration has digits.
      const isCode = !!name && !!side.driverId && !/\d/.test(name);
      if (isCode || !hours) {
        unknown.push(isCode ? name : usual || cell);
        continue;
      }
      const shift = side.driverId
        ? { driverId: side.driverId, vehicleId: name ?? side.vehicleId, hours }
        : { driverId: name, vehicleId: side.vehicleId, hours };
      const same = Object.values(shift).map(nameKey).join();
      shifts.set(same, { shift, columns: [...(shifts.get(same)?.columns ?? []), column] });
    }
  }
  return { shifts: [...shifts.values()], unknown };
}
