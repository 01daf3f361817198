import { encodePolyline } from '@ambufleet/core/polyline';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useReplays } from '../../../data/queries/parking';
import { fakeServer, Refusal } from '../../../testing/fakeServer';
import { renderScreen } from '../../../testing/render';
import { colorOn, resolutionAt, scaleOf, SHADES } from './scale';
import { useDemandLayer } from './useDemandLayer';
import { movesNote } from './wording';

const outline = encodePolyline([
  { lat: 26.9, lon: 75.8 },
  { lat: 26.91, lon: 75.8 },
  { lat: 26.9, lon: 75.81 },
]);
const cell = { id: '883da218d1fffff', lat: 26.9, lon: 75.8, count: 40, outline };
const area = {
  ...cell,
  name: 'Bani Park',
  countBefore: 32,
  byHour: Array(24).fill(1),
  medianMinutes: 8,
  p90Minutes: 14,
  unserved: 2,
};

test('draws a hexagon for each cell, and opens its details', async () => {
  const drawn = jest.fn();
  function Layer() {
    const { map, panel } = useDemandLayer({ active: true, viewport: null, fleet: [] });
    drawn(map.areas);
    return panel;
  }
  const recorded = { from: '2026-12-01T00:00:00Z', to: '2027-01-01T00:00:00Z' };
  await renderScreen(<Layer />, {
    role: 'dispatcher',
    answers: {
      'GET /demand': { total: 40, cells: [cell], rhythm: Array(168).fill(1), view: [], recorded },
      'GET /demand/areas': { items: [area] },
      [`GET /demand/areas/${cell.id}`]: area,
      'GET /hospitals': { items: [], nextCursor: null },
    },
  });
  fireEvent.press(await screen.findByText('Bani Park'));
  expect(await screen.findByText('+25%')).toBeTruthy();
  expect(drawn.mock.lastCall[0].map(({ id, ring }) => [id, ring.length])).toEqual([
    [cell.id, 3],
    ['chosen', 3],
  ]);
});

test('one busy hospital does not wash out the other cells', () => {
  const counts = [...Array.from({ length: 99 }, (_, index) => index + 1), 50_000];
  const scale = scaleOf(counts);
  expect(new Set(counts.slice(0, -1).map((count) => colorOn(scale, count))).size).toBe(SHADES.length);
});

test('hexagons get finer with zoom, and stop at resolution 8', () => {
  expect([8, 10.5, 11.5, 20].map(resolutionAt)).toEqual([5, 7, 8, 8]);
});

test('promises a gain only for moves still to send, and only one that shows', () => {
  const move = (coverageAfter, sentAt = null) => ({ coverageBefore: 0.42, coverageAfter, sentAt });
  const sent = move(0.5, '2027-01-01T00:00:00Z');
  expect([[sent], [sent, move(0.5)], [move(0.41), move(0.41)]].map(movesNote)).toEqual([
    'That counts the move under way.',
    'With the move still to send: 42% → 50%',
    'The gain from the 2 moves still to send comes after this hour.',
  ]);
});

test('a fleet that is too large to replay does not lose the one replayed beside it', async () => {
  fakeServer({
    'GET /demand/what-if': ({ query: { vehicles } }) => (vehicles > 12 ? new Refusal(422) : { vehicles }),
  });
  const { result } = renderHook(useReplays);
  act(() => result.current.start({ parking: 'moves', weeks: 4, targetMinutes: 10 }, [10, 11, 9, 12, 13]));
  await waitFor(() => expect(result.current.run.error).toBeTruthy());
  expect(result.current.run.results.map(({ vehicles }) => vehicles)).toEqual([10, 11, 9, 12]);
});
