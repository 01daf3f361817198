import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { MAX_IMPORT_ROWS } from '@ambufleet/core/api/demand';
import type { Point } from '@ambufleet/core/geo';
import { UnreadableTable } from '../../../csv/table';
import type { DateOrder } from '../../../csv/times';
import { packHistory, type PackedHistory } from './packHistory';
import { readHistory, TooManyRows } from './readHistory';

export interface ImportJob {
  bytes: Uint8Array;
  now: number;
  dateOrder?: DateOrder;
  salt: number;
}

/** `placeNames` is answered with a position or null for each. */
export type ImportMessage =
  | { stage: 'reading' | 'placing'; share: number }
  | { placeNames: string[] }
  | { refusal: string; tooLarge: boolean }
  | { packed: PackedHistory };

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

const port = parentPort!;
const tell = (message: ImportMessage): void => port.postMessage(message);
const { bytes, now, dateOrder, salt } = workerData as ImportJob;

try {
  if (isFarTooLong(bytes)) throw new TooManyRows();
  const reading = readHistory(bytes, {
    now,
    dateOrder,
    onProgress: (share) => tell({ stage: 'reading', share }),
  });
  tell({ placeNames: reading.placeNames });
  const [found] = (await once(port, 'message')) as [(Point | null)[]];
  tell({ packed: packHistory(reading, found, salt, (share) => tell({ stage: 'placing', share })) });
} catch (error) {
  if (!(error instanceof UnreadableTable || error instanceof TooManyRows)) throw error;
  tell({ refusal: error.message, tooLarge: error instanceof TooManyRows });
}
