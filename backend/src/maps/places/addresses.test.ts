import { distanceKm } from '@ambufleet/core/geo';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { finderOver } from './finder';
import { buildGazetteer } from './gazetteer';
import { buildMapPlaces } from './mapPlaces';
import { loadBundledPlaces } from './placeIndex';

// An invented map, in km from the middle of Nagpur.
const home = { lat: 21.146, lon: 79.085 };
const at = (north, east, tags, span) => ({
  lat: home.lat + north / 111,
  lon: home.lon + east / 104,
  tags,
  span,
});
const cited = (north, east, address) =>
  at(north, east, { name: 'Kiosk', shop: 'kiosk', 'addr:full': address, 'addr:postcode': '440099' });

const MAP = {
  kesar: at(5, 0, { name: 'Kesarwadi', place: 'suburb' }),
  tilvan: at(-5, 0, { name: 'Tilvan Nagar', place: 'suburb' }),
  dhruv: at(0, 8, { name: 'Dhruvpura', place: 'suburb' }),
  gandhi: at(0, -8, { name: 'Gandhi Nagar', place: 'neighbourhood' }),
  eastMoru: at(9, 9, { name: 'Moru Colony', place: 'neighbourhood' }),
  westMoru: at(-5, -1, { name: 'Moru Colony', place: 'neighbourhood' }),
  sector3: at(5.9, 0, { name: 'Kesarwadi - Sector 3', place: 'neighbourhood' }),
  sector9: at(5, 0.9, { name: 'Kesarwadi - Sector 9', place: 'neighbourhood' }),
  kesarTemple: at(5.3, 0.3, { name: 'Shiv Mandir', amenity: 'place_of_worship' }),
  tilvanTemple: at(-5.3, 0.3, { name: 'Shiv Mandir', amenity: 'place_of_worship' }),
  police: at(4.5, 0, { name: 'Kesarwadi Police Station', amenity: 'police' }),
  station: at(0.6, 8, { name: 'Dhruvpura', railway: 'station' }),
  metro: at(0, 0, { name: 'Railway Station', railway: 'station', station: 'subway' }),
  circle: at(-4.5, 0.4, { name: 'Zorba Circle', place: 'locality' }),
  teaching: at(3, 6, { name: 'Raja Veer Mohan Hospital', amenity: 'hospital', emergency: 'yes' }, 400),
  namesake: at(0.5, 0, { name: 'RVM Hospital', amenity: 'hospital' }),
  quillon: at(-2, 5, { name: 'Quillon Escorts Hospital', amenity: 'hospital' }),
  ramp: at(3, 6.2, { name: 'Emergency', highway: 'service' }, 60),
  northLotus: at(8, -4, { name: 'Lotus Hospital', amenity: 'hospital' }),
  southLotus: at(-9, 4, { name: 'Lotus Hospital', amenity: 'hospital' }),
  highway: at(2, -4, { name: 'Xanthi Road', highway: 'primary' }, 3000),
  lane: at(2, 2, { name: 'Pipal Lane', highway: 'residential' }, 120),
  hindiOnly: at(-2, -5, { 'name:hi': 'चंपक धर्मशाला', building: 'yes' }),
  mission: at(7, 5, { name: 'Corvin Mission Hospital', amenity: 'hospital' }),
  eyes: at(-5.2, 0.6, { name: 'Belmor Eye Hospital', amenity: 'hospital' }),
  mall: at(1, -2, { name: 'City Pulse Mall', shop: 'mall' }),
  vaishali: at(-3, -9, { name: 'Vaishali Nagar', place: 'suburb' }),
  fertility: at(-3.3, -9, { name: 'Orvix Fertility and Mother Care', amenity: 'hospital' }),
  colony: at(0.3, -8, { name: 'Nerul Colony', place: 'neighbourhood' }),
  village: at(26, 0, { name: 'Awanvel', place: 'village' }),
  trade: at(1, 3, { name: 'Grand Trade Palace', shop: 'mall' }),
  initialled: at(-1, 6, { name: 'J. K. Tolvar Hospital', amenity: 'hospital' }),
  clock: at(1, 1, { name: 'Clock Tower', amenity: 'clock' }),
  health: at(26.4, 0, { name: 'PHC Awanvel', healthcare: 'centre' }),
  lamps: at(-1, -1, { name: 'Paanch Kuvan', highway: 'bus_stop' }),
  shrine: at(-7, 7, { name: 'Molaji Mandir', amenity: 'place_of_worship' }),
  yarvik: at(-8, -3, { name: 'Yarvik Hospital, Nagpur', alt_name: 'Yarvik Hospital', amenity: 'hospital' }),
  fourthLane: at(4, -6, { name: 'Lane No 4', highway: 'residential' }, 120),
  tank: at(6, -7, { name: 'Pani ki Tanki', building: 'yes' }),
  // No point is named Velmora, but these addresses say where it is.
  velmora: cited(-10, -8, '4, Velmora, Nagpur'),
  velmoraNorth: cited(-9, -8, 'Sector 2, Velmora'),
  velmoraSouth: cited(-11, -8, 'Near the tank, Velmora'),
};

