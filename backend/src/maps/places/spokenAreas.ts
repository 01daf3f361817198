import { distanceKm, type Point } from '@ambufleet/core/geo';
import type { NamedFeature } from '../types';
import { readAddress, type Token } from './address';
import { groupBy, middleOf, radiusHolding } from './bundledData';
import { isTown, KINDS } from './kinds';
import type { MapEntry } from './mapEntries';
import { ramp } from './nearness';
import type { NamedPoint } from './pointTree';
import {
  isAreaWord,
  isCrossingWord,
  isGroundsWord,
  isNumbered,
  isStreetWord,
  lastSoundOf,
  looseKey,
} from './words';

// Many a well-known locality has no point on the map, yet dozens of places there give it in their address.

interface Citation extends Point {
  name: string;
  kind: 'locality' | 'street' | 'landmark';
  /** It ends in a word such as Nagar or Road, so even one citation is of a place. */
  isPlain: boolean;
}

const ADDRESS_TAGS = ['full', 'street', 'place', 'suburb', 'neighbourhood', 'locality'].map(
  (part) => `addr:${part}`,
);
const TOWN_TAGS = ['addr:city', 'addr:district', 'addr:state'];
/** Citations this near each other are of one place, and so is a namesake on the map. */
const TOGETHER_KM = 3;
/** Beyond this, a namesake is in another town. */
const SAME_TOWN_KM = 30;
/** Addresses are often pinned in the wrong place, so a second place of one name needs this much. */
const NAMESAKE = { citations: 3, shareOfFirst: 0.25 };
/** Enough citations to name a position by, and to earn all of `MOST_RENOWN`. */
const CITED = { known: 3, livedIn: 5, renowned: 20 };
const MOST_RENOWN = 0.04;
/** Until it is `known`, a place that only addresses speak of stands below one on the map. */
const HEARSAY = -0.04;
const SHARE_IN_REACH = 0.8;
/** A few stray pins do not make a colony a township: its area grows only with its citations. */
const REACH_OF_ONE_KM = 0.45;
/** Any further out, in reaches of the locality, an address is taken to be pinned in the wrong place. */
const OUTSKIRTS_REACHES = 3.5;
const MOST_MIDDLES_TRIED = 40;

function withoutNumbering(tokens: Token[]): Token[] {
  const isNumbering = ({ role, sound }: Token) => role === 'label' || isNumbered(sound);
  const first = tokens.findIndex((token) => !isNumbering(token));
  const end = tokens.findIndex((token, at) => at > first && isNumbering(token));
  return tokens.slice(first, end < 0 ? undefined : end);
}

/** In a name, only what follows a comma or goes with a sector's number is an address. */
function citationsIn(text: string, isName: boolean): Omit<Citation, keyof Point>[] {
  const { tokens, clauses } = readAddress(text);
  return clauses.flatMap(({ from, to, isBeside }) => {
    const words = tokens.slice(from, to).filter(({ role }) => role !== 'house');
    const isDivided = words.some(({ role }) => role === 'label');
    const readings = [
      ...(isName && from === 0 ? [] : [words]),
      ...(isDivided ? [withoutNumbering(words)] : []),
    ];
    return readings.flatMap((reading) => {
      const last = reading.at(-1);
      if (!last || !reading.some(({ role }) => role === 'name')) return [];
      const isSpot = isBeside || (last.role === 'kind' && !isAreaWord(last.sound));
      const kind = isStreetWord(last.sound) ? 'street' : isSpot ? 'landmark' : 'locality';
      const isPlain =
        isCrossingWord(last.sound) || (!isBeside && (kind === 'street' || isAreaWord(last.sound)));
      return isBeside && !isPlain
        ? []
        : [{ name: text.slice(reading[0]!.start, last.end), kind, isPlain } as const];
    });
  });
}

