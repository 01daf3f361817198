import { planApi, type DayPlan, type KeepFree, type Proposal } from '@ambufleet/core/api/plan';
import { MINUTE } from '@ambufleet/core/time';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../data/api';
import type { AnyRun } from './lanes';

export type Wish = { keepFree: KeepFree; upgrade: boolean } | 'repair';

export interface ShownProposal extends Proposal {
  wish: Wish;
  /** The day has changed since it was worked out. */
  isStale: boolean;
}

/** The first suggestion for a large day measures every road. */
const PATIENCE = 5 * MINUTE;

/** What a proposal rests on, without what moves with the clock. */
function groundsOf({ items, unplanned, vehicles }: DayPlan, { changes }: Proposal): string {
  const moved = new Set(changes.map(({ bookingId }) => bookingId));
  const runs: AnyRun[] = [
    ...items.filter(({ status }) => status === 'pending'),
    ...unplanned.filter(({ bookingId }) => moved.has(bookingId)),
  ];
  return JSON.stringify([
    vehicles,
    runs.map(({ bookingId, vehicleId, start, end, vehicleType, needs }) => [
      bookingId,
      vehicleId,
      start,
      end,
      vehicleType,
      needs,
    ]),
  ]);
}

/** A suggestion or a repair, held on this screen until it is used or discarded. */
export function useProposal(
  date: string,
  plan: DayPlan | undefined,
  reread: () => Promise<DayPlan | undefined>,
) {
  const { data, mutateAsync, reset, isPending } = useMutation({
    async mutationFn(wish: Wish) {
      const seen = await reread();
      const answer = await (wish === 'repair'
        ? api(planApi.repair, { body: { date }, timeout: PATIENCE })
        : api(planApi.suggest, { body: { date, ...wish }, timeout: PATIENCE }));
      return { ...answer, wish, date, grounds: seen && groundsOf(seen, answer) };
    },
  });
  const proposal = useMemo(
    (): ShownProposal | null =>
      plan && data?.date === plan.date ? { ...data, isStale: data.grounds !== groundsOf(plan, data) } : null,
    [data, plan],
  );
  return { proposal, ask: mutateAsync, discard: reset, isAsking: isPending };
}
