import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../operatorError';

export type Tags = Record<string, string>;

export interface Member {
  type: string;
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

export interface Block {
  position: number;
  length: number;
}

// The limits of the format: https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 ** 2;

const WRONG_FORMAT =
  'This is not an OpenStreetMap .osm.pbf file. Download the extract in the PBF format, not as XML, a shapefile or a zip.';
const CUT_SHORT = 'The file is cut short: its download did not finish. Download it again.';
const DAMAGED = 'The file is damaged. Download it again.';

async function readBytes(file: FileHandle, { position, length }: Block): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  if (bytesRead < length) throw new OperatorError(CUT_SHORT);
  return buffer;
}

function decodeHeader(bytes: Buffer): { type: string; length: number } | null {
  try {
    return new PbfReader(bytes).readFields(
      (field, header, pbf) => {
        if (field === 1) header.type = pbf.readString();
        if (field === 3) header.length = pbf.readVarint();
      },
      { type: '', length: 0 },
    );
  } catch {
    return null;
  }
}

/** Finds the data blocks without unpacking them, so that a wrong or unfinished file is refused at once. */
export async function listBlocks(file: FileHandle): Promise<Block[]> {
  const { size } = await file.stat();
  if (size === 0) throw new OperatorError('The file is empty.');
  if (size < 4) throw new OperatorError(WRONG_FORMAT);
  const blocks: Block[] = [];
  for (let position = 0; position < size;) {
    const [expectedType, complaint] = position === 0 ? ['OSMHeader', WRONG_FORMAT] : ['OSMData', DAMAGED];
    const headerLength = (await readBytes(file, { position, length: 4 })).readUInt32BE();
    if (headerLength > MAX_HEADER_BYTES) throw new OperatorError(complaint);
    const header = decodeHeader(await readBytes(file, { position: position + 4, length: headerLength }));
    if (header?.type !== expectedType || header.length > MAX_BLOCK_BYTES) throw new OperatorError(complaint);
    position += 4 + headerLength;
    if (header.type === 'OSMData') blocks.push({ position, length: header.length });
    position += header.length;
    if (position > size) throw new OperatorError(CUT_SHORT);
  }
  return blocks;
}

export async function readElements(file: FileHandle, block: Block): Promise<OsmElement[]> {
  const bytes = await readBytes(file, block);
  try {
    const { data } = new PbfReader(bytes).readFields<{ data?: Buffer }>((field, blob, pbf) => {
      if (field === 1) blob.data = Buffer.from(pbf.readBytes());
      if (field === 3) blob.data = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    }, {});
    if (data) return parse(data, {}) as OsmElement[];
  } catch (cause) {
    throw new OperatorError(DAMAGED, { cause });
  }
  throw new OperatorError(
    'The file is not compressed with zlib. Rewrite it with: osmium cat FILE -o new.osm.pbf',
  );
}
