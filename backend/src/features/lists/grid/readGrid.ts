import { WEEKDAY_NAMES } from '@ambufleet/core/api/demand';
import type { TableChoices, TableOutline } from '@ambufleet/core/api/tables';
import { formatIst, istDay, startOfIst } from '@ambufleet/core/time';
import type { Sheet } from '../../../csv/sheet';
import { openTable, tidy, type TableRow } from '../../../csv/table';
import { readTime } from '../../../csv/times';
import { quoted, UnreadableTable } from '../../../csv/unreadable';
import { filledCells, isTotal, type SheetRow, type Typed } from '../rowFields';
import { blocksOf, SIDE, type Block } from './blocks';
import { datesOf, isLineOfDays, type DayHeadings } from './dayHeadings';
import { lineShifts } from './lineShifts';
import { namesMonth, periodIn } from './period';
import { isKeyLine, ShiftKey } from './shiftKey';

interface CrewLine extends Omit<SheetRow, 'values'> {
  side: Typed;
  cells: string[];
  /** Up to the last day that it fills. */
  daysUsed: number;
}

interface OpenBlock extends Block {
  crews: CrewLine[];
  outline: TableOutline;
}

const MOST_NAMED = 5;
const anyOf = new Intl.ListFormat('en-IN', { type: 'disjunction' });

/** Of a sheet's readings, the one in which drivers or vehicles run down the side, and days across the top. */
export function findGrid(readings: Sheet[]): Sheet | undefined {
  return readings.find(({ top }) => blocksOf(top.map((cells) => cells.map(tidy))).length > 0);
}

/** From and To hold hours or dates. */
function sideOf(values: TableRow<string>['values']): Typed {
  const { hours, to, ...rest } = filledCells(values);
  return {
    ...rest,
    ...(hours && { [readTime(hours) ? 'firstDay' : 'hours']: hours }),
    ...(to && { [readTime(to) ? 'lastDay' : 'end']: to }),
  };
}

/** A vehicle's cell is often merged over its shifts. Beside drivers, an empty one may be a reliever's, unless all are alike. */
function fillMergedVehicles(lines: CrewLine[]): void {
  const heads = lines.flatMap(({ side }, index) => (side.vehicleId ? index : []));
  const areAlike =
    heads.length > 1 && heads.every((head, count) => head * heads.length === count * lines.length);
  let above: string | undefined;
  for (const { side } of lines) {
    above = side.vehicleId ?? above;
    if (areAlike || !side.driverId) side.vehicleId = above;
  }
}

function openBlock(lines: string[][], block: Block, choices: TableChoices): OpenBlock {
  const width = Math.max(...lines.slice(block.start, block.firstRow).map(({ length }) => length));
  const sheet: Sheet = {
    name: null,
    // As wide as the line of days, which may be another.
    top: [Array.from({ length: width }, (_, column) => lines[block.header]![column] ?? '')],
    forEachLine: (visit) => {
      for (let index = block.firstRow; index < block.end; index++) visit(lines[index]!, index + 1, 0);
    },
  };
  const { outline, forEachRow } = openTable([sheet], SIDE, choices);
  const dayColumns = [...block.days.keys()];
  const crews: CrewLine[] = [];
  forEachRow(({ number, values, fault }) => {
    const cells = lines[number - 1]!;
    const inDays = dayColumns.map((column) => cells[column] ?? '');
    if (isTotal(cells.find(Boolean)) || isKeyLine(cells.slice(0, dayColumns.at(-1)! + 1).join(' '))) return;
    if (isLineOfDays(inDays))
      throw new UnreadableTable(`Row ${number} starts other days. Repeat all the headings there.`);
    crews.push({ number, fault, cells, side: sideOf(values), daysUsed: inDays.findLastIndex(Boolean) + 1 });
  });
  fillMergedVehicles(crews.slice(0, crews.findLastIndex(({ daysUsed }) => daysUsed > 0) + 1));

  // A short month leaves the last of 31 columns empty.
  const days = new Map(
    [...block.days].slice(0, Math.max(0, ...new Set(crews.map(({ daysUsed }) => daysUsed)))),
  );
  const columns = outline.columns.filter((_, column) => !block.days.has(column));
  return {
    ...block,
    days,
    crews: crews.filter(({ daysUsed }) => daysUsed > 0),
    outline: { ...outline, columns },
  };
}

