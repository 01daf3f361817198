import type { Point } from '@ambufleet/core/geo';
import { Column } from '../../column';
import { MICRO, type Position } from '../../lines';

const IDS_PER_PAGE = 2 ** 16;

/** Every node of a file in ten bytes each, numbered in the order of their rising ids. */
export class NodeStore {
  private readonly pages = new Map<number, { start: number; end: number }>();
  private readonly placesInPage = new Column(Uint16Array);
  private readonly lons = new Column(Int32Array);
  private readonly lats = new Column(Int32Array);

  get count(): number {
    return this.lons.length;
  }

  add({ id, lat, lon }: Point & { id: number }): void {
    const number = Math.floor(id / IDS_PER_PAGE);
    const page = this.pages.get(number);
    if (page) page.end++;
    else this.pages.set(number, { start: this.count, end: this.count + 1 });
    this.placesInPage.push(id - number * IDS_PER_PAGE);
    this.lons.push(Math.round(lon * MICRO));
    this.lats.push(Math.round(lat * MICRO));
  }

  /** -1 for a node that the extract clipped off. */
  numberOf(id: number): number {
    const number = Math.floor(id / IDS_PER_PAGE);
    const page = this.pages.get(number);
    if (!page) return -1;
    const place = id - number * IDS_PER_PAGE;
    for (let low = page.start, high = page.end; low < high;) {
      const middle = (low + high) >>> 1;
      const found = this.placesInPage.values[middle]!;
      if (found === place) return middle;
      if (found < place) low = middle + 1;
      else high = middle;
    }
    return -1;
  }

  pointOf(node: number): Point {
    return { lat: this.lats.values[node]! / MICRO, lon: this.lons.values[node]! / MICRO };
  }

  positionOf(node: number): Position {
    return [this.lons.values[node]! / MICRO, this.lats.values[node]! / MICRO];
  }
}
