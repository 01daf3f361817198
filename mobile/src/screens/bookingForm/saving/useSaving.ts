import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { openBooking } from '../../../components/bookings/newBooking';
import { api, isRefusal } from '../../../data/api';
import { useBooking, useSeries } from '../../../data/queries/bookings';
import { POLL, readKey, refreshReads } from '../../../data/queries/hooks';
import { useProfile } from '../../../data/session/useProfile';
import { toast } from '../../../ui/toast';
import type { Attempt, Stored } from '../draftTypes';
import type { Submission } from '../formSchema';
import type { BookingDraft } from '../useBookingForm';
import type { FormValues } from '../values';
import { changedFields } from './changedFields';
import { changesBetween, partDiffers } from './changes';

/** A vehicle is sent in the save's own step, so a lost answer can send no second one. */
type Order = Submission & { sendNearest?: boolean };

/** The days of a repeat, and whether it is one, are fixed once it is booked. */
export function reshapesRepeat(stored: FormValues, values: FormValues): boolean {
  return [stored.when, values.when].includes('repeat') && partDiffers('when', stored, values);
}

/** Whether a trip of a repeat is still as this form stored it, and may be edited. */
export function isAsStored({ version, tripIds }: Stored, trip: Booking): boolean {
  return trip.status === 'pending' && trip.version === version && (tripIds?.includes(trip.id) ?? true);
}

/**
 * One form is one booking. Each save is noted in the draft before it is sent, and while one is unanswered
 * nothing else is sent until the server has said what it stored. Once anything is stored, a save is an edit.
 * What an edit changes goes to `otherTrips` of its series as well.
 */
