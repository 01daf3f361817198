import type { NearHospital } from '@ambufleet/core/api/emergencies';
import type { Place } from '@ambufleet/core/api/places';
import type { StopPoint } from '@ambufleet/core/api/routing';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import { hospitalStop } from '@ambufleet/core/hospitalStop';
import { hospitals } from '../../db/schema/hospitals';
import type { Actor, Context } from '../../http/host';
import { visibleTo } from '../../http/scope';
import { mayTakeEmergencies } from '../../maps/places/mapPlaces';
import { timeDrives } from '../../maps/routing/roadTimes';
import { hospitalTies } from '../hospitals/hospitals';
import { readOrganisation } from '../organisation/organisation';
import { ownPlacesOf } from './ownPlaces';

const MOST_OFFERED = 4;
/** The nearest in a straight line may be across a river or a railway, so more are timed than offered. */
const MOST_TIMED = 12;
const FURTHEST_KM = 100;
/** A hospital is often mapped as several buildings, and saved again at its gate. */
const SAME_GROUNDS_KM = 0.15;
const HOSPITAL_WORDS =
  /hospital|medical college|trauma|chikitsalay|aspatal|अस्पताल|चिकित्सालय|\b(aiims|chc)\b/i;

type Known = Place & { directions?: string | null };

/** A saved gate has directions, so it stands even for a hospital with a pin. */
const isSaved = ({ kind }: Place) => kind === 'saved';

/** Where the organisation has its own pin for a hospital, that one stands for it. */
function onePerGrounds(places: Known[]): Known[] {
  return places.filter(
    (place, index) => !places.slice(0, index).some((other) => distanceKm(other, place) < SAME_GROUNDS_KM),
  );
}

export async function nearestHospitals(
  { db, maps, places }: Context,
  actor: Actor,
  from: StopPoint,
): Promise<NearHospital[]> {
  const ours = (await ownPlacesOf(db).shared(actor)).filter(
    ({ name }) => HOSPITAL_WORDS.test(name) && !/^near /i.test(name) && mayTakeEmergencies(name),
  );
  const partners = await db
    .select()
    .from(hospitals)
    .where(visibleTo(actor, hospitals, hospitalTies));
  const pinned = partners
    .flatMap((hospital) => hospitalStop(hospital) ?? [])
    .filter(({ name }) => mayTakeEmergencies(name));
  const mapped = await places.hospitalsNear(from, 2 * MOST_TIMED);
  const nearest = onePerGrounds([...ours.filter(isSaved), ...pinned, ...ours, ...mapped])
    .map((place) => ({ ...place, directions: place.directions ?? null, distanceKm: distanceKm(from, place) }))
    .filter((place) => place.distanceKm <= FURTHEST_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MOST_TIMED);
  const { citySpeedKmh } = await readOrganisation(db, actor.orgId);
  const roads = await timeDrives(
    maps,
    [from],
    nearest.map(({ lat, lon }) => ({ lat, lon })),
    citySpeedKmh,
  );
  return nearest
    .map((place, index) => ({
      ...place,
      distanceKm: roundKm(place.distanceKm),
      roadKm: roads[index]?.km ?? null,
      minutes: roads[index]?.minutes ?? null,
    }))
    .sort((a, b) => (a.minutes ?? Infinity) - (b.minutes ?? Infinity) || (a.roadKm ?? 0) - (b.roadKm ?? 0))
    .slice(0, MOST_OFFERED);
}
