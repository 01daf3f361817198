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
/** The first byte of V8's own format, in which an older import stored its base map. */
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

async function fill<Bytes extends Uint8Array>(file: FileHandle, bytes: Bytes): Promise<Bytes> {
  const { bytesRead } = await file.read(bytes, 0, bytes.length, null);
  if (bytesRead < bytes.length) throw new Error(CUT_SHORT);
  return bytes;
}

export async function readStored<Value>(path: string): Promise<Value> {
  const file = await open(path);
  try {
    const length = await fill(file, Buffer.alloc(LENGTH_BYTES));
    if (length[0] === V8_MARK) return deserialize(Buffer.concat([length, await file.readFile()])) as Value;
    if (length.readUInt32BE() > (await file.stat()).size) throw new Error(CUT_SHORT);
    const reader = new Reader(await fill(file, Buffer.alloc(length.readUInt32BE())));
    reader.readHeader();
    const value = reader.readValue() as Value;
    for (const bytes of reader.unfilled) await fill(file, bytes);
    return value;
  } finally {
    await file.close();
  }
}
