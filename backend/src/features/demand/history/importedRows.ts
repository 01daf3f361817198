import { VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { Numbering } from './places';

/**
 * Imported pickups in order of time, three numbers each: Unix seconds, the number of the place, and a mark.
 * The mark is the vehicle type and a tag that tells apart two spots within one place.
 */
export type ImportedRows = Uint32Array;
export const ROW_WIDTH = 3;

export const UNKNOWN_TYPE = 0;
/** The unknown type, then each of VEHICLE_TYPES. */
export const TYPE_CODES = VEHICLE_TYPES.length + 1;
const TYPE_SLOTS = 8;
export const TAGS = 2 ** 16;
const BLOCK_ROWS = 20_000;

/** Rows as they are stored, with the places that they refer to. */
export interface Block {
  places: string[];
  packed: string;
}

export function typeCode(type: VehicleType | null): number {
  return type ? VEHICLE_TYPES.indexOf(type) + 1 : UNKNOWN_TYPE;
}

export function markOf(tag: number, type: number): number {
  return tag * TYPE_SLOTS + type;
}

export function typeOfMark(mark: number): number {
  return mark % TYPE_SLOTS;
}

export function toBlocks(rows: ImportedRows, placeKeys: readonly string[]): Block[] {
  const blocks: Block[] = [];
  for (let start = 0; start < rows.length; start += BLOCK_ROWS * ROW_WIDTH) {
    const part = rows.slice(start, start + BLOCK_ROWS * ROW_WIDTH);
    const places = new Numbering();
    for (let at = 1; at < part.length; at += ROW_WIDTH) part[at] = places.add(placeKeys[part[at]!]!);
    blocks.push({ places: places.texts, packed: Buffer.from(part.buffer).toString('base64') });
  }
  return blocks;
}

export function fromBlocks(blocks: readonly Block[], places: Numbering): ImportedRows {
  const bytes = blocks.reduce((total, { packed }) => total + Buffer.byteLength(packed, 'base64'), 0);
  const rows = new Uint32Array(bytes / Uint32Array.BYTES_PER_ELEMENT);
  let start = 0;
  for (const block of blocks) {
    const numbers = block.places.map((key) => places.add(key));
    const written = Buffer.from(rows.buffer).write(block.packed, start * rows.BYTES_PER_ELEMENT, 'base64');
    const end = start + written / rows.BYTES_PER_ELEMENT;
    for (let at = start + 1; at < end; at += ROW_WIDTH) rows[at] = numbers[rows[at]!]!;
    start = end;
  }
  return rows;
}

const DETAILS = 60 * TYPE_SLOTS;

function spotOf(rows: ImportedRows, at: number): number {
  return rows[at + 1]! * TAGS + Math.floor(rows[at + 2]! / TYPE_SLOTS);
}

function detailOf(rows: ImportedRows, at: number): number {
  return (rows[at]! % 60) * TYPE_SLOTS + typeOfMark(rows[at + 2]!);
}

/** A spreadsheet drops the seconds when it saves, and one export may lack the type column of another. */
function mayBeSame(one: number, other: number): boolean {
  const agree = (left: number, right: number): boolean => left === right || left === 0 || right === 0;
  return (
    agree(Math.floor(one / TYPE_SLOTS), Math.floor(other / TYPE_SLOTS)) &&
    agree(one % TYPE_SLOTS, other % TYPE_SLOTS)
  );
}

/** Of one minute's incoming rows, those left after each held row has cancelled at most one. */
function unmatched(held: ImportedRows, incoming: ImportedRows): number[] {
  const spare = new Map<number, number>();
  const detailsAt = new Map<number, number[]>();
  for (let at = 0; at < held.length; at += ROW_WIDTH) {
    const [spot, detail] = [spotOf(held, at), detailOf(held, at)];
    const count = spare.get(spot * DETAILS + detail) ?? 0;
    spare.set(spot * DETAILS + detail, count + 1);
    if (count === 0) detailsAt.set(spot, [...(detailsAt.get(spot) ?? []), detail]);
  }
  const take = (spot: number, detail: number): boolean => {
    const count = spare.get(spot * DETAILS + detail);
    if (count) spare.set(spot * DETAILS + detail, count - 1);
    return Boolean(count);
  };
  const inexact: number[] = [];
  for (let at = 0; at < incoming.length; at += ROW_WIDTH) {
    if (!take(spotOf(incoming, at), detailOf(incoming, at))) inexact.push(at);
  }
  return inexact.filter((at) => {
    const [spot, detail] = [spotOf(incoming, at), detailOf(incoming, at)];
    return !detailsAt.get(spot)?.some((other) => mayBeSame(detail, other) && take(spot, other));
  });
}

function firstFrom(rows: ImportedRows, start: number, seconds: number): number {
  let at = start;
  while (at < rows.length && rows[at]! < seconds) at += ROW_WIDTH;
  return at;
}

/** Both sets of rows, with what they share counted once. Equal rows within one of them are separate calls. */
export function union(held: ImportedRows, incoming: ImportedRows): ImportedRows {
  if (held.length === 0) return incoming;
  const merged = new Uint32Array(held.length + incoming.length);
  let length = 0;
  let copied = 0;
  const copyHeldBefore = (seconds: number): void => {
    for (const end = firstFrom(held, copied, seconds); copied < end;) merged[length++] = held[copied++]!;
  };
  for (let start = 0, heldStart = 0; start < incoming.length;) {
    const minute = incoming[start]! - (incoming[start]! % 60);
    const arriving = incoming.subarray(start, firstFrom(incoming, start, minute + 60));
    heldStart = firstFrom(held, heldStart, minute);
    for (const at of unmatched(held.subarray(heldStart, firstFrom(held, heldStart, minute + 60)), arriving)) {
      copyHeldBefore(arriving[at]!);
      for (let part = 0; part < ROW_WIDTH; part++) merged[length++] = arriving[at + part]!;
    }
    start += arriving.length;
  }
  copyHeldBefore(Infinity);
  return merged.slice(0, length);
}
