import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Alert, Dimensions, Linking, Platform, Vibration } from 'react-native';
import { App } from '../../app/App';
import { applyAction } from '../../data/offline/localTrip';
import { setServerAddress } from '../../data/session/serverAddress';
import { startSession } from '../../data/session/session';
import { fakeServer, Refusal } from '../../testing/fakeServer';
import { phone } from '../../testing/nativePhone';
import { ID, pageOf, sampleBooking, sampleProfile } from '../../testing/samples';
import { HomeScreen } from './HomeScreen';
import { driverScreens } from './screens';
import { TripScreen } from './TripScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...parts) {
    return { uri: parts.join('/'), move: async () => {} };
  },
}));
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');

// Jest cannot run a dynamic import.
for (const entry of driverScreens) entry.load = async () => (entry.menu ? HomeScreen : TripScreen);

const RATES = { baseFare: 100_000, includedKm: 10, perKm: 2000, waitingPerMin: 500 };
const profile = sampleProfile('driver');

/** One trip that moves as the calls come in. The queue's tests against the real server are in integration/. */
function serveTrip() {
  const server = { offline: false, payments: [], signature: null };
  let trip = sampleBooking({
    status: 'dispatched',
    dispatchedAt: sampleBooking().createdAt,
    driverId: ID,
    assignmentId: ID,
    rateCard: RATES,
    patientName: '<b>आशा</b>',
  });
  const take = (step, { at }) => (trip = applyAction(trip, { bookingId: ID, assignmentId: ID, at, step }));
  const path = `/bookings/${ID}`;
  const answers = {
    'GET /me': () => profile,
    'PATCH /me': () => profile,
    'GET /health': () => ({ now: new Date().toISOString(), demo: null }),
    'GET /me/duty': () => ({ onDuty: true, current: null, next: null }),
    'POST /me/fixes': () => ({ notifications: [], cursor: '0', duty: 'trip' }),
    'GET /notifications': () => ({ items: [], cursor: '0' }),
    'GET /bookings': ({ query }) => (query.status.includes(trip.status) ? pageOf(trip) : pageOf()),
    [`POST ${path}/accept`]: ({ body }) => take({ kind: 'accept' }, body),
    [`POST ${path}/stops/1/arrive`]: ({ body }) => take({ kind: 'arrive', seq: 1 }, body),
    [`POST ${path}/verify-code`]: () => (trip = { ...trip, status: 'picked_up' }),
    [`POST ${path}/transition`]: ({ body }) => take({ kind: 'drop' }, body),
    [`PUT ${path}/signature`]: ({ body }) => ({ ok: !!(server.signature = body.path) }),
    [`GET ${path}/receipt`]: () => ({ ...server, booking: trip, organisation: profile.organisation }),
    'POST /payments': ({ body }) => {
      take({ kind: 'pay', ...body }, body);
      server.payments.push({
        ...body,
        id: ID,
        state: 'applied',
        receiptNumber: 'R/26-27/000001',
        recordedAt: body.at,
      });
      return server.payments.at(-1);
    },
  };
  const whileOnline = (answer) => (request) => (server.offline ? new Refusal(0) : answer(request));
  fakeServer(
    Object.fromEntries(Object.entries(answers).map(([call, answer]) => [call, whileOnline(answer)])),
  );
  return server;
}

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

test('a driver takes a trip from Accept to a shared receipt, losing signal on the way', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons.at(-1).onPress());
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const server = serveTrip();
  setServerAddress('https://dispatch.example.in');
  await startSession('token');
  render(<App />);

  await waitFor(() => expect(phone.looping.size).toBe(1));
  phone.allows = false;
  await press('Share my location');
  await press(/Phone check/);
  await screen.findByText(/Allow location for this app/);
  await act(async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Open the setting' })[0]));
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Close');

  await press('Accept');
  expect(phone.looping.size).toBe(0);
  expect(phone.locating).toBeNull();
  expect(vibrate).toHaveBeenCalled();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  await screen.findByText(/tracking relies on the vehicle’s GPS/);
  await press('Navigate');
  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      android: 'google.navigation:q=Vaishali%20Nagar&mode=d',
      ios: 'comgooglemaps://?daddr=Vaishali%20Nagar&directionsmode=driving',
    }),
  );
  await press('Arrived');
  await press('Enter patient code');
  fireEvent.changeText(screen.getByLabelText('Code'), '4821');
  await press('Confirm pickup');
  await screen.findByText('Picked Up');

  server.offline = true;
  await press('Dropped');
  await press('Take signature (optional)');
  const strokes = [
    {
      points: [
        { x: 0, y: 0 },
        { x: 50, y: 20 },
      ],
    },
  ];
  fireEvent(screen.UNSAFE_getByType('SignatureCanvas'), 'getData', JSON.stringify(strokes));
  await press('Save signature');
  await press('Record payment');
  fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await press('Save payment');
  await screen.findByText(/3 actions not sent yet/);
  await press('Provisional acknowledgement');
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/Not a receipt.*₹1,300/s);

  server.offline = false;
  await press('Share receipt');
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toBe('cache/Receipt-R-26-27-000001.pdf'));
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/&#60;b&#62;आशा.*M4 4L104 44/s);
  expect(server.payments).toMatchObject([{ amount: 130_000, method: 'cash' }]);

  await press('Complete trip');
  expect(await screen.findByText('No trip assigned')).toBeOnTheScreen();
});
