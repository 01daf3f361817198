import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { getResolution } from 'h3-js';
import { seededRandom } from '../../../random';
import type { DemandGrid } from '../advice/demandGrid';
import { edgeKm, minutesAfterArriving } from '../advice/travel';
import { centreOf } from '../cells';
import { TYPE_CODES, UNKNOWN_TYPE } from '../history/importedRows';
import { bisect } from '../model/bisect';
import { flatKm, narrowingAt, type Call } from './simulator';

/** A call's trip is like that of the nearest of this many others, so it mostly ends nearby, and where calls are many. */
const TRIPS_COMPARED = 7;
/** The radius of a disc as large as a hexagon, in edges. */
const CELL_RADIUS = Math.sqrt((3 * Math.sqrt(3)) / (2 * Math.PI));

export interface PastTrip extends Pick<Call, 'drop' | 'minutesToFree'> {
  pickup: Point;
}

export interface Trips {
  /** How long a call holds a vehicle, on average. */
  minutes: number;
  /** The caller gave that length, for the fleet that it asks about. */
  isStated?: boolean;
  /** The operator's own, or none while there are too few. */
  own: PastTrip[];
}

function runningTotals(values: ArrayLike<number>): Float64Array {
  let total = 0;
  return new Float64Array(values).map((value) => (total += value));
}

/** Makes up what history does not hold of a call, the same way each time. */
export class CallMaker {
  private readonly random = seededRandom(1);
  private readonly demandTotals: Float64Array;
  private readonly centres: Point[];

  constructor(
    private readonly grid: DemandGrid,
    private readonly trips: Trips,
  ) {
    this.demandTotals = runningTotals(grid.demand);
    this.centres = grid.cells.map(centreOf);
  }

  /** A call from somewhere in the cell, with its trip. */
  callFrom(cell: string, at: number, type = UNKNOWN_TYPE): Call {
    const centre = centreOf(cell);
    const narrowing = narrowingAt(centre.lat);
    const km = CELL_RADIUS * edgeKm(getResolution(cell)) * Math.sqrt(this.random());
    const [degrees, bearing] = [km / EARTH_RADIUS_KM / RADIANS_PER_DEGREE, 2 * Math.PI * this.random()];
    const lat = centre.lat + degrees * Math.cos(bearing);
    const lon = centre.lon + (degrees * Math.sin(bearing)) / narrowing;
    let trip = this.anyTrip();
    for (let compared = 1; compared < TRIPS_COMPARED; compared++) {
      const other = this.anyTrip();
      if (flatKm(centre, other.pickup, narrowing) < flatKm(centre, trip.pickup, narrowing)) trip = other;
    }
    return { lat, lon, cell, at, type, drop: trip.drop, minutesToFree: trip.minutesToFree };
  }

  /** Calls as the forecast expects them, going round the hourly rates. With `mix`, each wants a type. */
  draw(count: number, callsByHour: readonly number[], mix?: Float32Array): Call[] {
    const dueByHour = runningTotals(callsByHour);
    const dueARound = dueByHour.at(-1);
    if (!dueARound) return [];
    let due = 0;
    return Array.from({ length: count }, () => {
      due -= Math.log(1 - this.random());
      const hour = dueByHour.findIndex((total) => total > due % dueARound);
      const partLeft = (dueByHour[hour]! - (due % dueARound)) / callsByHour[hour]!;
      const at = 60 * (Math.floor(due / dueARound) * callsByHour.length + hour + 1 - partLeft);
      const cell = this.pick(this.demandTotals);
      const type = mix && this.pick(runningTotals(mix.subarray(cell * TYPE_CODES, (cell + 1) * TYPE_CODES)));
      return this.callFrom(this.grid.cells[cell]!, at, type);
    });
  }

  private anyTrip(): PastTrip {
    const { own, minutes } = this.trips;
    if (own.length > 0) return own[Math.floor(this.random() * own.length)]!;
    const place = this.centres[this.pick(this.demandTotals)]!;
    const halfToHalfAgain = 0.5 + this.random();
    return {
      pickup: place,
      drop: place,
      minutesToFree: halfToHalfAgain * minutesAfterArriving(this.grid.travel, minutes),
    };
  }

  private pick(totals: Float64Array): number {
    const drawn = this.random() * totals[totals.length - 1]!;
    return bisect(totals.length - 1, (index) => totals[index]! <= drawn);
  }
}
