import { encodePolyline } from '@ambufleet/core/polyline';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { directionsLinks } from './handOff';
import { roadAhead } from './roadAhead';

const line = [26, 26.05, 26.1, 26.05, 26].map((lat, step) => ({ lat, lon: 75 + step / 10 }));
const LEFT = Date.UTC(2027, 0, 1);
const [pickup, drop] = [
  { ...line[0], seq: 1, address: 'Home', leftAt: toIso(LEFT) },
  { ...line[4], seq: 2, address: 'Hospital' },
];
const trip = {
  stops: [pickup, drop],
  routePolyline: encodePolyline(line),
  road: { name: 'Amer', from: line[0], to: line[4], through: { ...line[2], heading: 90 } },
};

test.each([
  ['on the way to the pickup', pickup, line[1], 0, false],
  ['before the waypoint', drop, line[1], 20, true],
  ['past the waypoint', drop, line[3], 20, false],
  ['on setting out, with no position', drop, null, 1, true],
  ['later, with no position', drop, null, 20, false],
])('Navigate on a chosen road %s', (_, stop, position, minutes, hasWaypoint) => {
  const through = roadAhead(trip, stop, position, LEFT + minutes * MINUTE)?.through;
  const [link] = directionsLinks({ ...stop, through }, 'android', false);
  expect(link.includes('&waypoints=26.100000%2C75.200000')).toBe(hasWaypoint);
});
