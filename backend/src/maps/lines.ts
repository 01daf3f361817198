import Flatbush from 'flatbush';

/** Longitude, latitude. */
export type Position = [number, number];

/** Millions of lines in two arrays: line `i` is the positions from `starts[i]` up to `starts[i + 1]`. */
export interface PackedLines {
  microdegrees: Int32Array;
  starts: Uint32Array;
}

const MICRO = 1e6;

export class LinePacker {
  private readonly microdegrees: number[] = [];
  private readonly starts = [0];

  add(line: readonly Position[]): void {
    for (const [lon, lat] of line) this.microdegrees.push(Math.round(lon * MICRO), Math.round(lat * MICRO));
    this.starts.push(this.microdegrees.length / 2);
  }

  finish(): PackedLines {
    return { microdegrees: Int32Array.from(this.microdegrees), starts: Uint32Array.from(this.starts) };
  }
}

export function lineAt({ microdegrees, starts }: PackedLines, index: number): Position[] {
  const line: Position[] = [];
  for (let at = starts[index]!; at < starts[index + 1]!; at++) {
    line.push([microdegrees[2 * at]! / MICRO, microdegrees[2 * at + 1]! / MICRO]);
  }
  return line;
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

export function indexLines(lines: PackedLines): Flatbush {
  const index = new Flatbush(lines.starts.length - 1);
  for (let line = 0; line < index.numItems; line++) index.add(...boxOf(lineAt(lines, line)));
  index.finish();
  return index;
}