export function useSaving(
  draft: BookingDraft,
  onDone: (booking: Booking, isStored: boolean) => void,
  otherTrips: readonly Booking[] = [],
) {
  const { form, notes } = draft;
  const client = useQueryClient();
  const isCoordinator = useProfile().user.role === 'hospital';
  const [isSending, setSending] = useState(false);
  const booking = useBooking(notes.base?.id).data;
  const series = useSeries(notes.base?.values.when === 'repeat' ? notes.base.id : null).data?.items;

  /** Makes what `attempt` stored the form's base. */
  function received({ values, tripIds }: Attempt, trips: Booking[]): void {
    const [first, { base }] = [trips[0]!, draft.latestNotes()];
    const params = { id: base?.id ?? first.id };
    if (first.id === params.id) client.setQueryData(readKey(bookingsApi.read, { params }), first);
    if (values.when === 'repeat')
      client.setQueryData(readKey(savedTripsApi.read, { params }), { items: trips });
    void draft.note({
      unanswered: undefined,
      base: { ...params, version: (base?.version ?? 0) + 1, values, tripIds, isOwnSave: true },
    });
  }

  /** The trips that an unanswered save turns out to have stored. */
  async function settle(): Promise<Booking[]> {
    const { unanswered, base } = draft.latestNotes();
    if (!unanswered) return [];
    const { items } = await api(savedTripsApi.settle, { body: { key: unanswered.key, bookingId: base?.id } });
    if (draft.latestNotes().unanswered !== unanswered) return items;
    if (items.length === 0) void draft.note({ unanswered: undefined });
    else {
      received(unanswered, items);
      form.clearErrors('root');
    }
    return items;
  }

  // A failure leaves the save unanswered, which the form already says.
  const settleQuietly = useEffectEvent(() => void settle().catch(() => {}));
  const isInDoubt = !!notes.unanswered && !isSending;
  useEffect(() => settleQuietly(), []);
  useEffect(() => {
    if (!isInDoubt) return;
    const timer = setInterval(settleQuietly, POLL);
    return () => clearInterval(timer);
  }, [isInDoubt]);

  async function send({ booking: fields, repeat, sendNearest }: Order, attempt: Attempt, base?: Stored) {
    const keyed = { idempotencyKey: attempt.key };
    if (!base) {
      const booking = { ...fields, linkId: attempt.values.linkId ?? undefined };
      const dispatch = sendNearest && { sendNearest, upgrade: true };
      if (!repeat) return [await api(bookingsApi.create, { ...keyed, body: { ...booking, ...dispatch } })];
      return (await api(bookingsApi.createSeries, { ...keyed, body: { ...booking, ...repeat } })).items;
    }
    const { id, version, values } = base;
    const { scheduledAt, ...details } = {
      ...fields,
      ...(isCoordinator && { manualKm: undefined, agreedFare: undefined }),
    };
    if (attempt.tripIds) {
      const body = { ...details, trips: attempt.tripIds.map((id) => ({ id, version })) };
      return (await api(savedTripsApi.update, { ...keyed, params: { id }, body })).items;
    }
    if (otherTrips.length > 0) {
      const trips = [{ id, version }, ...otherTrips].map((trip) => ({ id: trip.id, version: trip.version }));
      const body = {
        ...changedFields(values, attempt.values),
        ...(isCoordinator && { manualKm: undefined }),
        trips,
      };
      const { items } = await api(savedTripsApi.update, { ...keyed, params: { id }, body });
      return items.filter((trip) => trip.id === id);
    }
    // "Now" for a booking that was always for now is the time that it was made, not the time of this edit.
    const keepsTime = scheduledAt === null && values.when === 'now';
    const body = { ...details, ...(!keepsTime && { scheduledAt }), version };
    return [await api(bookingsApi.update, { ...keyed, params: { id }, body })];
  }

  /** A trip of a repeat is passed over only once the form has shown that it will be. */
  function tripsToEdit(base: Stored, justFound: Booking[]): string[] {
    const trips = series ? series.filter((trip) => isAsStored(base, trip)) : justFound;
    if (trips.length === 0) throw new Error('No trip of this repeat can be changed from here.');
    return trips.map(({ id }) => id);
  }

  async function store(submission: Order, values: FormValues): Promise<Booking | undefined> {
    const found = await settle();
    const { base } = draft.latestNotes();
    if (base?.isOwnSave && changesBetween(base.values, values).length === 0)
      return (
        found.find(({ id }) => id === base.id) ??
        booking ??
        api(bookingsApi.read, { params: { id: base.id } })
      );
    if (base && reshapesRepeat(base.values, values))
      throw new Error('It is already booked for the earlier days and times.');

    const tripIds = base && submission.repeat ? tripsToEdit(base, found) : undefined;
    const attempt = { key: randomUUID(), values, tripIds };
    if (!(await draft.note({ unanswered: attempt }))) return;
    try {
      const trips = await send(submission, attempt, base);
      // What was typed while the answer was on its way is still to be saved.
      const isWhole = changesBetween(values, form.getValues()).length === 0;
      received(attempt, trips);
      return isWhole ? trips[0] : undefined;
    } catch (error) {
      if (isRefusal(error)) void draft.note({ unanswered: undefined });
      throw error;
    }
  }

  /** Closes the form. `isStored` is false when the user gives up its changes. */
  function leaveFor(saved: Booking, isStored: boolean): void {
    if (draft.finish()) onDone(saved, isStored);
    else toast(`${saved.number} saved`, { action: { label: 'Open', onPress: () => openBooking(saved.id) } });
  }

  return {
    /** The booking that this form edits or has stored, as it now stands. */
    booking,
    /** All of its trips, if this form stored a repeat. */
    series,
    isSending,
    /** A save got no answer, so it may or may not be stored. */
    isInDoubt,
    leaveFor,
    async save(submission: Order): Promise<void> {
      setSending(true);
      try {
        const saved = await store(submission, form.getValues());
        if (saved) return leaveFor(saved, true);
      } catch (error) {
        setSending(false);
        throw error;
      } finally {
        void refreshReads(client);
      }
      setSending(false);
    },
  };
}

export type Saving = ReturnType<typeof useSaving>;
