import { MINUTE, SECOND } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import { openService } from '../../workers/service';
import type { Maps } from '../types';
import type { TileMethods } from './tiles.worker';

export type Tiles = Pick<Maps, 'tile' | 'close'>;

const CACHE_BYTES = 32 * 1024 ** 2;
const ENTRY_OVERHEAD_BYTES = 256;

/** Cuts tiles when first asked for, in another process. With no folder they hold only the bundled towns. */
export function openTiles(folder: string | undefined): Tiles {
  const cutter = openService<TileMethods>('tiles', {
    args: folder ? [folder] : [],
    timeoutMs: 60 * SECOND,
    background: true,
    // V8 would otherwise let the garbage of a state-wide tile grow to several times what is in use.
    execArgv: ['--optimize-for-size'],
    idleMs: 5 * MINUTE,
  });
  const cache = new LRUCache<string, { bytes: Buffer | null }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => (bytes?.length ?? 0) + ENTRY_OVERHEAD_BYTES,
  });
  return {
    async tile({ z, x, y }) {
      const key = `${z}/${x}/${y}`;
      const tile = cache.get(key) ?? { bytes: await cutter.call('cut', { z, x, y }) };
      cache.set(key, tile);
      return tile.bytes;
    },
    close: () => cutter.close(),
  };
}
