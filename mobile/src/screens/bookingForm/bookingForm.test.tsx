import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { eraseAtSignOut, idsKeptOnDevice } from '../../data/offline/allowList';
import { Refusal } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/render';
import { ID, pageOf, sampleBooking, sampleProfile } from '../../testing/samples';
import { BookingSavedScreen } from './BookingSavedScreen';
import { NewBookingScreen } from './NewBookingScreen';
import { landingIndex } from './stops/useRowDrag';

jest.mock('../../map/MapCanvas', () => ({ MapCanvas: () => null }));

const QUOTE = {
  ...{
    routeKm: 25,
    routePolyline: '',
    source: 'road',
    legs: [{ km: 25, minutes: 68 }],
    estimateReason: null,
  },
  rateCards: [
    { id: ID, vehicleType: 'BLS', baseFare: 100_000, includedKm: 10, perKm: 2000, waitingPerMin: 0 },
  ],
  fixedPrices: [],
};

const GATES = { Fortis: 'Gate 2', Shalby: 'East ramp' };
const ANSWERS = {
  'GET /hospitals': pageOf(),
  'GET /extras': pageOf(),
  'GET /places': ({ query: { q } }) => ({
    notice: null,
    items: q
      ? [
          {
            name: q,
            address: `${q}, Jaipur`,
            lat: q.charCodeAt(0) - 50,
            lon: 75,
            kind: 'locality',
            directions: GATES[q],
          },
        ]
      : [],
  }),
  'POST /quotes': QUOTE,
};

function openForm(answers = {}, params = {}) {
  const requests = renderScreen(<NewBookingScreen />, {
    role: 'dispatcher',
    params,
    answers: { ...ANSWERS, ...answers },
  });
  return (call) => requests.filter((request) => request.call === call);
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const valueOf = (label) => screen.getByLabelText(label).props.value;
const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save booking' }));

async function choosePlace(label, text) {
  await type(label, text);
  fireEvent.press(await screen.findByText(text));
}

beforeEach(() => AsyncStorage.clear());

test('a phone finds both stops, shows the fare, and sends nothing more until a lost save is settled', async () => {
  let settled = new Refusal(0);
  const sent = openForm({ 'POST /bookings': new Refusal(0), 'POST /bookings/settle': () => settled });
  await choosePlace('Pickup', 'Bani Park');
  await choosePlace('Drop', 'Amer');
  await screen.findAllByText('₹1,300');

  save();
  await screen.findByText('Perhaps not saved');
  save();
  await waitFor(() => expect(sent('POST /bookings/settle')).not.toEqual([]));
  await screen.findByText('Perhaps not saved');
  const [first, ...more] = sent('POST /bookings');
  expect(more).toEqual([]);
  expect(sent('POST /bookings/settle')[0].body.key).toBe(first.headers['Idempotency-Key']);

  settled = { items: [] };
  save();
  await waitFor(() => expect(sent('POST /bookings')).toHaveLength(2));
  await screen.findByText('Perhaps not saved');
  expect(sent('POST /bookings')[1].body.stops).toMatchObject([
    { kind: 'pickup', address: 'Bani Park, Jaipur', boards: true },
    { kind: 'drop', address: 'Amer, Jaipur' },
  ]);
});

test("a saved place's directions leave with it, and the caller's own words stay", async () => {
  openForm();
  await choosePlace('Drop', 'Fortis');
  await choosePlace('Drop', 'Shalby');
  expect(valueOf('Directions for Drop')).toBe('East ramp');
  await choosePlace('Drop', 'Amer');
  expect(valueOf('Directions for Drop')).toBe('');
  fireEvent.press(screen.getByText('Put back'));
  await choosePlace('Drop', 'Bani Park');
  expect(valueOf('Directions for Drop')).toBe('East ramp');
});

test.each([
  ['ALS', 'BLS'],
  ['BLS', 'ALS'],
])('an earlier patient leaves a chosen %s and a typed age alone', async (chosen, vehicleType) => {
  const patient = sampleBooking({
    bookingId: ID,
    trips: 1,
    patientName: 'Kamla Devi',
    patientAge: 70,
    vehicleType,
  });
  openForm({ 'POST /intake/patients': { items: [patient] } });
  await type('Age', '72');
  fireEvent.press(screen.getByText(chosen));
  await type('Phone', '9829012345');
  fireEvent.press(await screen.findByText('Kamla Devi · 70'));
  await screen.findByDisplayValue('Kamla Devi');
  expect(valueOf('Age')).toBe('72');
  expect(screen.getByRole('radio', { name: new RegExp(`^${chosen}`) })).toBeChecked();
});

test("the first release's draft opens, and its lost save takes the changes typed since", async () => {
  const booking = sampleBooking({ status: 'pending', version: 1 });
  const places = [26.9, 27].map((lat) => ({ address: `At ${lat}`, lat, lon: 75, approximate: false }));
  const values = {
    ...{ patientPhone: '98290 12345', patientName: 'Typed since', patientAge: null, patientSex: 'unknown' },
    ...{ condition: '', vehicleType: 'BLS', hospitalId: null, referralSource: '', manualKm: null },
    ...{ when: 'now', scheduledAt: '', weekdays: [], until: '' },
    stops: places.map((place) => ({
      key: place.address,
      text: place.address,
      place,
      directions: '',
      boards: false,
    })),
  };
  const stops = places.map((place, at) => ({
    ...place,
    kind: at ? 'drop' : 'pickup',
    directions: null,
    boards: !at,
  }));
  const sentFirst = { ...values, patientPhone: '+919829012345', patientName: null, scheduledAt: null, stops };
  const unanswered = { key: 'first', submission: { booking: sentFirst, repeat: null } };
  const name = `${sampleProfile('dispatcher').user.id} New booking `;
  await AsyncStorage.setItem(
    'bookingDraft',
    JSON.stringify({ [name]: { values, unanswered, savedAt: Date.now() } }),
  );

  openForm();
  await screen.findByRole('button', { name: /^Resume Typed since · perhaps saved/ });
  expect(valueOf('Phone')).toBe('');
  screen.unmount();

  const [draft] = await idsKeptOnDevice('bookingDraft');
  const sent = openForm(
    {
      'POST /bookings/settle': ({ body }) => ({ items: body.key === 'first' ? [booking] : [] }),
      [`GET /bookings/${ID}`]: booking,
      [`PATCH /bookings/${ID}`]: new Refusal(0),
    },
    { draft },
  );
  await screen.findByText(`Saved as ${booking.number}`);
  expect(screen.getByText('Patient name: Typed since')).toBeOnTheScreen();
  save();
  await screen.findByText('Perhaps not saved');
  expect(sent(`PATCH /bookings/${ID}`)[0].body).toMatchObject({ patientName: 'Typed since', version: 1 });
  expect(sent('POST /bookings')).toEqual([]);

  await eraseAtSignOut();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'Typed since',
  );
});

test('the saved page shows the code and offers the share sheet', async () => {
  renderScreen(<BookingSavedScreen />, {
    params: { id: ID },
    answers: { [`GET /bookings/${ID}`]: sampleBooking({ code: '0417' }) },
  });
  expect(await screen.findByText('0417')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share message' })).toBeOnTheScreen();
});

test.each([
  [0, 40, 0],
  [0, 60, 1],
  [0, 210, 2],
  [0, 9000, 2],
  [2, -60, 1],
  [2, -9000, 0],
])('row %i dragged by %i lands at %i', (from, offset, to) => {
  expect(landingIndex([100, 100, 200], from, offset)).toBe(to);
});
