import { randomUUID } from 'node:crypto';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { extrasApi } from '@ambufleet/core/api/extras';
import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { isActive } from '@ambufleet/core/bookingStatus';
import { fromIst } from '@ambufleet/core/time';
import { seededRandom } from '../../backend/src/random';
import { createTrackedOperator } from '../../backend/src/testing/tracking';
import { selectTrips, selectUnsent } from '../../mobile/src/data/offline/slices';
import { FaultyPhone } from '../faultyPhone';
import { Facts } from './facts';

/** Hours before a day, a month and a financial year all end. */
export const START = fromIst('2027-03-31T21:00');
const HOSPITAL_RATES = {
  baseFare: 50_000,
  includedKm: 1,
  perKm: 1750,
  waitingPerMin: 333,
  returnPercent: 50,
  night: { from: '22:00', to: '06:00', percent: 15 },
  freeWaitingMinutes: 2,
};
const OXYGEN = { name: 'Oxygen', price: 30_000, unit: 'hour' };
const ALL = { query: { limit: MAX_PAGE_SIZE } };

/** One organisation, for one run: its people and their phones, what the server last held, and what truly happened. */
export class Scene {
  facts = new Facts();
  story = [];
  tried = new Set();
  random = seededRandom(1);
  bookings = [];
  payments = [];
  invoices = [];
  balances = [];
  reportedBooks = null;

  static async open(world, place) {
    world.clock.set(START);
    const operator = await createTrackedOperator(world);
    const hospitals = [await operator.addHospital(), await operator.addHospital()];
    const body = { vehicleType: 'BLS', hospitalId: hospitals[0].hospital.id, ...HOSPITAL_RATES };
    await operator.admin.api(rateCardsApi.create, { body });
    const oxygen = await operator.admin.api(extrasApi.create, { body: OXYGEN });
    const crews = [];
    for (const [index, type] of ['BLS', 'BLS', 'ALS'].entries()) {
      const crew = await operator.addCrew(type);
      const phone = new FaultyPhone(seededRandom(index + 1), world.clock.now);
      phone.member = crew.driver;
      await phone.launch();
      crews.push({ ...crew, phone, name: `driver ${index + 1}`, offRoad: false, onDuty: true });
    }
    return Object.assign(new Scene(), { world, place, operator, hospitals, oxygen, crews });
  }

  pick(choices) {
    return choices[Math.floor(this.random() * choices.length)];
  }

  /** Adds a detail to the line of the story that is being played. */
  tell(detail) {
    this.story.push(`${this.story.pop()} ${detail}`);
  }

  get now() {
    return this.world.clock.now();
  }

  /** The trips on a driver's screen. */
  shownTo({ phone }) {
    return selectTrips(phone.state);
  }

  crewOf({ vehicleId }) {
    return this.crews.find(({ vehicle }) => vehicle.id === vehicleId);
  }

  get freeCrews() {
    const busy = this.bookings.filter(({ status }) => isActive(status)).map((trip) => this.crewOf(trip));
    return this.crews.filter((crew) => crew.onDuty && !crew.offRoad && !busy.includes(crew));
  }

  /** A write from a browser. One time in five its answer is lost, and it is sent again. */
  async write(member, endpoint, params, body) {
    const call = { params, body, idempotencyKey: randomUUID() };
    if (this.random() < 0.2) await member.api(endpoint, call);
    return member.api(endpoint, call);
  }

  desk(endpoint, { id, seq }, body) {
    return this.write(this.operator.dispatcher, endpoint, { id, seq }, body);
  }

  admin(endpoint, params, body) {
    return this.write(this.operator.admin, endpoint, params, body);
  }

  async codeOf({ id }) {
    return (await this.operator.dispatcher.api(bookingsApi.read, { params: { id } })).code;
  }

  /** Every phone with signal polls, and the office reads its lists. */
  async catchUp() {
    // Senders go first, since a relieved driver's toll changes the trip on the relief's phone.
    const unsent = ({ phone }) => selectUnsent(phone.state).length;
    for (const { phone } of this.crews.toSorted((one, other) => unsent(other) - unsent(one)))
      if (!phone.offline) await phone.syncEngine.sync();
    const { api } = this.operator.admin;
    const lists = [bookingsApi.list, paymentsApi.list, invoicesApi.list, invoicesApi.balances];
    const pages = await Promise.all(lists.map((list) => api(list, ALL)));
    [this.bookings, this.payments, this.invoices, this.balances] = pages.map(({ items }) => items);
  }
}
