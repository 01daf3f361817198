import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { DemandFilter } from '@ambufleet/core/api/demand';
import { SECOND, toMillis } from '@ambufleet/core/time';
import type { bookedPickups } from '../../../db/schema/demand';
import type { Snapshot } from '../../../db/snapshot';
import { bisect } from '../model/bisect';
import { hourOfWeek } from '../model/week';
import {
  fromBlocks,
  ROW_WIDTH,
  typeCode,
  typeOfMark,
  union,
  type Block,
  type ImportedRows,
} from './importedRows';
import { placeKey, PlaceList } from './places';

export type BookedRow = Omit<typeof bookedPickups.$inferSelect, 'orgId'>;

export interface Booked {
  at: number;
  places: number[];
  type: number;
  hospitalId: string | null;
  planned: boolean;
  unserved: boolean;
  secondsToArrive: number | null;
  /** Random, so that a sum tells sets apart. Drawn again only when what a forecast reads of it changes. */
  edition: number;
}

function forecastFacts({ at, places, type, planned }: Booked) {
  return { at, places, type, planned };
}

export interface Selection extends Pick<DemandFilter, 'vehicleType' | 'hospitalId' | 'timing'> {
  from: number;
  to: number;
}

/** `booked` is null for an imported pickup. `stop` counts a booking's pickups from 0. */
export type Visit = (
  at: number,
  slot: number,
  place: number,
  type: number,
  booked: Booked | null,
  stop: number,
) => void;

/** One organisation's pickups in memory. */
export class History {
  readonly places = new PlaceList();
  /** Null until every booking has been put in once. */
  seen: Snapshot | null = null;
  private filesRevision = randomUUID();
  private readonly booked = new Map<string, Booked>();
  private readonly files = new Map<string, ImportedRows>();
  private imported: ImportedRows = new Uint32Array();
  private importedSlots = new Uint8Array();
  private counted: readonly string[] = [];

  get importIds(): readonly string[] {
    return this.counted;
  }

  putBookings(rows: readonly BookedRow[]): void {
    for (const { bookingId, at, cells, districts, vehicleType, ...facts } of rows) {
      const { hospitalId, planned, unserved, secondsToArrive } = facts;
      const places = cells.map((cell, stop) => this.places.add(placeKey(cell, districts?.[stop])));
      const pickups = { at: toMillis(at), places, type: typeCode(vehicleType), edition: Math.random() };
      const booked = { ...pickups, hospitalId, planned, unserved, secondsToArrive };
      const before = this.booked.get(bookingId);
      if (before && isDeepStrictEqual(forecastFacts(before), forecastFacts(booked)))
        booked.edition = before.edition;
      this.booked.set(bookingId, booked);
    }
  }

  /** Stays the same as long as the pickups before that time do. */
  revisionBefore(time: number): string {
    let editions = 0;
    for (const { at, edition } of this.booked.values()) if (at < time) editions += edition;
    return [this.filesRevision, this.importedBefore(time), editions].join();
  }

  putFile(id: string, blocks: readonly Block[]): void {
    this.files.set(id, fromBlocks(blocks, this.places));
  }

  /** Counts exactly these files, which have all been put. */
  countFiles(ids: readonly string[]): void {
    const onlyAdds = this.counted.every((id, index) => id === ids[index]);
    const added = ids.slice(onlyAdds ? this.counted.length : 0).map((id) => this.files.get(id)!);
    const rows = added.reduce(union, onlyAdds ? this.imported : new Uint32Array());
    this.imported = rows;
    this.importedSlots = new Uint8Array(rows.length / ROW_WIDTH).map((_, row) =>
      hourOfWeek(rows[row * ROW_WIDTH]! * SECOND),
    );
    this.counted = ids;
    this.filesRevision = randomUUID();
    for (const id of this.files.keys()) if (!ids.includes(id)) this.files.delete(id);
  }

  /** How many pickups a file would add. */
  countNew(blocks: readonly Block[]): number {
    return (union(this.imported, fromBlocks(blocks, this.places)).length - this.imported.length) / ROW_WIDTH;
  }

  /** The times of the first and the last pickup up to `now`. */
  span(now: number): { from: number; to: number } | null {
    let from = (this.imported[0] ?? Infinity) * SECOND;
    let to = (this.imported.at(-ROW_WIDTH) ?? -Infinity) * SECOND;
    for (const { at, places } of this.booked.values()) {
      if (places.length > 0 && at <= now) [from, to] = [Math.min(from, at), Math.max(to, at)];
    }
    return from <= to ? { from, to } : null;
  }

  /** Visits the imported pickups in order of time, then the booked ones in any order. */
  forEach({ from, to, vehicleType, hospitalId, timing }: Selection, visit: Visit): void {
    const wantedType = vehicleType && typeCode(vehicleType);
    if (!hospitalId && timing !== 'scheduled') {
      const { imported, importedSlots } = this;
      for (let row = this.importedBefore(from); row < importedSlots.length; row++) {
        const at = imported[row * ROW_WIDTH]! * SECOND;
        if (at >= to) break;
        const type = typeOfMark(imported[row * ROW_WIDTH + 2]!);
        if (!wantedType || type === wantedType)
          visit(at, importedSlots[row]!, imported[row * ROW_WIDTH + 1]!, type, null, 0);
      }
    }
    for (const booked of this.booked.values()) {
      const { at, type, places } = booked;
      if (at < from || at >= to || (wantedType && type !== wantedType)) continue;
      if (hospitalId && booked.hospitalId !== hospitalId) continue;
      if (timing && booked.planned !== (timing === 'scheduled')) continue;
      for (let stop = 0; stop < places.length; stop++)
        visit(at, hourOfWeek(at), places[stop]!, type, booked, stop);
    }
  }

  private importedBefore(time: number): number {
    return bisect(this.importedSlots.length, (row) => this.imported[row * ROW_WIDTH]! * SECOND < time);
  }
}
