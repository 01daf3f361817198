import { EARTH_RADIUS_KM, type Point, RADIANS_PER_DEGREE } from '@ambufleet/core/geo';
import Flatbush from 'flatbush';
import { Column } from './column';

/** Longitude, latitude. */
export type Position = [number, number];

/** Millions of lines in two arrays: line `i` is the positions from `starts[i]` up to `starts[i + 1]`. */
export interface PackedLines {
  microdegrees: Int32Array;
  starts: Uint32Array;
}

export const MICRO = 1e6;
export const METRES_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE;

export class LinePacker {
  private readonly microdegrees = new Column(Int32Array);
  private readonly starts = new Column(Uint32Array);

  constructor() {
    this.starts.push(0);
  }

  add(line: readonly Position[]): void {
    for (const position of line)
      for (const degrees of position) this.microdegrees.push(Math.round(degrees * MICRO));
    this.starts.push(this.microdegrees.length / 2);
  }

  finish(): PackedLines {
    return { microdegrees: this.microdegrees.view(), starts: this.starts.view() };
  }
}

export function unpackLine(microdegrees: Int32Array, start = 0, end = microdegrees.length / 2): Position[] {
  const line: Position[] = [];
  for (let at = start; at < end; at++)
    line.push([microdegrees[2 * at]! / MICRO, microdegrees[2 * at + 1]! / MICRO]);
  return line;
}

export function lineAt({ microdegrees, starts }: PackedLines, index: number): Position[] {
  return unpackLine(microdegrees, starts[index], starts[index + 1]);
}

/** West, south, east, north. */
export type Box = [number, number, number, number];

export function boxOf(line: readonly Position[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of line) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function extentOf(lines: PackedLines): Box {
  let extent = boxOf(lineAt(lines, 0));
  for (let line = 1; line < lines.starts.length - 1; line++) {
    const [west, south, east, north] = extent;
    extent = boxOf([[west, south], [east, north], ...lineAt(lines, line)]);
  }
  return extent;
}

export function boxAround({ lat, lon }: Point, metres: number): Box {
  const tall = metres / METRES_PER_DEGREE;
  const wide = tall / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - wide, lat - tall, lon + wide, lat + tall];
}

/** Boxes are exact to a metre or so. */
export function indexEach(count: number, lineOf: (line: number) => Position[]): Flatbush {
  const index = new Flatbush(count, undefined, Float32Array);
  for (let line = 0; line < count; line++) index.add(...boxOf(lineOf(line)));
  index.finish();
  return index;
}

export function indexLines(lines: PackedLines): Flatbush {
  return indexEach(lines.starts.length - 1, (line) => lineAt(lines, line));
}
