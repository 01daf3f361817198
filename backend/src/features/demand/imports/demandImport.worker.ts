import { MAX_IMPORT_ROWS } from '@ambufleet/core/api/historyImports';
import type { Point } from '@ambufleet/core/geo';
import { UnreadableTable } from '../../../csv/table';
import type { DateOrder } from '../../../csv/times';
import { serve } from '../../../workers/serve';
import { packHistory, type PackedHistory } from './packHistory';
import { readHistory, TooManyRows } from './readHistory';

export interface ImportJob {
  bytes: Uint8Array;
  now: number;
  dateOrder?: DateOrder;
  salt: number;
}

export interface ImportCallbacks {
  /** A position or null for each name. */
  locate(names: string[]): Promise<(Point | null)[]>;
  report(stage: 'reading' | 'placing', share: number): void;
}

type Outcome = PackedHistory | { refusal: string; tooLarge: boolean };

const TITLE_LINES = 100;
const [NEWLINE, QUOTE, ZERO, NINE] = [...'\n"09'].map((sign) => sign.charCodeAt(0)) as [
  number,
  number,
  number,
  number,
];

/** A glance that spares parsing a file far past the limit: lines with a digit in them, outside quotes. */
function isFarTooLong(bytes: Uint8Array): boolean {
  let [lines, hasDigit, isQuoted] = [0, false, false];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]!;
    if (byte >= ZERO && byte <= NINE) hasDigit = true;
    else if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte === NEWLINE && hasDigit && !isQuoted) [lines, hasDigit] = [lines + 1, false];
  }
  return lines > MAX_IMPORT_ROWS + TITLE_LINES;
}

async function read({ bytes, now, dateOrder, salt }: ImportJob): Promise<Outcome> {
  const report = caller.report.asEvent;
  try {
    if (isFarTooLong(bytes)) throw new TooManyRows();
    const reading = readHistory(bytes, { now, dateOrder, onProgress: (share) => report('reading', share) });
    const found = await caller.locate(reading.placeNames);
    return packHistory(reading, found, salt, (share) => report('placing', share));
  } catch (error) {
    if (!(error instanceof UnreadableTable || error instanceof TooManyRows)) throw error;
    return { refusal: error.message, tooLarge: error instanceof TooManyRows };
  }
}

export type ImportMethods = { read: typeof read };
const caller = serve<ImportCallbacks>({ read });
