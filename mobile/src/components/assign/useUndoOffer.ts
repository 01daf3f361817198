import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { api, isRefusal } from '../../data/api';
import { refreshReads } from '../../data/queries/hooks';
import { messageOf } from '../../text/format';
import { toast, toastError } from '../../ui/toast';

interface UndoOptions {
  /** After a change of crew. */
  former?: { formerVehicleId: string | null; backOnRoad: boolean | undefined };
  onUndone?: (booking: Booking) => void;
}

/** Says who was sent, with Undo. The offer outlives the sheet or card that made it. */
export function useUndoOffer(): (assigned: Booking, options?: UndoOptions) => void {
  const client = useQueryClient();
  return ({ id, number, regNumber, assignmentId, vehicleId }, { former, onUndone } = {}) => {
    if (!assignmentId || !vehicleId) return;
    const request = {
      params: { id },
      body: { assignmentId, vehicleId, ...former },
      idempotencyKey: randomUUID(),
    };

    async function undo() {
      try {
        const undone = await api(tripsApi.undoAssignment, request);
        void refreshReads(client);
        toast(
          `Undone. ${number} ${undone.regNumber ? `is back with ${undone.regNumber}` : 'needs a vehicle again'}.`,
        );
        onUndone?.(undone);
      } catch (error) {
        void refreshReads(client);
        if (isRefusal(error)) return toastError(error);
        toast(`${regNumber} may still have ${number}. ${messageOf(error)}`, {
          trouble: true,
          action: { label: 'Undo again', onPress: () => void undo() },
        });
      }
    }

    toast(`${regNumber} is dispatched to ${number}`, {
      action: { label: 'Undo', onPress: () => void undo() },
    });
  };
}
