import { planApi, type DayPlan, type PlanChange } from '@ambufleet/core/api/plan';
import { useCallback, useState } from 'react';
import { useWrite } from '../../data/queries/hooks';
import { countOf } from '../../text/format';
import { toast, toastError } from '../../ui/toast';

/** Stores this dispatcher's changes, and undoes those to the day on show, latest first. */
export function usePlanChanges(date: string, reread: () => Promise<DayPlan | undefined>) {
  const { mutateAsync, isPending } = useWrite(planApi.change);
  const [history, setHistory] = useState<{ date: string; changes: PlanChange[] }[]>([]);
  const last = history.findLast((entry) => entry.date === date);

  /** Whether they were stored. */
  const store = useCallback(
    async (changes: PlanChange[], message: string) => {
      try {
        await mutateAsync({ body: { changes } });
      } catch (error) {
        toastError(error);
        return false;
      }
      setHistory((earlier) => [...earlier, { date, changes }]);
      toast(message);
      return true;
    },
    [date, mutateAsync],
  );

  /** Leaves alone what has since been dispatched, cancelled or moved by a colleague. */
  async function undo() {
    if (!last) return;
    const plan = await reread();
    const pending = plan?.items.filter(({ status }) => status === 'pending');
    const now = new Map(
      pending?.map(({ bookingId, vehicleId }): [string, string | null] => [bookingId, vehicleId]),
    );
    for (const { bookingId } of plan?.unplanned ?? []) now.set(bookingId, null);
    const changes = last.changes
      .filter(({ bookingId, vehicleId }) => now.get(bookingId) === vehicleId)
      .map(({ bookingId, vehicleId, expectedVehicleId }) => ({
        bookingId,
        // A deleted vehicle's runs belong in the tray.
        vehicleId: plan?.vehicles.find(({ id }) => id === expectedVehicleId)?.id ?? null,
        expectedVehicleId: vehicleId,
      }));
    await mutateAsync({ body: { changes } });
    setHistory((earlier) => earlier.filter((entry) => entry !== last));
    const kept = last.changes.length - changes.length;
    toast(kept > 0 ? `Undone, but for ${countOf(kept, 'run')} changed since` : 'Undone');
  }

  return { store, isPending, undo: last && (() => undo().catch(toastError)) };
}
