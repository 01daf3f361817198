import { openSync, readSync } from 'node:fs';
import { type FileHandle, open, writeFile } from 'node:fs/promises';
import { DefaultDeserializer, DefaultSerializer, deserialize } from 'node:v8';

// V8's own format puts typed arrays at odd offsets, so reading it holds each twice. Here they follow the rest, and
// are read straight into place.

const KINDS = [
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
];
const CUT_SHORT = 'A stored map file is cut short.';
const LENGTH_BYTES = 4;
const NUMBERS_A_READ = 2048;
/** The first byte of V8's own format, in which an older import stored its base map and road graph. */
const V8_MARK = 0xff;

class Writer extends DefaultSerializer {
  readonly arrays: Uint8Array[] = [];

  _writeHostObject(array: NodeJS.TypedArray): void {
    this.writeUint32(KINDS.findIndex((Kind) => array instanceof Kind));
    this.writeUint32(array.length);
    this.arrays.push(new Uint8Array(array.buffer, array.byteOffset, array.byteLength));
  }
}

class Reader extends DefaultDeserializer {
  readonly unfilled: Uint8Array[] = [];

  _readHostObject(): NodeJS.TypedArray {
    const Kind = KINDS[this.readUint32()]!;
    const array = new Kind(this.readUint32());
    this.unfilled.push(new Uint8Array(array.buffer));
    return array;
  }
}

export async function writeStored(file: string, value: unknown): Promise<void> {
  const writer = new Writer();
  writer.writeHeader();
  writer.writeValue(value);
  const [length, outline] = [Buffer.alloc(LENGTH_BYTES), writer.releaseBuffer()];
  length.writeUInt32BE(outline.length);
  await writeFile(file, [length, outline, ...writer.arrays], { flush: true });
}

async function fill<Bytes extends Uint8Array>(
  file: FileHandle,
  bytes: Bytes,
  position: number,
): Promise<Bytes> {
  const { bytesRead } = await file.read(bytes, 0, bytes.length, position);
  if (bytesRead < bytes.length) throw new Error(CUT_SHORT);
  return bytes;
}

/** An array that is `skipped` stays blank, and `skippedAt` is where it lies in the file. V8's format is read whole. */
async function read<Value>(
  path: string,
  skipped?: (value: Value) => Int32Array,
): Promise<{ value: Value; skippedAt?: number }> {
  const file = await open(path);
  try {
    const length = await fill(file, Buffer.alloc(LENGTH_BYTES), 0);
    if (length[0] === V8_MARK) return { value: deserialize(await file.readFile()) as Value };
    let position = LENGTH_BYTES + length.readUInt32BE();
    if (position > (await file.stat()).size) throw new Error(CUT_SHORT);
    const reader = new Reader(await fill(file, Buffer.alloc(length.readUInt32BE()), LENGTH_BYTES));
    reader.readHeader();
    const value = reader.readValue() as Value;
    let skippedAt: number | undefined;
    for (const bytes of reader.unfilled) {
      if (bytes.buffer === skipped?.(value).buffer) skippedAt = position;
      else await fill(file, bytes, position);
      position += bytes.length;
    }
    return { value, skippedAt };
  } finally {
    await file.close();
  }
}

export async function readStored<Value>(path: string): Promise<Value> {
  return (await read<Value>(path)).value;
}

interface OpenFile<Value> {
  value: Value;
  /** Reads a part of the bulk, which is quickest in rising order. */
  slice(start: number, end: number): Int32Array;
}

/** As `readStored`, but the array that is the value's bulk stays on disk. The file is open until the process ends. */
export async function openStored<Value>(
  path: string,
  bulkOf: (value: Value) => Int32Array,
): Promise<OpenFile<Value>> {
  const { value, skippedAt } = await read(path, bulkOf);
  const bulk = bulkOf(value);
  if (skippedAt === undefined) return { value, slice: (start, end) => bulk.subarray(start, end) };
  const descriptor = openSync(path, 'r');
  let [first, held] = [0, new Int32Array(0)];
  return {
    value,
    slice(start, end) {
      if (start < first || end > first + held.length) {
        const ahead = new Int32Array(Math.min(Math.max(end, start + NUMBERS_A_READ), bulk.length) - start);
        const position = skippedAt + start * ahead.BYTES_PER_ELEMENT;
        if (readSync(descriptor, ahead, { position }) < ahead.byteLength) throw new Error(CUT_SHORT);
        [first, held] = [start, ahead];
      }
      return held.subarray(start - first, end - first);
    },
  };
}
