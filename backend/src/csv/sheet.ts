/** Lines of cells, from a worksheet or from text cut at one separator. */
export interface Sheet {
  /** Null for text. */
  name: string | null;
  /** The first lines, among which the header is looked for. */
  top: string[][];
  /** `number` counts from 1, as a spreadsheet does. `progress` runs from 0 to 1. */
  forEachLine(visit: (cells: string[], number: number, progress: number) => void): void;
}

export const TOP_LINES = 50;
