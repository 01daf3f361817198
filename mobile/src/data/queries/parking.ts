import type { Sent } from '@ambufleet/core/api/endpoint';
import { parkingApi, REPLAYS_AT_ONCE, type Parking, type WhatIf } from '@ambufleet/core/api/parking';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { MINUTE } from '@ambufleet/core/time';
import { useEffect, useRef, useState } from 'react';
import { api } from '../api';
import { POLL, useRead } from './hooks';

const LONGEST_REPLAY = 3 * MINUTE;
/** Replays this close together are of the same calls, though more have been booked, so that they can be compared. */
const ONE_SITTING = 5 * MINUTE;

export function useCoverage(query: Sent<typeof parkingApi.coverage>['query'], enabled: boolean) {
  return useRead(parkingApi.coverage, { query }, { keepPrevious: true, enabled, poll: POLL });
}

export function usePosts(query: Sent<typeof parkingApi.posts>['query'], enabled: boolean) {
  return useRead(
    parkingApi.posts,
    { query },
    { keepPrevious: true, enabled, poll: (posts) => (posts?.basis === 'measuring' ? POLL : 10 * MINUTE) },
  );
}

interface Question {
  parking: Parking;
  weeks: number;
  targetMinutes: number;
  vehicleType?: VehicleType;
}

interface Run {
  question: Question;
  sizes: number[];
  startedAt: number;
  /** In the order of `sizes`, as far as they have come. */
  results: WhatIf[];
  isRunning: boolean;
  isMeasuring?: boolean;
  error?: unknown;
}

/** Replays one question for several fleet sizes in turn. Cancelling keeps those that are done. */
export function useReplays() {
  const [run, setRun] = useState<Run | null>(null);
  const [earlier, setEarlier] = useState<WhatIf[]>([]);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);
  const update = (change: Partial<Run>) => setRun((before) => before && { ...before, ...change });

  async function replayEach({ question, sizes }: Run, signal: AbortSignal, endsAt?: string): Promise<void> {
    const results: WhatIf[] = [];
    const givesUpAt = Date.now() + LONGEST_REPLAY;
    while (results.length < sizes.length) {
      // The first goes alone, since it settles where the weeks end.
      const next = sizes.slice(results.length).slice(0, results[0] ? REPLAYS_AT_ONCE : 1);
      const replays = next.map((vehicles) => {
        const query = { ...question, vehicles, to: results[0]?.to ?? endsAt };
        return api(parkingApi.whatIf, { query, signal, timeout: LONGEST_REPLAY });
      });
      const allEnded = Promise.allSettled(replays);
      for (const replay of replays) {
        const replayed = await replay;
        // Fleets that were timed on different roads could not be compared, so those are asked for again.
        const isMeasuring = replayed.basis === 'measuring';
        if (!isMeasuring) results.push(replayed);
        else if (Date.now() > givesUpAt)
          throw new Error('Road times are not ready yet. Try again in a few minutes.');
        update({ results: [...results], isMeasuring, isRunning: results.length < sizes.length });
        if (isMeasuring) break;
      }
      await allEnded;
    }
  }

  function stop(error?: unknown): void {
    running.current?.abort();
    update({ error, isRunning: false });
  }

  return {
    run,
    earlier,
    start(question: Question, sizes: number[]): void {
      const { signal } = (running.current = new AbortController());
      const started = { question, sizes, startedAt: Date.now(), results: [], isRunning: true };
      const endsAt = run && started.startedAt - run.startedAt < ONE_SITTING ? run.results[0]?.to : undefined;
      if (run?.results.length) setEarlier(run.results);
      setRun(started);
      replayEach(started, signal, endsAt).catch((error: unknown) => !signal.aborted && stop(error));
    },
    cancel: (): void => stop(),
  };
}
