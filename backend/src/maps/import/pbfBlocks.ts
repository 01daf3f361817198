import { type FileHandle, open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../operatorError';

export type Tags = Record<string, string>;

export const FILE_ORDER = { node: 0, way: 1, relation: 2 };
export const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

export interface Member {
  type: keyof typeof FILE_ORDER;
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

export type ElementOf<Type extends OsmElement['type']> = Extract<OsmElement, { type: Type }>;

interface Span {
  position: number;
  length: number;
}

interface Block extends Span {
  /** How many of its first bytes only say what follows. */
  framing: number;
}

// The limits of the format: https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 ** 2;

const WRONG_FORMAT =
  'This is not an OpenStreetMap .osm.pbf file. Download the extract in the PBF format, not as XML, a shapefile or a zip.';
const CUT_SHORT = 'The file is cut short: its download did not finish. Download it again.';
const DAMAGED = 'The file is damaged. Download it again.';
const HISTORY =
  'This is a history file, which also holds roads that were deleted. Download the current map, whose name ends in .osm.pbf and not .osh.pbf.';
const LOCATIONS_ON_WAYS =
  'This file was rewritten with “osmium add-locations-to-ways”. Import the extract that it was made from.';
const UNSORTED =
  'The file is not sorted. Download a ready-made extract, or sort this one with: osmium sort FILE -o sorted.osm.pbf';
const UNNUMBERED =
  'The file holds unpublished edits. Number them with: osmium sort FILE -o sorted.osm.pbf && osmium renumber sorted.osm.pbf -o new.osm.pbf';

async function readBytes(file: FileHandle, { position, length }: Span): Promise<Buffer> {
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

/** Finds the blocks without unpacking them. The first is the file's header. */
async function listBlocks(file: FileHandle): Promise<Block[]> {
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
    const framing = 4 + headerLength;
    blocks.push({ position, framing, length: framing + header.length });
    position += framing + header.length;
    if (position > size) throw new OperatorError(CUT_SHORT);
  }
  return blocks;
}

function unpack<Content>(blob: Buffer, decode: (data: Buffer) => Content): Content {
  try {
    const { data } = new PbfReader(blob).readFields<{ data?: Buffer }>((field, found, pbf) => {
      if (field === 1) found.data = Buffer.from(pbf.readBytes());
      if (field === 3) found.data = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    }, {});
    if (data) return decode(data);
  } catch (cause) {
    throw new OperatorError(DAMAGED, { cause });
  }
  throw new OperatorError(
    'The file is not compressed with zlib. Rewrite it with: osmium cat FILE -o new.osm.pbf',
  );
}

function featuresOf(header: Buffer): Record<'required' | 'optional', string[]> {
  return new PbfReader(header).readFields<ReturnType<typeof featuresOf>>(
    (field, features, pbf) => {
      if (field === 4) features.required.push(pbf.readString());
      if (field === 5) features.optional.push(pbf.readString());
    },
    { required: [], optional: [] },
  );
}

async function listDataBlocks(file: FileHandle): Promise<Block[]> {
  const [header, ...blocks] = await listBlocks(file);
  const { required, optional } = unpack(
    (await readBytes(file, header!)).subarray(header!.framing),
    featuresOf,
  );
  if (required.includes('HistoricalInformation')) throw new OperatorError(HISTORY);
  // Such a file leaves out its untagged nodes, so every road would lose its shape.
  if (optional.includes('LocationsOnWays')) throw new OperatorError(LOCATIONS_ON_WAYS);
  if (required.some((feature) => !KNOWN_FEATURES.includes(feature)))
    throw new OperatorError(
      'The file is in an unusual kind of the PBF format. Download a ready-made extract.',
    );
  return blocks;
}

/** Refuses at once a file that is unfinished or of the wrong kind. */
export async function checkFile(path: string): Promise<void> {
  const file = await open(path);
  await listDataBlocks(file).finally(() => file.close());
}

export interface ReadBlock {
  /** In the order of reading. */
  elements: OsmElement[];
  /** The block as it is in the file. */
  bytes: Buffer;
}

/** A file holds nodes, then ways, then relations, each by rising id. One that does not is refused. */
export async function* readBlocks(
  path: string,
  direction: 'forward' | 'backward',
  onProgress?: (fraction: number) => void,
): AsyncGenerator<ReadBlock> {
  const inTurn = <Item>(items: Item[]) => (direction === 'forward' ? items : items.reverse());
  const sign = direction === 'forward' ? 1 : -1;
  const file = await open(path);
  try {
    const blocks = inTurn(await listDataBlocks(file));
    let last: OsmElement | undefined;
    for (const [done, block] of blocks.entries()) {
      const bytes = await readBytes(file, block);
      const elements = inTurn(
        unpack(bytes.subarray(block.framing), (data) => parse(data, {}) as OsmElement[]),
      );
      for (const next of elements) {
        last ??= next;
        const rise =
          next.type === last.type ? next.id - last.id : FILE_ORDER[next.type] - FILE_ORDER[last.type];
        if (sign * rise < 0) throw new OperatorError(next.id < 0 ? UNNUMBERED : UNSORTED);
        last = next;
      }
      yield { elements, bytes };
      onProgress?.((done + 1) / blocks.length);
    }
  } finally {
    await file.close();
  }
}
