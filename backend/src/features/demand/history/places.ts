import { FINEST_RESOLUTION } from '@ambufleet/core/api/demand';
import { cellToParent } from 'h3-js';
import { DISTRICT_RESOLUTION } from '../cells';

/** Gives each distinct text the next number. */
export class Numbering {
  readonly texts: string[] = [];
  private readonly numbers = new Map<string, number>();

  add(text: string): number {
    let number = this.numbers.get(text);
    if (number === undefined) this.numbers.set(text, (number = this.texts.push(text) - 1));
    return number;
  }

  /** -1 for a text that was never added. */
  find(text: string): number {
    return this.numbers.get(text) ?? -1;
  }
}

/** All that is kept of a position. H3 cells nest only roughly, so the district is not always the cell's parent. */
export function placeKey(cell: string, district = cellToParent(cell, DISTRICT_RESOLUTION)): string {
  return `${cell} ${district}`;
}

export interface Grid {
  cells: Numbering;
  /** For each place, the number of its cell. */
  cellOf: number[];
}

export class PlaceList extends Numbering {
  private readonly grids = new Map<string, Grid>();

  /** Counts roll up from the finest cells, so that comparing two zooms reveals nothing finer than either. */
  countingGrid(resolution: number): Grid {
    return this.grid(resolution, 0);
  }

  forecastGrid(resolution: number): Grid {
    return this.grid(resolution, resolution === FINEST_RESOLUTION ? 0 : 1);
  }

  private grid(resolution: number, partOfKey: number): Grid {
    const name = `${resolution} ${partOfKey}`;
    const grid = this.grids.get(name) ?? { cells: new Numbering(), cellOf: [] };
    this.grids.set(name, grid);
    for (const key of this.texts.slice(grid.cellOf.length)) {
      grid.cellOf.push(grid.cells.add(cellToParent(key.split(' ')[partOfKey]!, resolution)));
    }
    return grid;
  }
}