function firstNumber(days: DayHeadings): number {
  return parseInt([...days.values()][0]?.date ?? '');
}

/** Gives the days of some columns as a plain roster's row has them. A table may take its month from the `top` one. */
function daysReader(
  { days, shifts, header }: Block,
  titles: string[],
  top: Block & { titles: string[] },
  now: number,
): (columns: number[], side: Typed) => Typed {
  if ([...days.values()].some(({ date }) => date)) {
    const shared = titles.some(namesMonth) ? null : periodIn(top.titles, now, true);
    const isOneMonth = shared && startOfIst(shared.last, 'month') <= shared.first;
    const hasTurnedMonth = isOneMonth && firstNumber(days) < firstNumber(top.days);
    const dates = datesOf(days, periodIn(titles, now, true) ?? (hasTurnedMonth ? null : shared), now);
    return (columns) => ({ onlyOn: columns.map((column) => istDay(dates.get(column)!)).join() });
  }
  if (new Set([...days].map(([column, { weekday }]) => `${weekday} ${shifts[column]}`)).size < days.size)
    throw new UnreadableTable(`Row ${header + 1} has several weeks. Write each day’s date in its heading.`);
  const period = periodIn(titles, now, false);
  const [first, last] = period ? [period.first, period.last].map((day) => formatIst(day, 'D MMM YYYY')) : [];
  return (columns, { firstDay = first, lastDay = last }) => {
    if (!lastDay)
      throw new UnreadableTable(
        `The sheet does not say which dates the weekdays in row ${header + 1} are for. Write them above it, such as “February 2027” or “1 Feb 2027 to 31 Mar 2027”.`,
      );
    return {
      weekdays: columns.map((column) => WEEKDAY_NAMES[days.get(column)!.weekday!]).join(),
      firstDay,
      lastDay,
    };
  };
}

function noHoursFor(texts: string[]): string {
  const named = anyOf.format([...new Set(texts)].slice(0, MOST_NAMED).map(quoted));
  return `No hours are given for ${named}. Write them in the cells or a Shift column, or add a line such as “D = 08:00-20:00, N = 20:00-08:00, X = off”.`;
}

/** Unfolds a grid into the rows of a plain roster: one for each driver, vehicle and hours of a line. */
export function readGrid(
  sheet: Sheet,
  choices: TableChoices,
  now: number,
): { outline: TableOutline; rows: SheetRow[] } {
  const lines: string[][] = [];
  sheet.forEachLine((cells) => lines.push(cells.map(tidy)));
  const blocks = blocksOf(lines).map((block) => openBlock(lines, block, choices));
  const inTables = new Set(
    blocks.flatMap(({ start, firstRow, crews }) => [
      ...lines.slice(start, firstRow),
      ...crews.map(({ cells }) => cells),
    ]),
  );
  const textsOf = (cells: string[]): string[] => (inTables.has(cells) ? cells : [cells.join(' ').trim()]);
  const key = new ShiftKey(
    lines.flatMap((cells) => textsOf(cells).filter((text) => !inTables.has(cells) || text.includes('='))),
  );
  const titlesOver = (index: number): string[] => {
    const above = blocks[index - 1];
    const own = lines.slice(above?.crews.at(-1)?.number ?? above?.firstRow, blocks[index]!.firstRow);
    return [...own.flatMap(textsOf), above ? '' : (sheet.name ?? '')];
  };

  const rows: SheetRow[] = [];
  const allUnknown = new Set<string>();
  for (const [index, block] of blocks.entries()) {
    const daysOf = daysReader(block, titlesOver(index), { ...blocks[0]!, titles: titlesOver(0) }, now);
    for (const { side, cells, number, fault } of block.crews) {
      const { shifts, unknown } = lineShifts(side, cells, block, key);
      for (const { shift, columns } of shifts)
        rows.push({ number, fault, values: { ...shift, ...daysOf(columns, side) } });
      if (unknown.length > 0) rows.push({ number, fault: fault ?? noHoursFor(unknown), values: side });
      unknown.forEach((text) => allUnknown.add(text));
    }
  }
  const { outline } = blocks[0]!;
  if (allUnknown.size > 0 && rows.every(({ fault }) => fault))
    throw new UnreadableTable(noHoursFor([...allUnknown]), outline);
  return { outline, rows };
}
