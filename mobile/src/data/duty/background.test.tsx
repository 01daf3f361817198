import { HOUR, SECOND } from '@ambufleet/core/time';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../app/App';
import { BEAT } from '../../platform/position';
import { HomeScreen } from '../../screens/driver/HomeScreen';
import { driverScreens } from '../../screens/driver/screens';
import { deliverPosition, phone } from '../../testing/nativePhone';
import { startRealServer } from '../../testing/realServer';
import { http } from '../api';
import { setServerAddress } from '../session/serverAddress';
import { startSession } from '../session/session';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: async () => {}, deactivateKeepAwake() {} }));
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');
jest.mock('../../platform/print', () => ({ erasePrintedFiles() {} }));
jest.mock('../../platform/crashReports', () => ({
  startCrashReports() {},
  reportError: (error) => mockFaults.push(error),
}));

// Jest cannot run a dynamic import.
for (const entry of driverScreens) entry.load = async () => HomeScreen;

const PATIENT = { patientName: 'Asha Verma', condition: 'Chest pain' };
const mockFaults = [];
let server, desk, network, app;
let place = { lat: 26.9, lon: 75.8 };

/** The system ends the app, and starts it again for a position: no screen, and no timer ever fires. */
function relaunchInBackground() {
  AppState.currentState = 'background';
  const lasting = ['react-native', 'expo-secure-store', '@react-native-async-storage/async-storage'];
  for (const name of [...lasting, '../../testing/nativePhone']) {
    const module = require(name);
    jest.doMock(name, () => module);
  }
  jest.resetModules();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server.connect(require('../api').http);
  return {
    ...require('./service'),
    ...require('./sos'),
    ...require('../offline/device'),
    ...require('../queries/driver'),
    ...require('../session/session'),
  };
}

async function beats(count, { speed = 0 } = {}) {
  for (let beat = 0; beat < count; beat++) {
    jest.setSystemTime(Date.now() + BEAT);
    await desk('setTime', Date.now());
    place = { ...place, lat: place.lat + (speed * BEAT) / SECOND / 111_000 };
    await deliverPosition({ ...place, speed });
  }
}

beforeAll(async () => {
  server = await startRealServer();
  ({ desk, network } = server);
  const { url, token } = await desk('signIn');
  server.connect(http);
  setServerAddress(url);
  await startSession(token);
}, 300_000);

afterEach(() => expect(mockFaults).toEqual([]));
afterAll(() => server?.stop());

// One shift, in order.

test('nothing is shared until the driver agrees, and then the screen says so', async () => {
  phone.granted.location = true;
  const { unmount } = render(<App />);
  const agree = await screen.findByRole('button', { name: 'Share my location' });
  expect(phone.locating).toBeNull();
  await act(async () => void fireEvent.press(agree));
  await screen.findByText('Sharing your location with the control room');
  await waitFor(() => expect(network.calls).toContain('PATCH /me'));
  await unmount();
  await require('../offline/device').device.save();
  app = relaunchInBackground();
});

test('parked, it reports on every second beat and stays on the map', async () => {
  await beats(2);
  network.calls.length = 0;
  await beats(20);
  expect(network.calls).toEqual(Array(10).fill('POST /me/fixes'));
  const vehicle = await desk('vehicle');
  expect(vehicle).toMatchObject({ lastLat: 26.9, lastLon: 75.8, ignition: null });
  expect(Date.now() - Date.parse(vehicle.lastFixAt)).toBeLessThan(60 * SECOND);
});

test('a new trip rings again and again until it is cancelled, which sounds and names it', async () => {
  const { id, number } = await desk('assign', PATIENT);
  await beats(2);
  expect(phone.looping.size).toBe(1);
  phone.tray.clear();
  network.offline = true;
  phone.shown.length = 0;
  await beats(3);
  expect(phone.shown.map(({ title }) => title)).toEqual(Array(3).fill(`New trip ${number}`));

  network.offline = false;
  await desk('cancel', id);
  await beats(1);
  expect(phone.looping.size).toBe(0);
  expect(phone.heard).toHaveLength(1);
  expect([...phone.tray.values()]).toMatchObject([{ title: `${number}: Your trip was cancelled` }]);
  expect(JSON.stringify(phone.shown)).not.toMatch(/Asha|Chest|Vaishali|9800000001/);
});

test('with no signal Accept ends the ring, and later the SOS goes first and no fix is lost', async () => {
  const { id } = await desk('assign', PATIENT);
  await beats(2);
  const before = (await desk('history')).length;
  network.offline = true;
  const { userId, trips } = app.device.store.getState().snapshot;
  await app.syncEngineOf(userId).record(trips[0], { kind: 'accept' });
  await app.raiseSos(place);
  expect(app.sosState.get()).toBe('unsent');
  await beats(20, { speed: 12 });
  expect(phone.looping.size).toBe(0);

  network.offline = false;
  network.calls.length = 0;
  await beats(1, { speed: 12 });
  expect(network.calls.slice(0, 3)).toEqual([
    'POST /me/sos',
    'POST /me/fixes',
    `POST /bookings/${id}/accept`,
  ]);
  expect(phone.looping.size).toBe(0);
  expect((await desk('vehicle')).lastLat).toBeCloseTo(place.lat, 4);
  await beats(1, { speed: 12 });
  expect((await desk('history')).length - before).toBe(22);
  expect(await desk('alerts', 'sos')).toHaveLength(1);
  expect(app.sosState.get()).toBe('sent');
});

test('it reports past the end of duty while it holds a trip, and then stops', async () => {
  await desk('setDuty', false);
  await beats(2);
  expect(phone.locating).not.toBeNull();
  await desk('cancel', (await desk('vehicle')).bookingId);
  await beats(1);
  expect(phone.locating).toBeNull();
});

async function goOnDuty() {
  await app.syncEngineOf(app.currentProfile.get().user.id).setDuty(true);
  AppState.currentState = 'active';
  await app.settle();
  AppState.currentState = 'background';
  expect(phone.locating).not.toBeNull();
}

test('with no signal it stops when the shift ends, and sends the rest of its track on the next', async () => {
  await goOnDuty();
  const before = (await desk('history')).length;
  network.offline = true;
  await beats(10, { speed: 12 });
  const now = Date.now();
  jest.setSystemTime(Date.parse(app.device.store.getState().snapshot.duty.current.end));
  await deliverPosition(place);
  expect(phone.locating).toBeNull();
  network.offline = false;
  jest.setSystemTime(now);
  await goOnDuty();
  await beats(6);
  expect((await desk('history')).length - before).toBeGreaterThanOrEqual(10);
});

test('a shift that the desk has lengthened outlasts a lost report', async () => {
  await goOnDuty();
  await beats(2);
  const end = Date.parse(app.device.store.getState().snapshot.duty.current.end);
  await desk('endShiftAt', new Date(end + HOUR).toISOString());
  jest.setSystemTime(end);
  await beats(2);
  network.offline = true;
  await beats(2);
  network.offline = false;
  expect(phone.locating).not.toBeNull();
});

test('signing out stops the ring and the sharing, and clears the tray', async () => {
  await goOnDuty();
  await desk('assign', PATIENT);
  await beats(2);
  expect(phone.looping.size).toBe(1);
  await app.signOut();
  expect([phone.locating, phone.looping.size, phone.tray.size]).toEqual([null, 0, 0]);
});
