import { z } from 'zod';
import { booking } from './bookingRecord';
import { BOOKERS, CREW, endpoint } from './endpoint';
import { byId, itemsOf } from './fields';
import { foundPlace, position } from './places';
import { carriageway } from './routing';
import { milestone } from './trips';

export const nearHospital = foundPlace.extend({
  /** Null where the map gives no road; `distanceKm`, a straight line, then sets the order. */
  roadKm: z.number().nullable(),
  minutes: z.number().nullable(),
});
export type NearHospital = z.output<typeof nearHospital>;

/** For a trip that sets out before its drop is known. */
export const emergenciesApi = {
  nearestHospitals: endpoint({
    method: 'GET',
    path: '/places/hospitals',
    summary: 'The hospitals nearest to a position, quickest by road first',
    access: BOOKERS,
    query: z.object({ near: position, carriageway }),
    response: itemsOf(nearHospital),
  }),
  askForDrop: endpoint({
    method: 'POST',
    path: '/bookings/:id/ask-drop',
    summary: 'Ask the desk where to take the patient',
    access: CREW,
    params: byId,
    body: milestone,
    response: booking,
  }),
};