let bundled, finder;
const search = (typed, options) => finder.search(typed, { home, ...options });
const keyOf = (found) => Object.keys(MAP).find((key) => distanceKm(MAP[key], found) < 0.01);
beforeAll(async () => {
  bundled = await loadBundledPlaces();
  finder = finderOver(bundled, buildMapPlaces(Object.values(MAP)));
});

test.each([
  ['shiv mandir tilvan nagar', 'tilvanTemple', false, null],
  ['kesarwadi shiv temple', 'kesarTemple', false, null],
  ['shiv mandir dhruvpura', 'dhruv', true, 'shiv mandir'],
  ['Kesarwadi - Sector 3, Nagpur, Maharashtra, India', 'sector3', true, null],
  ['sector 9 kesarwadi', 'sector9', true, null],
  ['9 kesarwadi', 'kesar', true, '9'],
  ['sector 9 tilvan nagar', 'tilvan', true, 'sector 9'],
  ['Flat 3, Shanti Apartments, Tilvan Nagar', 'tilvan', true, 'Flat 3, Shanti Apartments'],
  ['dhruvpura railway station', 'station', false, null],
  ['quillon hospital emergency', 'quillon', false, 'emergency'],
  ['rvm hospital', 'teaching', false, null],
  ['आरवीएम अस्पताल', 'teaching', false, null],
  ['kesarwadi thana', 'police', false, null],
  ['केसरवाड़ी थाने के पीछे', 'police', false, 'केसरवाड़ी थाने के पीछे'],
  ['zorba chauraha tilvan, jaldi aao', 'circle', false, null],
  ['dhruvpura puliya ke neeche', 'dhruv', true, 'dhruvpura puliya ke neeche'],
  ['gandhi nagar', 'gandhi', true, null],
  ['xanthi road', 'highway', true, null],
  ['pipal gali', 'lane', false, null],
  ['champak dharmshala', 'hindiOnly', false, null],
  ['velmora', 'velmora', true, null],
  ['kesarwadi thane pe', 'police', false, null],
  ['cmh hospital', 'mission', false, null],
  ['belmor aankh ka aspatal tilvan nagar', 'eyes', false, null],
  ['quilon hospital', 'quillon', false, null],
  ['orvix fertility vaishali', 'fertility', false, null],
  ['Quarter no 5, Nerul Colony, Gandhi Nagar', 'colony', true, 'Quarter no 5'],
  ['awanvel tehsil kesarwadi', 'village', true, null],
  ['Awanvel, Nagpur district', 'village', true, null],
  ['ग्रैंड ट्रेड पैलेस', 'trade', false, null],
  ['जे के तोलवर अस्पताल के पास', 'initialled', false, 'जे के तोलवर अस्पताल के पास'],
  ['ghanta ghar', 'clock', false, null],
  ['awanvel prathmik swasthya kendra', 'health', false, null],
  ['5 kuvan', 'lamps', false, null],
  ['kesarwadi sector teen', 'sector3', true, null],
  ['mola ji ka mandir', 'shrine', false, null],
  ['shiv mandir kesarwari', 'kesarTemple', false, null],
  ['dhruvpura station gate no 2', 'station', false, 'gate no 2'],
  ['zorba chowk', 'circle', false, 'chowk'],
  ['my mother collapsed at vaishali nagar', 'vaishali', true, 'my mother collapsed at'],
  ['440099', 'velmora', true, null],
])('"%s" is %s', (typed, key, approximate, leftover) => {
  const [first] = search(typed);
  expect({ ...first, key: keyOf(first) }).toMatchObject({
    key,
    approximate,
    leftover,
    ambiguous: false,
    far: null,
  });
});

