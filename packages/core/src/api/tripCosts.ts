import { booking } from './bookingRecord';
import { costInput } from './costs';
import { CREW, endpoint } from './endpoint';
import { byId, id, optional } from './fields';
import { milestone } from './trips';

const onTrip = { method: 'POST', access: CREW, response: booking } as const;

export const costsApi = {
  add: endpoint({
    ...onTrip,
    path: '/bookings/:id/costs',
    summary: 'Add a toll or parking at cost, once a vehicle has been sent',
    params: byId,
    body: costInput.extend({
      /** Lets a phone with no signal name it, to take it off again. */
      id: optional(id),
      at: milestone.shape.at,
    }),
  }),
  remove: endpoint({
    ...onTrip,
    path: '/bookings/:id/costs/:costId/remove',
    summary: 'Take off a mistaken toll or parking; a driver, only their own',
    params: byId.extend({ costId: id }),
  }),
};
