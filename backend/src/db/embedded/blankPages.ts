// PostgreSQL leaves a deleted row's bytes in its page's free space, and only rewriting the whole table removes
// them, which stops dispatch for as long as that takes. So each table page is blanked on its way to the disk.
// The layout is in PostgreSQL's manual, "Database Page Layout"; the checksum is in its checksum_impl.h.

const PAGE = 8192;
const PAGES_PER_FILE = 131_072;
const HEADER = { checksum: 8, lower: 12, upper: 14, special: 16, size: 24 };
/** A table's or an index's own pages, and not its `_fsm` or `_vm`, which keep data where others have free space. */
const RELATION_FILE = /\/base\/\d+\/\d+(?:\.(\d+))?$/;
const ZEROS = Buffer.alloc(PAGE);

const FNV_PRIME = 16_777_619;
const CHECKSUM_SEEDS = Int32Array.from([
  0x5b1f36e9, 0xb8525960, 0x02ab50aa, 0x1de66d2a, 0x79ff467a, 0x9bb9f8a3, 0x217e7cd2, 0x83e13d2c, 0xf8d4474f,
  0xe39eb970, 0x42c6ae16, 0x993216fa, 0x7b093b5d, 0x98daff3c, 0xf718902a, 0x0b1c9cdb, 0xe58f764b, 0x187636bc,
  0x5d7b3bb1, 0xe73de7de, 0x92bec979, 0xcca6c0b2, 0x304a0979, 0x85aa43d4, 0x783125bb, 0x6ca8eaa2, 0xe407eac6,
  0x4b5cfc3e, 0x9fbf8c76, 0x15ca20be, 0xf2ca9fd3, 0x959bd756,
]);

function checksumOf(page: Buffer, block: number): number {
  // The sum runs on through two rounds of zeros, and reads its own field as zero.
  const words = new Int32Array(PAGE / 4 + 2 * CHECKSUM_SEEDS.length);
  const bytes = Buffer.from(words.buffer);
  page.copy(bytes);
  bytes.writeUInt16LE(0, HEADER.checksum);
  const sums = CHECKSUM_SEEDS.slice();
  for (let index = 0; index < words.length; index++) {
    const lane = index % sums.length;
    const mixed = sums[lane]! ^ words[index]!;
    sums[lane] = Math.imul(mixed, FNV_PRIME) ^ (mixed >>> 17);
  }
  return ((sums.reduce((all, sum) => all ^ sum, block) >>> 0) % 65_535) + 1;
}

/** A table page with only its header and its rows, or null if the page is to be written as it is. */
function blanked(page: Buffer, block: number): Buffer | null {
  const [lower, upper] = [page.readUInt16LE(HEADER.lower), page.readUInt16LE(HEADER.upper)];
  const isTablePage = page.readUInt16LE(HEADER.special) === PAGE;
  if (!isTablePage || page.subarray(lower, upper).equals(ZEROS.subarray(lower, upper))) return null;
  // Only a page that is certainly what it seems is ever changed.
  if (checksumOf(page, block) !== page.readUInt16LE(HEADER.checksum)) return null;

  const clean = Buffer.alloc(PAGE);
  page.copy(clean, 0, 0, lower);
  for (let at = HEADER.size; at < lower; at += 4) {
    const pointer = page.readUInt32LE(at);
    const [start, length] = [pointer & 0x7fff, pointer >>> 17];
    page.copy(clean, start, start, start + length);
  }
  clean.writeUInt16LE(checksumOf(clean, block), HEADER.checksum);
  return clean;
}

/** What to write in place of `bytes`, which PostgreSQL is writing at `position` of `file`. */
export function withBlankFreeSpace(file: string, position: number, bytes: Buffer): Buffer {
  const relation = RELATION_FILE.exec(file);
  if (!relation || position % PAGE !== 0 || bytes.length % PAGE !== 0) return bytes;
  const firstBlock = Number(relation[1] ?? 0) * PAGES_PER_FILE + position / PAGE;
  const pages = Array.from({ length: bytes.length / PAGE }, (_, index) => {
    const page = bytes.subarray(index * PAGE, (index + 1) * PAGE);
    return blanked(page, firstBlock + index) ?? page;
  });
  return pages.length === 1 ? pages[0]! : Buffer.concat(pages);
}
