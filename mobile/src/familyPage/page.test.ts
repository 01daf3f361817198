import { roadAhead } from './roadAhead';
import { storyOf } from './story';

const now = '2027-01-06T04:30:00.000Z';
const coming = (eta, fields?) => ({
  status: 'dispatched',
  arrival: {
    to: 'pickup',
    arrivedAt: null,
    eta: eta && { km: 3, source: 'road', oldFixAt: null, ...eta },
    ...fields,
  },
});

it.each([
  [
    { status: 'pending', waitsFor: 'its_time', scheduledAt: '2027-01-06T19:00:00Z' },
    { figure: '12:30 am', detail: expect.stringContaining('7 January') },
  ],
  [coming(null), { stage: 'coming', figure: '' }],
  [coming({ minutes: 0 }), { figure: '1 min' }],
  [coming({ minutes: 125 }), { figure: '2 h 5 min', detail: 'about 12:05 pm · 3 km', caution: '' }],
  [
    coming({ minutes: 60, oldFixAt: '2027-01-06T04:20:00Z' }),
    { figure: '1 h', caution: expect.stringContaining('9:50 am') },
  ],
  [coming({ minutes: 0 }, { arrivedAt: now }), { stage: 'here', figure: '' }],
  // Its ETA is to the drop, which would be read as the wait for the relief.
  [
    { ...coming({ minutes: 40 }, { to: 'drop' }), isRelief: true },
    { stage: 'relief', figure: '' },
  ],
  [{ status: 'cancelled' }, { stage: 'cancelled', stepsReached: 0 }],
])('tells the family of %j in Indian time', (view, story) => {
  expect(storyOf({ number: 'B-000001', now, ...view }, 'en')).toMatchObject(story);
});

it('draws only the road still to drive, and none once the vehicle has left it', () => {
  const road = [
    { lat: 26, lon: 75 },
    { lat: 26.01, lon: 75 },
    { lat: 26.01, lon: 75.02 },
  ];
  expect(roadAhead(road, { lat: 26.0102, lon: 75.01 })).toEqual([
    { lat: 26.01, lon: expect.closeTo(75.01, 6) },
    road[2],
  ]);
  expect(roadAhead(road, { lat: 26.005, lon: 75.01 })).toEqual([]);
});
