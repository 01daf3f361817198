import { createHash } from 'node:crypto';
import { MAX_IMPORT_ROWS } from '@ambufleet/core/api/historyImports';
import { asTableFault } from '../../../csv/unreadable';
import { serve } from '../../../workers/serve';
import { packHistory, type PackedHistory, type Placing } from './packHistory';
import { readHistory, TooManyRows, type ReadOptions } from './readHistory';

export interface ImportJob extends Omit<ReadOptions, 'onProgress'> {
  bytes: Uint8Array;
  salt: number;
}

export interface ImportCallbacks {
  locate(names: string[]): Promise<Placing[]>;
  report(stage: 'reading' | 'placing', share: number): void;
}

export interface ReadFile extends PackedHistory {
  digest: string;
}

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

async function read({ bytes, salt, ...options }: ImportJob): Promise<ReadFile> {
  const report = caller.report.asEvent;
  if (isFarTooLong(bytes)) throw new TooManyRows();
  const reading = await readHistory(bytes, { ...options, onProgress: (share) => report('reading', share) });
  const found = await caller.locate(reading.placeNames);
  const digest = createHash('sha256').update(bytes).digest('hex');
  return { ...packHistory(reading, found, salt, (share) => report('placing', share)), digest };
}

const caller = serve<ImportCallbacks>({ read: (job: ImportJob) => read(job).catch(asTableFault) });
