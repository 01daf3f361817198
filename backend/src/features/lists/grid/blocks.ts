import { claimColumns, type TableLayout } from '../../../csv/layout';
import { LAYOUTS } from '../columns';
import { daysAcross, type DayHeadings } from './dayHeadings';

const SIDE_FIELDS = ['driverId', 'vehicleId', 'hours', 'end', 'firstDay', 'lastDay', 'to'];

/** The columns beside the days. */
export const SIDE: TableLayout<string> = {
  fields: Object.fromEntries(SIDE_FIELDS.map((field) => [field, LAYOUTS.roster.fields[field]!])),
  needs: '“Driver” or “Vehicle”',
  isHeader: (found) => found.has('driverId') || found.has('vehicleId'),
};

/** One run of days with its rows. A sheet may have one for each week. The numbers index the sheet's lines. */
export interface Block {
  start: number;
  /** The line that names the side's columns. */
  header: number;
  firstRow: number;
  end: number;
  days: DayHeadings;
  /** By column, where each day is parted into shifts. */
  shifts: string[];
}

function blockAt(lines: string[][], header: number, earliest: number): Block | null {
  const claims = claimColumns(lines[header]!, SIDE);
  if (!SIDE.isHeader(claims)) return null;
  const crew = (['driverId', 'vehicleId'] as const).flatMap((field) => claims.get(field)?.columns ?? []);
  const headingsAt = (index: number): string[] => {
    const cells = lines[index] ?? [];
    const isRow = index > header && crew.some((column) => cells[column]);
    return isRow ? [] : cells;
  };

  // Dates and weekdays often have a line each, of which one names the side too.
  const dayLines = [header - 1, header, header + 1, header + 2]
    .filter((index) => index >= earliest && (index <= header + 1 || headingsAt(header + 1).length > 0))
    .map((index) => ({ index, days: daysAcross(headingsAt(index)) }))
    .filter(({ days }) => days.size > 0);
  if (dayLines.length === 0) return null;
  const days: DayHeadings = new Map();
  for (const [column, heading] of dayLines.flatMap((line) => [...line.days]))
    days.set(column, { ...days.get(column), ...heading });

  const last = Math.max(header, dayLines.at(-1)!.index);
  const shiftLine = dayLines.at(-1)!.index + 1;
  const under = headingsAt(shiftLine);
  const [first = 0, second = 0] = days.keys();
  const isParted = !!under[first] && under[first] === under[second] && under[first] !== under[first + 1];
  const shiftNames = isParted ? under.slice(first, second) : [];
  // A day's heading is merged over its shifts.
  under.forEach((name, column) => {
    const left = days.get(column - 1);
    if (left && name && shiftNames.includes(name) && !days.has(column)) days.set(column, left);
  });
  return {
    start: Math.min(header, dayLines[0]!.index),
    header,
    firstRow: Math.max(last, isParted ? shiftLine : 0) + 1,
    end: lines.length,
    days: new Map([...days].sort(([one], [other]) => one - other)),
    shifts: isParted ? under : [],
  };
}

export function blocksOf(lines: string[][]): Block[] {
  const blocks: Block[] = [];
  for (let index = 0; index < lines.length; index++) {
    const above = blocks.at(-1);
    const block = blockAt(lines, index, above?.firstRow ?? 0);
    if (!block) continue;
    if (above) above.end = block.start;
    blocks.push(block);
    index = block.firstRow - 1;
  }
  return blocks;
}
