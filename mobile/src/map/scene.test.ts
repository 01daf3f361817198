import fc from 'fast-check';
import { frame, toPixel, toPoint } from './projection';
import { layOutMarks } from './scene';

const HOSPITAL = { lat: 26.9, lon: 75.8 };
const LIMITS = { vehicles: 60, pins: 30 };

function viewAt(zoom) {
  const middle = toPixel(HOSPITAL, zoom);
  const from = toPoint({ x: middle.x - 500, y: middle.y - 400 }, zoom);
  const to = toPoint({ x: middle.x + 500, y: middle.y + 400 }, zoom);
  return { zoom, bounds: { west: from.lon, north: from.lat, east: to.lon, south: to.lat } };
}

function vehicle(number, more = {}) {
  const regNumber = `RJ 14 PA ${1000 + number}`;
  return {
    id: `v${number}`,
    ...HOSPITAL,
    regNumber,
    type: 'BLS',
    look: 'free',
    heading: null,
    stale: false,
    alert: false,
    ...more,
  };
}

const fleetOf = (count, more = () => ({})) =>
  Array.from({ length: count }, (_, number) => vehicle(number, more(number)));
const draw = (vehicles, zoom, more = {}) =>
  layOutMarks({ vehicles, pins: [], stops: [], ...more }, viewAt(zoom), LIMITS);
const names = ({ marks }) => marks.map(({ name }) => name);

test('vehicles that touch cluster with their counts when zoomed out', () => {
  const fleet = fleetOf(6, (number) => ({ look: number < 2 ? 'busy' : 'free', stale: number === 5 }));
  expect(names(draw(fleet, 12))).toEqual(['6 vehicles: 3 free, 2 on trip']);
});

test('a stack at a hospital fans out when zoomed in, each vehicle tethered to its spot', () => {
  const { marks, tethers } = draw(fleetOf(12), 16);
  const spots = marks.map((mark) => toPixel(mark, 16));
  const gaps = spots.flatMap((one, index) =>
    spots.slice(index + 1).map((other) => Math.hypot(one.x - other.x, one.y - other.y)),
  );
  expect(marks).toHaveLength(12);
  expect(Math.min(...gaps)).toBeGreaterThan(38);
  expect(tethers).toHaveLength(11);
  for (const { points } of tethers) expect(points[0]).toMatchObject(HOSPITAL);
});

test('a vehicle with an alert, and the chosen one, stand clear of the cluster that they are in', () => {
  const drawn = draw(
    fleetOf(500, (number) => ({ alert: number === 7 })),
    9,
    { selectedVehicleId: 'v8' },
  );
  expect(names(drawn)).toEqual([
    'RJ 14 PA 1008, BLS, Free',
    'RJ 14 PA 1007, BLS, Free, has an alert',
    '498 vehicles: 498 free, 0 on trip',
  ]);
  expect(new Set(drawn.marks.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(3);
});

test('every vehicle in view is drawn exactly once, within the limit, and no alert is mixed with quiet vehicles', () => {
  const spot = fc.record({
    x: fc.integer({ min: -490, max: 490 }),
    y: fc.integer({ min: -390, max: 390 }),
    alert: fc.boolean(),
  });
  const spots = fc.array(spot, { maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(spots, fc.integer({ min: 40, max: 190 }), (places, tenths) => {
      const zoom = tenths / 10;
      const middle = toPixel(HOSPITAL, zoom);
      const fleet = places.map(({ x, y, alert }, number) =>
        vehicle(number, { ...toPoint({ x: middle.x + x, y: middle.y + y }, zoom), alert }),
      );
      const groups = draw(fleet, zoom).marks.map(({ target }) =>
        target.kind === 'cluster' ? target.members() : fleet.filter(({ id }) => id === target.id),
      );
      expect(groups.length).toBeLessThanOrEqual(LIMITS.vehicles);
      expect(
        groups
          .flat()
          .map(({ id }) => id)
          .sort(),
      ).toEqual(fleet.map(({ id }) => id).sort());
      expect(groups.filter((group) => new Set(group.map(({ alert }) => alert)).size > 1)).toEqual([]);
    }),
    { seed: 4, numRuns: 40 },
  );
});

test('states differ in shape, and a stale vehicle keeps its shape but turns grey', () => {
  const svgOf = (more) => draw([vehicle(0, more)], 12).marks[0].icon.svg;
  const shapeOf = (more) => /<path d="([^"]+)"/.exec(svgOf(more))[1];
  expect(new Set(['free', 'busy', 'offline', 'maintenance'].map((look) => shapeOf({ look }))).size).toBe(4);
  expect(shapeOf({ stale: true })).toBe(shapeOf({}));
  expect(svgOf({ stale: true })).toContain('#6B7280');
  expect(svgOf({})).toContain('>1000<');
});

test('text on a pin stays text', () => {
  const pins = [{ id: 'p', ...HOSPITAL, kind: 'post', text: '<img src=x>', name: 'Post' }];
  expect(draw([], 12, { pins }).marks[0].icon.svg).not.toContain('<img');
});

test('a framed view holds its points, and one point is shown at the closest zoom', () => {
  const points = [HOSPITAL, { lat: 27.2, lon: 75.9 }];
  const { zoom } = frame(points, 400, 300, 15);
  expect(toPixel(points[0], zoom).y - toPixel(points[1], zoom).y).toBeCloseTo(300);
  expect(frame([HOSPITAL], 400, 300, 15)).toEqual({
    lat: expect.closeTo(26.9),
    lon: expect.closeTo(75.8),
    zoom: 15,
  });
});