function citationsOf({ tags, lat, lon }: NamedFeature): Citation[] {
  const isStreet = tags.highway && tags.highway !== 'bus_stop';
  const cited = [
    ...ADDRESS_TAGS.flatMap((tag) => (tags[tag] ? citationsIn(tags[tag], false) : [])),
    ...(tags.name && !isStreet && /[,\d(-]/.test(tags.name) ? citationsIn(tags.name, true) : []),
  ];
  return [...new Map(cited.map((citation) => [citation.name, { ...citation, lat, lon }])).values()];
}

/** Cuts wherever no cluster could reach across, so that a name cited in every town of a state stays cheap. */
function inBands(citations: Citation[], axis: keyof Point): Citation[][] {
  const bandOf = new Map<Citation, number>();
  let band = 0;
  citations
    .toSorted((a, b) => a[axis] - b[axis])
    .forEach((citation, at, sorted) => {
      const before = sorted[at - 1] ?? citation;
      if (distanceKm(before, { ...before, [axis]: citation[axis] }) > TOGETHER_KM) band++;
      bandOf.set(citation, band);
    });
  return [...groupBy(citations, (citation) => bandOf.get(citation)).values()];
}

/** The largest first. */
function clustersOf(citations: Citation[]): Citation[][] {
  const order = new Map(citations.map((citation, at) => [citation, at]));
  return inBands(citations, 'lat')
    .flatMap((band) => inBands(band, 'lon'))
    .flatMap(gather)
    .sort((a, b) => b.length - a.length || order.get(a[0]!)! - order.get(b[0]!)!);
}

function gather(citations: Citation[]): Citation[][] {
  const clusters: Citation[][] = [];
  const rest = new Set(citations);
  while (rest.size > 0) {
    const all = [...rest];
    const densest = all
      .filter((_, at) => at % Math.ceil(all.length / MOST_MIDDLES_TRIED) === 0)
      .map((middle) => all.filter((other) => distanceKm(middle, other) < TOGETHER_KM))
      .reduce((best, cluster) => (cluster.length > best.length ? cluster : best));
    clusters.push(densest);
    for (const citation of densest) rest.delete(citation);
  }
  return clusters;
}

function usualSpelling(cluster: Citation[]): Citation {
  return [...groupBy(cluster, ({ name }) => name).values()].sort((a, b) => b.length - a.length)[0]![0]!;
}

/** A township grows along its roads, far beyond any circle around its middle. */
function outskirtsOf(locality: Required<NamedPoint>, citations: Citation[]): MapEntry[] {
  const { name } = locality;
  const { reachKm } = KINDS.outskirts;
  const outskirts: MapEntry[] = [];
  for (const { lat, lon } of citations) {
    const km = distanceKm(locality, { lat, lon });
    if (km < locality.reachKm || km > OUTSKIRTS_REACHES * locality.reachKm) continue;
    if (outskirts.every((other) => distanceKm(other, { lat, lon }) > reachKm))
      outskirts.push({
        lat,
        lon,
        name,
        kind: 'outskirts',
        area: '',
        otherNames: [],
        renown: HEARSAY,
        reachKm,
        lengthKm: 0,
      });
  }
  return outskirts;
}

/** The map's entries with the size and renown that addresses give them, and the places that only addresses name. */
export function withSpokenAreas(entries: readonly MapEntry[], features: readonly NamedFeature[]): MapEntry[] {
  const all = entries.map((entry) => ({ ...entry }));
  const mapped = groupBy(all, ({ name }) => looseKey(name));
  const asTown = groupBy(
    features.flatMap(({ tags }) => TOWN_TAGS.flatMap((tag) => tags[tag] ?? [])),
    looseKey,
  );

  for (const [key, citations] of groupBy(features.flatMap(citationsOf), ({ name }) => looseKey(name))) {
    if ((asTown.get(key)?.length ?? 0) >= citations.length) continue;
    const namesakes = mapped.get(key) ?? [];
    const accepted: (Point & { count: number })[] = [];
    for (const cluster of clustersOf(citations)) {
      const middle = middleOf(cluster);
      const within = (km: number) => (other: Point) => distanceKm(other, middle) < km;
      const { name, kind: citedAs, isPlain } = usualSpelling(cluster);
      // So many do not live in a park: Raja Park is a locality.
      const kind = isGroundsWord(lastSoundOf(name)) && cluster.length >= CITED.livedIn ? 'locality' : citedAs;
      const inTown = namesakes.filter(within(SAME_TOWN_KM));
      if (inTown.some(isTown) || accepted.some(within(2 * TOGETHER_KM))) continue;
      const first = accepted.find(within(SAME_TOWN_KM));
      const needed =
        first || inTown.length > 0
          ? Math.max(NAMESAKE.citations, NAMESAKE.shareOfFirst * (first?.count ?? 0))
          : isPlain
            ? 1
            : 2;
      if (cluster.length < needed) continue;
      accepted.push({ ...middle, count: cluster.length });

      const renown =
        cluster.length < CITED.known ? HEARSAY : MOST_RENOWN * ramp(cluster.length, 0, CITED.renowned);
      const reachFrom = (centre: Point) =>
        Math.min(radiusHolding(SHARE_IN_REACH, cluster, centre), REACH_OF_ONE_KM * Math.sqrt(cluster.length));
      const reachKm = Math.max(KINDS[kind].reachKm, reachFrom(middle));
      const twins = inTown
        .filter(within(TOGETHER_KM + reachKm))
        .filter(
          (twin) =>
            kind !== 'locality' ||
            twin.kind === kind ||
            (twin.kind === 'landmark' && reachKm === KINDS.locality.reachKm),
        );
      if (twins.length === 0)
        all.push({ ...middle, name, kind, area: '', otherNames: [], renown, reachKm, lengthKm: 2 * reachKm });
      if (kind === 'locality')
        all.push(...outskirtsOf({ name, ...(twins[0] ?? middle), reachKm }, citations));
      for (const twin of twins) {
        twin.renown += renown;
        if (twin.kind !== 'street') twin.reachKm = Math.max(twin.reachKm, reachFrom(twin));
      }
    }
  }
  return all;
}
