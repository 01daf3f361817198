import { directionsLinks, upiLink } from './handOff';

const stop = { lat: 26.9, lon: 75.81, address: 'Gate 2 & 3, #4 MI Road' };

test.each([
  ['android', 'google.navigation:q=26.9%2C75.81&mode=d'],
  ['ios', 'comgooglemaps://?daddr=26.9%2C75.81&directionsmode=driving'],
])('%s starts turn-by-turn directions to the pin, and can fall back on a web page', (system, link) => {
  const links = directionsLinks(stop, system, false);
  expect(links[0]).toBe(link);
  expect(links.at(-1)).toMatch(/^https:/);
});

test.each([
  ['location is refused', stop, true],
  ['the pin is approximate', { ...stop, approximate: true }, false],
])('directions go by address when %s', (_, destination, refused) => {
  const [page] = directionsLinks(destination, 'web', refused);
  expect(new URL(page).searchParams.get('destination')).toBe(stop.address);
});

test('a payee name cannot change the amount of a UPI link', () => {
  expect(upiLink({ upiId: 'care.108@okbank', name: 'A&am=1 Care' }, 130_050, 'B-000007')).toBe(
    'upi://pay?pa=care.108@okbank&pn=A%26am%3D1%20Care&am=1300.50&cu=INR&tn=B-000007',
  );
});
