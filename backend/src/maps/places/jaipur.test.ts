import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { namedFeaturesIn } from '../../testing/namedFeatures';
import { finderOver } from './finder';
import { buildMapPlaces } from './mapPlaces';
import { loadBundledPlaces } from './placeIndex';

const folder = process.env.AMBUFLEET_TEST_DATA;
const NEWER_TAGS = ['station', 'beds', 'wikidata', 'wikipedia'];

function asLastRelease({ lat, lon, tags }) {
  return {
    lat,
    lon,
    tags: Object.fromEntries(Object.entries(tags).filter(([tag]) => !NEWER_TAGS.includes(tag))),
  };
}

describe.skipIf(!folder).each([
  ['Jaipur', (feature) => feature],
  ['Jaipur as the last release imported it', asLastRelease],
])('%s', (_, stored) => {
  let finder, search;
  beforeAll(async () => {
    const features = await namedFeaturesIn(path.join(folder, 'jaipur.osm.pbf'));
    finder = finderOver(await loadBundledPlaces(), buildMapPlaces(features.map(stored)));
    const home = finder.findCity('Jaipur');
    const [near] = finder.search('Vaishali Nagar', { home });
    search = (typed) => finder.search(typed, { near, home })[0];
  }, 180_000);

  test.each([
    ['sms hospital', /^Sawai Man Singh Hospital/],
    ['Sanganer thana', /^Sanganer/],
    ['Ramganj chaupar ke paas', /^Ramganj/],
    ['Mansarovar VT road chauraha', /^VT Road.*Mansarovar/],
    ['Amrapali circle Vaishali', /^Amrapali circle/],
    ['Gopalpura puliya ke neeche', /^Gopalpura/],
    ['fortis hospital emergency', /^Fortis Escorts Hospital,/],
    ['durgapura railway station', /^Durgapura railway station/],
    ['gandhi nagar', /^Gandhi Nagar.*Jaipur/],
    ['वैशाली नगर जयपुर', /^Vaishali Nagar/],
    ['gautam hospital civil lines', /^Gautam Hospital/],
    ['partap nagar', /^Pratap Nagar/],
    ['sector 5 malviya nagar', /^Malviya Nagar/],
    ['Chitrakoot - Sector 3, Jaipur, Rajasthan, India', /^Chitrakoot - Sector 3/],
  ])('"%s" finds %s', (typed, address) => {
    expect(search(typed)).toMatchObject({
      address: expect.stringMatching(address),
      ambiguous: typed === 'partap nagar',
      far: null,
    });
  });

  test.each(['Mansarovar', 'Malviya Nagar'])('a pickup at %s is named so', (name) => {
    expect(finder.locality(search(name)).name).toBe(name);
  });
});
