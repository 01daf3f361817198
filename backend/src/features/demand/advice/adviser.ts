import { setTimeout } from 'node:timers/promises';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import type { Context } from '../../../http/host';
import { drivingMinutes } from '../../../maps/routing/estimate';
import { openService, type Service } from '../../../workers/service';
import type { AdviceMethods } from './demandAdvice.worker';
import type { Travel } from './travel';

/** Only distances are cached, so the speed given to the router does not matter. */
const ANY_SPEED = 20;

/** How long an answer waits for road distances: one that is polled for, and one that was asked for once. */
export const PATIENCE_FOR_ROADS = { polled: 3 * SECOND, asked: 12 * SECOND };

export interface Adviser extends Pick<Service<AdviceMethods>, 'call' | 'close'> {
  /** Fills the cache of road distances, waiting for at most `patienceMs`. The rest is filled afterwards. */
  measureRoads(
    travel: Travel,
    demandCells: string[],
    vehicleCells: string[],
    patienceMs: number,
  ): Promise<void>;
}

/** The process that works out coverage, posts and moves. */
export function openAdviser({ maps, log }: Context): Adviser {
  const worker = openService<AdviceMethods>('demandAdvice', { timeoutMs: 2 * MINUTE, idleMs: 30 * MINUTE });
  const filling = new Map<string, Promise<void>>();
  let isStopping = false;

  async function fill(travel: Travel, cells: string[]): Promise<void> {
    const within = drivingMinutes(travel.measuredKm, ANY_SPEED);
    for (let left = cells; left.length > 0 && !isStopping;) {
      const batch = await worker.call('nextBatch', travel, left);
      const legs = batch && (await maps.matrix(batch.sources, batch.targets, ANY_SPEED, within));
      if (!batch || !legs || maps.current()?.id !== travel.map?.id) return;
      const kms = Float32Array.from(legs.flat(), (leg) => leg?.km ?? NaN);
      await worker.call('learnRoads', travel, batch, kms);
      const measured = new Set(batch.sources.map(({ id }) => id));
      left = left.filter((cell) => !measured.has(cell));
    }
  }

  return {
    call: worker.call,
    async measureRoads(travel, demandCells, vehicleCells, patienceMs) {
      const missing = travel.map
        ? await worker.call('cellsLackingRoads', travel, demandCells, vehicleCells)
        : [];
      if (missing.length === 0) return;
      const key = `${travel.map?.id} ${travel.measuredKm}`;
      if (!filling.has(key)) {
        const filled = fill(travel, missing)
          .catch((error: unknown) =>
            log.warn({ err: error }, 'Road times for coverage could not be measured.'),
          )
          .finally(() => filling.delete(key));
        filling.set(key, filled);
      }
      await Promise.race([filling.get(key), setTimeout(patienceMs, undefined, { ref: false })]);
    },
    async close() {
      isStopping = true;
      await Promise.all(filling.values());
      await worker.close();
    },
  };
}
