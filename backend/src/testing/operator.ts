import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import type { Role, Sent } from '@ambufleet/core/api/endpoint';
import { hospitalsApi, type Hospital } from '@ambufleet/core/api/hospitals';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { shiftsApi, type Shift } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { usersApi } from '@ambufleet/core/api/users';
import { vehiclesApi, type Vehicle, type VehicleType } from '@ambufleet/core/api/vehicles';
import { DAY, HOUR, toIso } from '@ambufleet/core/time';
import type { Clock } from '../clock';
import { nameOwners } from '../features/auth/owners';
import type { Member } from './client';
import type { World } from './world';

export type BookingFields = Partial<Sent<typeof bookingsApi.create>['body']>;

export interface TestCrew {
  vehicle: Vehicle;
  driver: Member;
  shift: Shift;
}

/** An organisation with the BLS rate card of STANDARD_RATES, made through the API. */
export interface Operator {
  orgId: string;
  admin: Member;
  dispatcher: Member;
  addUser(role: Role, fields?: { name?: string; hospitalId?: string }): Promise<Member>;
  /** A vehicle with a GPS device id, and its driver, on shift for the next day. */
  addCrew(type?: VehicleType): Promise<TestCrew>;
  addHospital(name?: string): Promise<{ hospital: Hospital; coordinator: Member }>;
  /** Without `stops`, two points of Jaipur and a typed 25 km, which is ₹1,300. */
  book(fields?: BookingFields): Promise<Booking>;
  /** Takes a Pending booking as far as `status`. */
  drive(booking: Booking, crew: TestCrew, status: 'dispatched' | 'picked_up' | 'dropped'): Promise<Booking>;
}

export const STANDARD_RATES = { baseFare: 100_000, includedKm: 10, perKm: 2000, waitingPerMin: 500 };

export const JAIPUR_STOPS = [
  { kind: 'pickup' as const, address: 'Vaishali Nagar', lat: 26.9126, lon: 75.7423 },
  { kind: 'drop' as const, address: 'Sawai Man Singh Hospital', lat: 26.9055, lon: 75.8158 },
];

let serial = 0;

export function nextPhone(): string {
  return `+91${7_000_000_000 + ++serial}`;
}

export async function createOperator(world: World, city?: string): Promise<Operator> {
  const ownerPhone = nextPhone();
  await nameOwners(world.context.db, [ownerPhone], world.clock.now() + serial);
  return setUpOperator(await world.signIn(ownerPhone), world, city);
}

export async function setUpOperator(
  owner: Member,
  world: { signIn: World['signIn']; clock: Clock },
  city = 'Jaipur',
): Promise<Operator> {
  const { id: orgId } = await owner.api(organisationApi.setUp, { body: { name: 'Test Ambulance', city } });
  const admin = { ...owner, user: { ...owner.user, orgId } };
  await admin.api(rateCardsApi.create, { body: { vehicleType: 'BLS', ...STANDARD_RATES } });

  const addUser: Operator['addUser'] = async (role, fields) => {
    const phone = nextPhone();
    await admin.api(usersApi.create, { body: { name: `Test ${role} ${serial}`, phone, role, ...fields } });
    return world.signIn(phone);
  };
  const dispatcher = await addUser('dispatcher');

  return {
    orgId,
    admin,
    dispatcher,
    addUser,
    async addCrew(type = 'BLS') {
      const digits = String(1000 + ++serial);
      const body = { regNumber: `RJ 14 ZZ ${digits}`, type, gpsDeviceId: `device-${digits}` };
      const vehicle = await admin.api(vehiclesApi.create, { body });
      const driver = await addUser('driver');
      const times = { start: toIso(world.clock.now() - HOUR), end: toIso(world.clock.now() + DAY) };
      const shift = await admin.api(shiftsApi.create, {
        body: { driverId: driver.user.id, vehicleId: vehicle.id, ...times },
      });
      return { vehicle, driver, shift };
    },
    async addHospital(name = `Test Hospital ${++serial}`) {
      const hospital = await admin.api(hospitalsApi.create, { body: { name, creditDays: 30 } });
      return { hospital, coordinator: await addUser('hospital', { hospitalId: hospital.id }) };
    },
    book: (fields) =>
      dispatcher.api(bookingsApi.create, {
        body: {
          patientName: 'Test Patient',
          patientPhone: '9800000001',
          vehicleType: 'BLS',
          stops: JAIPUR_STOPS,
          manualKm: fields?.stops ? undefined : 25,
          ...fields,
        },
      }),
    async drive({ id }, { vehicle, driver }, status) {
      const params = { id };
      const dispatched = await dispatcher.api(tripsApi.transition, {
        params,
        body: { to: 'dispatched', vehicleId: vehicle.id },
      });
      if (status === 'dispatched') return dispatched;
      const pickedUp = await driver.api(tripsApi.verifyCode, {
        params,
        body: { code: dispatched.code ?? '' },
      });
      return status === 'picked_up'
        ? pickedUp
        : driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
    },
  };
}
