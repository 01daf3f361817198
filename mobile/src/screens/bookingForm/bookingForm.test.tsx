import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/render';
import { ID, pageOf, sampleBooking } from '../../testing/samples';
import { BookingSavedScreen } from './BookingSavedScreen';
import { NewBookingScreen } from './NewBookingScreen';
import { compareEdits } from './otherEdits';
import { landingIndex } from './stops/useRowDrag';
import { blankValues } from './values';

jest.mock('../../map/MapCanvas', () => ({ MapCanvas: () => null }));

const QUOTE = {
  ...{
    routeKm: 25,
    routePolyline: '',
    source: 'road',
    legs: [{ km: 25, minutes: 68 }],
    estimateReason: null,
  },
  ...{ fare: 130_000, lines: [], pendingReason: null, rateCard: null, faresByType: { BLS: 130_000 } },
};

test('a phone finds both stops, shows the fare, and retries a lost save under the same key', async () => {
  const requests = renderScreen(<NewBookingScreen />, {
    role: 'dispatcher',
    answers: {
      'GET /hospitals': pageOf(),
      'GET /places': ({ query: { q } }) => ({
        notice: null,
        items: q ? [{ name: q, address: `${q}, Jaipur`, lat: q.length, lon: 75, kind: 'locality' }] : [],
      }),
      'POST /quotes': QUOTE,
      'POST /bookings': new Refusal(0),
    },
  });
  for (const [label, text] of Object.entries({ Pickup: 'Bani Park', Drop: 'Amer' })) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    fireEvent.press(await screen.findByText(text));
  }
  await screen.findAllByText('₹1,300');

  const saves = () => requests.filter(({ call }) => call === 'POST /bookings');
  fireEvent.press(screen.getByRole('button', { name: 'Save booking' }));
  await screen.findByText('Cannot reach the server.');
  fireEvent.press(screen.getByRole('button', { name: 'Save booking' }));
  await waitFor(() => expect(saves()).toHaveLength(2));
  await screen.findByText('Cannot reach the server.');
  expect(saves()[1].headers['Idempotency-Key']).toBe(saves()[0].headers['Idempotency-Key']);
  expect(saves()[1].body.stops).toMatchObject([
    { kind: 'pickup', address: 'Bani Park, Jaipur', boards: true },
    { kind: 'drop', address: 'Amer, Jaipur' },
  ]);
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

test('two edits merge field by field, and only a clash needs a choice', () => {
  const base = blankValues(null);
  const mine = { ...base, condition: 'Mine', patientName: 'Asha' };
  const { clashes, merge } = compareEdits(base, mine, { ...base, condition: 'Theirs', patientAge: 0 });
  expect(clashes).toEqual(['Condition']);
  expect(merge('mine')).toMatchObject({ condition: 'Mine', patientName: 'Asha', patientAge: 0 });
  expect(merge('theirs')).toMatchObject({ condition: 'Theirs', patientName: 'Asha', patientAge: 0 });
});
