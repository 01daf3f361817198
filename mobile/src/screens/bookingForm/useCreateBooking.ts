import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { isRefusal } from '../../data/api';
import { readKey, useWrite } from '../../data/queries/hooks';
import type { Submission } from './formSchema';
import type { useBookingForm } from './useBookingForm';
import { isSame } from './values';

/** Where the trips of a repeat wait for the next screen. Their codes come only in this one answer. */
export function seriesKey(seriesId: string | null | undefined) {
  return ['series', seriesId];
}

function isSameCall({ booking: a }: Submission, { booking: b }: Submission): boolean {
  return a.patientPhone ? a.patientPhone === b.patientPhone : isSame(a.stops[0], b.stops[0]);
}

/** Books once, however often a save is repeated: its key is in the draft before it is sent, and outlives a reload. */
export function useCreateBooking({ notes, note }: ReturnType<typeof useBookingForm>) {
  const client = useQueryClient();
  const create = useWrite(bookingsApi.create);
  const createSeries = useWrite(bookingsApi.createSeries);
  const update = useWrite(bookingsApi.update);

  async function send(submission: Submission, idempotencyKey: string, first: Submission): Promise<Booking> {
    const { booking: body, repeat } = submission;
    if (repeat) {
      const { items } = await createSeries.mutateAsync({ body: { ...body, ...repeat }, idempotencyKey });
      client.setQueryData(seriesKey(items[0]?.seriesId), items);
      return items[0]!;
    }
    const booking = await create.mutateAsync({ body, idempotencyKey });
    // If the unanswered save did go through, this is that booking, without what has been typed since.
    const isBehind = !isSame(first, submission) && booking.status === 'pending';
    const changes = { ...body, scheduledAt: body.scheduledAt ?? booking.createdAt };
    return isBehind ? update.mutateAsync({ params: { id: booking.id }, body: changes }) : booking;
  }

  return async (submission: Submission): Promise<Booking> => {
    const earlier = notes().unanswered;
    const isRetry = earlier && isSameCall(earlier.submission, submission);
    const attempt = isRetry ? earlier : { key: randomUUID(), submission };
    await note({ unanswered: attempt });
    try {
      const booking = await send(submission, attempt.key, attempt.submission);
      client.setQueryData(readKey(bookingsApi.read, { params: { id: booking.id } }), booking);
      return booking;
    } catch (error) {
      if (isRefusal(error) && !isRetry) await note({ unanswered: undefined });
      throw error;
    }
  };
}
