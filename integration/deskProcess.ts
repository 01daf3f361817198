// A real server and its desk, for the phone's Jest tests, which cannot load the server's modules themselves.
import { alertsApi } from '@ambufleet/core/api/alerts';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { createTrackedOperator } from '../backend/src/testing/tracking';
import { startWorld } from '../backend/src/testing/world';

const world = await startWorld();
const operator = await createTrackedOperator(world);
const crew = await operator.addCrew();
const { api } = operator.dispatcher;

const commands = {
  signIn: () => ({ url: world.url, token: crew.driver.token }),
  setTime: (time) => world.clock.set(time),
  setDuty: (onDuty) => crew.driver.api(shiftsApi.setDuty, { body: { onDuty } }),
  endShiftAt: (end) => api(shiftsApi.update, { params: { id: crew.shift.id }, body: { end } }),
  assign: async (fields) => operator.drive(await operator.book(fields), crew, 'dispatched'),
  cancel: (id) =>
    api(tripsApi.transition, { params: { id }, body: { to: 'cancelled', reason: 'Not needed' } }),
  booking: (id) => api(bookingsApi.read, { params: { id } }),
  vehicle: () => operator.listed(crew),
  history: () => operator.historyOf(crew),
  alerts: async (kind) => (await api(alertsApi.list, { query: { kind } })).items,
};

process.on('message', async ([command, argument]) => process.send([await commands[command](argument)]));
process.on('disconnect', () => world.close().then(() => process.exit()));
process.send(['ready']);
