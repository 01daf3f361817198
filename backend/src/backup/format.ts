import { createReadStream, createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { syncPath } from '../durable';
import { OperatorError } from '../operatorError';
import { withScratch } from './leftovers';

// A backup is gzipped JSON, one record a line: the header, then tables, sequences and files, then the end.

const FORMAT = 'ambufleet-backup';
const LONGEST_LINE = 128 * 1024 * 1024;
const NEWLINE = 0x0a;

/** Parts that cannot lead out of the folder. */
const safePath = z.array(z.string().regex(/^(?!\.\.?$)[^/\\:\0]+$/)).min(1);

const header = z.object({
  kind: z.literal(FORMAT),
  version: z.string(),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  /** Null if no server has run on the database yet. */
  secret: z.string().nullable(),
});

const record = z.discriminatedUnion('kind', [
  header,
  /** Each row is PostgreSQL's own text for it, which reads back exactly whatever the columns' types. */
  z.object({ kind: z.literal('rows'), table: z.string(), rows: z.array(z.string()) }),
  z.object({ kind: z.literal('sequence'), name: z.string(), value: z.string() }),
  /** A file of the maps folder is one or more of these, in order. */
  z.object({ kind: z.literal('file'), path: safePath, base64: z.string() }),
  z.object({ kind: z.literal('end') }),
]);

export type BackupHeader = z.output<typeof header>;
export type BackupRecord = z.output<typeof record>;

/** The file appears under its name only once it is whole and on the disk. */
export async function writeBackup(file: string, records: AsyncIterable<BackupRecord>): Promise<void> {
  async function* lines() {
    for await (const each of records) yield `${JSON.stringify(each)}\n`;
    yield `${JSON.stringify({ kind: 'end' })}\n`;
  }
  const partial = `${file}.partial`;
  await withScratch(partial, async () => {
    const output = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(lines, createGzip({ level: 1, chunkSize: 1 << 18 }), output);
    await rename(partial, file);
    await syncPath(path.dirname(file));
  });
}

async function* readLines(file: string): AsyncGenerator<string> {
  const bytes = pipe(createReadStream(file), createGunzip({ chunkSize: 1 << 18 }), () => {});
  let parts: Buffer[] = [];
  let length = 0;
  for await (let chunk of bytes as AsyncIterable<Buffer>) {
    for (let end = chunk.indexOf(NEWLINE); end >= 0; end = chunk.indexOf(NEWLINE)) {
      yield Buffer.concat([...parts, chunk.subarray(0, end)]).toString();
      [parts, length, chunk] = [[], 0, chunk.subarray(end + 1)];
    }
    parts.push(chunk);
    length += chunk.length;
    if (length > LONGEST_LINE) throw new RangeError('A line is too long.');
  }
}

/** Throws at the first sign of damage. Gzip's checksum comes last, so only a reading to the end proves a file. */
export async function* readBackup(file: string): AsyncGenerator<BackupRecord> {
  const damaged = new OperatorError(
    `${file} is damaged, or is not an Ambufleet backup. Nothing was changed.`,
  );
  let last: BackupRecord | undefined;
  try {
    for await (const line of readLines(file)) {
      const next = record.parse(JSON.parse(line));
      if (last?.kind === 'end' || (next.kind === FORMAT) !== !last) throw damaged;
      yield (last = next);
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : damaged;
  }
  if (last?.kind !== 'end') throw damaged;
}

export interface BackupSizes {
  rows: number;
  rowBytes: number;
  fileBytes: number;
}

/** Reads the whole file through, and gives its header and how much it holds. */
export async function verifyBackup(file: string): Promise<BackupHeader & BackupSizes> {
  let found: BackupHeader | undefined;
  const sizes = { rows: 0, rowBytes: 0, fileBytes: 0 };
  for await (const each of readBackup(file)) {
    if (each.kind === FORMAT) found = each;
    if (each.kind === 'file') sizes.fileBytes += Buffer.byteLength(each.base64, 'base64');
    if (each.kind !== 'rows') continue;
    sizes.rows += each.rows.length;
    for (const row of each.rows) sizes.rowBytes += Buffer.byteLength(row);
  }
  return { ...found!, ...sizes };
}