test('far-apart namesakes are marked and read differently, until something tells them apart', () => {
  for (const typed of ['moru colony', 'lotus hospital']) {
    const [first, second] = search(typed);
    expect([first.ambiguous, second.ambiguous]).toEqual([true, true]);
    expect(first.address).not.toBe(second.address);
  }
  const [told] = search('moru colony tilvan nagar');
  expect([keyOf(told), told.ambiguous]).toEqual(['westMoru', false]);
  expect(search('Xyzzy Towers, Nagpur')[0]).toMatchObject({ kind: 'town', ambiguous: true, isGuess: true });
});

test('a rare name is offered a few km outside the locality given for it, and a bare kind is asked about', () => {
  expect(search('corvin hospital kesarwadi')[0]).toMatchObject({
    name: MAP.mission.tags.name,
    ambiguous: true,
  });
  expect(search('hospital')[0]).toMatchObject({ ambiguous: true, far: null });
});

test.each([
  ['balmer eye hospital', 'eyes'],
  ['quillon panorama', 'quillon'],
  ['wexford escorts hospital', 'quillon'],
  ['yarvik residency', 'yarvik'],
  ['gali no 4', 'fourthLane'],
  ['city pul', 'mall'],
  ['pani ki tanki ke paas', 'tank'],
])('"%s" may be missing from the map, so %s is only offered', (typed, key) => {
  const [first] = search(typed);
  expect([keyOf(first), first.ambiguous]).toEqual([key, true]);
});

test('a post office is placed by what the map names after it', () => {
  const [office] = search('khamla');
  const clinic = {
    lat: office.lat + 0.015,
    lon: office.lon,
    tags: { name: `Zenith ${office.name} Clinic`, amenity: 'clinic' },
  };
  const [placed] = finderOver(bundled, buildMapPlaces([clinic])).search('khamla', { home });
  expect([office.kind, placed.kind]).toEqual(['post_office', 'post_office']);
  expect(distanceKm(placed, clinic)).toBeLessThan(0.01);
});

test("the operator's hospital outranks a past choice, which outranks a namesake", () => {
  const choice = { ...MAP.southLotus, name: 'Lotus Hospital', kind: 'past_choice', area: '', renown: 0.08 };
  const pinned = { ...MAP.northLotus, name: 'Lotus Hospital', kind: 'hospital', area: '', renown: 0.25 };
  const first = (...own) => search('lotus hospital', { own: buildGazetteer(own) })[0];
  expect([keyOf(first(choice)), first(choice).ambiguous]).toEqual(['southLotus', false]);
  expect(first(choice, pinned)).toMatchObject({ ownIndex: 1, ambiguous: false });
});

test.each([
  ['gandhinagar gujarat', 'Gujarat'],
  ['lotus hospital pune', 'Maharashtra'],
  ['lotus hospital thane', 'Maharashtra'],
  ['bhopal railway station', 'Madhya Pradesh'],
])('"%s" names a far town, in %s', (typed, state) => {
  const [{ far }] = search(typed);
  expect(far.state).toBe(state);
  expect(far.km).toBeGreaterThan(250);
});

test('a position is named for the locality that the search gives it', () => {
  for (const name of ['Velmora', 'Kesarwadi', 'Moru Colony'])
    expect(finder.locality(search(name)[0]).name).toBe(name);
  expect(finder.locality(MAP.circle).name).toBe('Tilvan Nagar');
});

test.each([
  'https://www.waze.com/live-map/directions?to=ll.21.15%2C79.09',
  'waze.com/ul?ll=21.15,79.09&navigate=yes',
])('%s holds a position', (link) =>
  expect(search(link)).toMatchObject([{ lat: 21.15, lon: 79.09, approximate: false }]),
);

test('a house number never moves a place and is never lost, in any order and with any small talk', () => {
  const house = fc
    .tuple(fc.constantFrom('', 'B-', 'Plot no. ', 'मकान नंबर ', '12/'), fc.integer({ min: 1, max: 12 }))
    .map((parts) => parts.join(''));
  const place = fc.constantFrom(['kesarwadi'], ['shiv mandir', 'tilvan nagar'], ['sector 3', 'kesarwadi']);
  fc.assert(
    fc.property(
      house,
      place,
      fc.boolean(),
      fc.constantFrom('', ', Nagpur', ' mein jaldi bhejo'),
      (number, parts, isReversed, tail) => {
        const [first] = search(`${number}, ${(isReversed ? parts.toReversed() : parts).join(', ')}${tail}`);
        expect([keyOf(first), first.leftover]).toEqual([keyOf(search(parts.join(' '))[0]), number]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
