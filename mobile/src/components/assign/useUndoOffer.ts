import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { UNDO_WITHIN } from '@ambufleet/core/bookingStatus';
import { formatPhone } from '@ambufleet/core/phone';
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
  return ({ id, number, regNumber, driverPhone, assignmentId, vehicleId }, { former, onUndone } = {}) => {
    if (!assignmentId || !vehicleId) return;
    const request = {
      params: { id },
      body: { assignmentId, vehicleId, ...former },
      idempotencyKey: randomUUID(),
    };

    async function undo() {
      toast(`Undoing ${number}…`, { lasts: UNDO_WITHIN });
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
        const otherwise = driverPhone ? `Its driver is on ${formatPhone(driverPhone)}.` : '';
        toast(`${messageOf(error)} ${regNumber} may still have ${number}. ${otherwise}`.trim(), {
          trouble: true,
          lasts: UNDO_WITHIN,
          action: { label: 'Undo again', onPress: () => void undo() },
        });
      }
    }

    toast(`${regNumber} is dispatched to ${number}`, {
      action: { label: 'Undo', onPress: () => void undo() },
    });
  };
}
