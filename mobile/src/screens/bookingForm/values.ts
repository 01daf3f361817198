import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import type { WHEN_READY } from '@ambufleet/core/api/bookings';
import type { EarlierPatient } from '@ambufleet/core/api/intake';
import type { Need } from '@ambufleet/core/api/needs';
import type { RoadChoice, StopPoint } from '@ambufleet/core/api/routing';
import type { Priority, VehicleType } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { chosenCardId } from '@ambufleet/core/priceTerms';
import { awaitsDrop, dropOf, stopPointOf } from '@ambufleet/core/stops';
import { boxHolding, type BoxValue } from '../../components/place/chosenPlace';

/** Whether a stop is a pickup or the drop is only a matter of its place in the list. */
export interface FormStop extends BoxValue {
  key: string;
  directions: string;
  /** Where the directions lead, if they came with a saved place or a booking. */
  directionsCameWith?: Point;
  boards: boolean;
}

export interface FormValues {
  priority: Priority;
  patientPhone: string;
  patientName: string;
  patientAge: number | null;
  patientSex: Booking['patientSex'];
  condition: string;
  needs: Need[];
  vehicleType: VehicleType;
  hospitalId: string | null;
  patientReference: string;
  referralSource: string;
  stops: FormStop[];
  /** The family's link, if one was made before the booking. */
  linkId: string | null;
  manualKm: number | null;
  /** Null is the usual road. It counts only while it fits the stops. */
  road: RoadChoice | null;
  /** Null is the default card. */
  rateCardId: string | null;
  fixedPriceId: string | null;
  extras: { extraId: string; quantity: number | null }[];
  agreedFare: number | null;
  when: 'now' | 'later' | 'repeat';
  /** Indian wall time as typed, or an ISO time as loaded. */
  scheduledAt: string;
  weekdays: number[];
  until: string;
  returnLeg: 'timed' | typeof WHEN_READY | null;
  returnTime: string;
}

export function blankStop(): FormStop {
  return { key: Math.random().toString(36).slice(2), text: '', place: null, directions: '', boards: false };
}

export function blankValues(hospitalId: string | null): FormValues {
  return {
    ...{ patientPhone: '', patientName: '', patientAge: null, patientSex: 'unknown', condition: '' },
    ...{
      vehicleType: 'BLS',
      hospitalId,
      patientReference: '',
      referralSource: '',
      stops: [blankStop(), blankStop()],
      manualKm: null,
      linkId: null,
      road: null,
    },
    ...{ priority: 'routine', needs: [] },
    ...{ rateCardId: null, fixedPriceId: null, extras: [], agreedFare: null },
    ...{ when: 'now', scheduledAt: '', weekdays: [], until: '', returnLeg: null, returnTime: '' },
  };
}

export function withItsDirections(stop: FormStop): FormStop {
  return stop.directions ? { ...stop, directionsCameWith: positionsOf([stop])[0] } : stop;
}

function toFormStop(stop: Stop): FormStop {
  return withItsDirections({
    ...boxHolding(stop),
    key: `stop-${stop.seq}`,
    directions: stop.directions ?? '',
    boards: stop.boards,
  });
}

type Trip = Omit<EarlierPatient, 'bookingId' | 'trips'> &
  Partial<Pick<Booking, 'needs' | 'patientReference'>>;

/** The same patient and stops, wanted now. */
export function bookingAgain(trip: Trip): FormValues {
  const blank = blankValues(trip.hospitalId);
  const stops = trip.stops.map(toFormStop);
  if (awaitsDrop(trip.stops)) stops.push({ ...blankStop(), key: 'no-drop' });
  return {
    ...blank,
    patientPhone: trip.patientPhone?.replace(/^\+91/, '') ?? '',
    patientName: trip.patientName ?? '',
    patientAge: trip.patientAge,
    patientSex: trip.patientSex,
    condition: trip.condition ?? '',
    vehicleType: trip.vehicleType,
    referralSource: trip.referralSource ?? '',
    needs: trip.needs ?? [],
    stops: stops.length > 0 ? stops : blank.stops,
  };
}

/** From the drop back to where the patient boarded. */
export function returnTrip(trip: Trip): FormValues {
  const [drop, home] = [dropOf(trip.stops), trip.stops.find(({ boards }) => boards)];
  const stops: Stop[] =
    drop && home
      ? [
          { ...drop, kind: 'pickup', boards: true },
          { ...home, kind: 'drop', boards: false },
        ]
      : [];
  // The same visit, whereas another day's trip may be another admission.
  return { ...bookingAgain({ ...trip, stops }), patientReference: trip.patientReference ?? '' };
}

export function valuesOf(booking: Booking): FormValues {
  return {
    ...bookingAgain(booking),
    priority: booking.priority,
    patientReference: booking.patientReference ?? '',
    manualKm: booking.source === 'manual' ? booking.routeKm : null,
    road: booking.road ?? null,
    rateCardId: chosenCardId(booking),
    fixedPriceId: booking.fixedPrice?.id ?? null,
    extras: booking.extras
      .map(({ extraId, quantity, used }) => ({ extraId, quantity: quantity === 0 ? (used ?? 0) : quantity }))
      // Added on the way, and then taken back.
      .filter(({ quantity }) => quantity !== 0),
    agreedFare: booking.agreedFare,
    ...(booking.scheduledAt !== booking.createdAt && {
      when: 'later',
      scheduledAt: booking.scheduledAt,
    }),
  };
}

export function stopLabel(index: number, count: number): string {
  if (index === count - 1) return 'Drop';
  return count > 2 ? `Pickup ${index + 1}` : 'Pickup';
}

/** An added pickup that was left empty is passed over, so it never holds up a quote or a save. */
export function stopsInUse(stops: readonly FormStop[]): FormStop[] {
  const pickups = stops.slice(0, -1).filter(({ text }) => text.trim() !== '');
  return [...(pickups.length > 0 ? pickups : stops.slice(0, 1)), ...stops.slice(-1)];
}

/** An emergency's drop may be left empty, to be set later. */
export function leavesDropOpen({ priority, stops }: Pick<FormValues, 'priority' | 'stops'>): boolean {
  return priority === 'emergency' && stops.at(-1)?.text.trim() === '';
}

export function stopsToSave(values: Pick<FormValues, 'priority' | 'stops'>): FormStop[] {
  return stopsInUse(values.stops).slice(0, leavesDropOpen(values) ? -1 : undefined);
}

/** An emergency starts from life support, whatever the form held. */
export function emergencyType(type: VehicleType): VehicleType {
  return type === 'ALS' ? type : 'BLS';
}

export function positionsOf(stops: readonly FormStop[]): Point[] {
  return stops.flatMap(({ place }) => (place ? { lat: place.lat, lon: place.lon } : []));
}

export function stopPointsOf(stops: readonly FormStop[]): StopPoint[] {
  return stops.flatMap(({ place }) => (place ? stopPointOf(place) : []));
}

export function boardingStop(stops: readonly FormStop[]): FormStop | undefined {
  const pickups = stopsInUse(stops).slice(0, -1);
  return pickups.find(({ boards }) => boards) ?? pickups[0];
}

export function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
