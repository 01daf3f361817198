import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../testing/fakeServer';
import { renderScreen } from '../testing/render';
import { ID, pageOf, sampleBooking } from '../testing/samples';
import { AlertWatcher } from './alerts/AlertWatcher';
import { BookingScreen } from './bookings/BookingScreen';
import { BookingsScreen } from './bookings/BookingsScreen';
import { CoordinatorHomeScreen } from './coordinator/CoordinatorHomeScreen';
import { DashboardScreen } from './dashboard/DashboardScreen';
import { RateCardsScreen } from './prices/RateCardsScreen';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the dashboard shows the figures and what is left to set up', async () => {
  const setup = { map: false, rateCard: true, vehicle: true, driver: true, shift: true, booking: true };
  const vehicles = { available: 2, on_trip: 1, offline: 0, maintenance: 0 };
  renderScreen(<DashboardScreen />, {
    answers: {
      'GET /dashboard': {
        openTickets: 3,
        waiting: 1,
        revenueToday: 123_456_700,
        collectedToday: 0,
        owedByCallers: 0,
        tripsOwing: 0,
        paymentsInReview: 0,
        vehicles,
        setup,
      },
      'GET /alerts': { ...pageOf(), unacknowledged: 0 },
      'GET /bookings': ({ query }) => (query.status === 'pending' ? pageOf(sampleBooking()) : pageOf()),
    },
  });
  expect(await screen.findByText('₹12,34,567')).toBeOnTheScreen();
  expect(await screen.findByText('Vaishali Nagar → City Hospital')).toBeOnTheScreen();
  expect(screen.getByText('5 of 6 done')).toBeOnTheScreen();
});

test('the booking list recovers from a failed read with Retry', async () => {
  let up = false;
  renderScreen(<BookingsScreen />, {
    answers: {
      'GET /hospitals': pageOf(),
      'GET /bookings': () => (up ? pageOf(sampleBooking()) : new Refusal(0)),
    },
  });
  await screen.findByText('You are offline');
  up = true;
  await press('Retry');
  expect(await screen.findByText('Asha Verma')).toBeOnTheScreen();
});

test('a coordinator sees their balance, and can edit but not assign a pending booking', async () => {
  const answers = {
    'GET /balances': pageOf({ outstanding: 450_000, overdue: 0, notInvoiced: 0 }),
    'GET /bookings': pageOf(),
    [`GET /bookings/${ID}`]: sampleBooking(),
    [`GET /bookings/${ID}/audit`]: pageOf(),
    'GET /payments': pageOf(),
  };
  renderScreen(<CoordinatorHomeScreen />, { role: 'hospital', answers });
  expect(await screen.findByText('₹4,500')).toBeOnTheScreen();
  screen.unmount();

  renderScreen(<BookingScreen />, { role: 'hospital', params: { id: ID }, answers });
  expect(await screen.findByText('4821')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
});

test('an SOS moves over a dialog, and is acknowledged from there', async () => {
  const open = [{ id: ID, kind: 'sos', deviceId: '8600017', raisedAt: new Date().toISOString() }];
  renderScreen(
    <>
      <RateCardsScreen />
      <AlertWatcher />
    </>,
    {
      answers: {
        'GET /rate-cards': pageOf(),
        'GET /extras': pageOf(),
        'GET /fixed-prices': pageOf(),
        'GET /hospitals': pageOf(),
        'GET /alerts': () => pageOf(...open),
        [`POST /alerts/${ID}/ack`]: () => open.pop(),
      },
    },
  );
  await screen.findByText('SOS from Tracker 8600017');
  await press('Add rate card');
  await press('Acknowledge');
  await waitFor(() => expect(screen.queryByText('SOS from Tracker 8600017')).toBeNull());
  expect(open).toEqual([]);
  expect(screen.getByLabelText('Base fare')).toBeOnTheScreen();
});

test('a save that got no answer is sent again under the same key, unless it was changed', async () => {
  const requests = renderScreen(<RateCardsScreen />, {
    answers: {
      'GET /rate-cards': pageOf(),
      'GET /extras': pageOf(),
      'GET /fixed-prices': pageOf(),
      'GET /hospitals': pageOf({ id: ID, name: 'City Hospital', active: true }),
      'POST /rate-cards': new Refusal(0),
    },
  });
  const writes = () => requests.filter(({ call }) => call === 'POST /rate-cards');
  async function saveWith(baseFare) {
    const before = writes().length;
    fireEvent.changeText(screen.getByLabelText('Base fare'), baseFare);
    await press('Save');
    await waitFor(() => expect(writes()).toHaveLength(before + 1));
    await screen.findByText('Cannot reach the server.');
  }

  await press('Add rate card');
  await press('Applies to');
  await press('City Hospital');
  fireEvent.changeText(screen.getByLabelText('Included distance'), '10');
  fireEvent.changeText(screen.getByLabelText('Each further km'), '20');
  await saveWith('1,000');
  await saveWith('1000');
  await saveWith('1100');

  expect(writes()[0].body).toMatchObject({ hospitalId: ID, baseFare: 100_000, includedKm: 10, perKm: 2000 });
  const [first, retry, changed] = writes().map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
  expect(changed).not.toBe(first);
});
