import type { FoundPlace } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import { hospitalStop } from '@ambufleet/core/hospitalStop';
import { SECOND } from '@ambufleet/core/time';
import { and, desc, inArray, ne, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isRemembered } from '../../db/erasers';
import { bookings } from '../../db/schema/bookings';
import { hospitals } from '../../db/schema/hospitals';
import { savedPlaces } from '../../db/schema/places';
import { queryRows, type Db } from '../../db/types';
import type { Actor, BookingChange } from '../../http/host';
import { inOrganisation, visibleTo } from '../../http/scope';
import { buildGazetteer, type Gazetteer, type SourceEntry } from '../../maps/places/gazetteer';
import { joinAddress } from '../../maps/places/surroundings';

/** A user, who finds only what their role may see, or the organisation as a whole. */
export type Seeker = Actor | { orgId: string };

export interface OwnPlace extends Omit<FoundPlace, 'distanceKm'> {
  /** For an often-used place, the latest booking that went there. */
  bookingId: string | null;
  /** Used for one patient only, so it may well be their home. */
  isPersonal: boolean;
  otherNames?: string[];
}

interface PlaceBook {
  places: OwnPlace[];
  gazetteer: Gazetteer;
  usualDrops: OwnPlace[];
}

const RECENT_BOOKINGS = 1000;
const MOST_USED = 300;
/** Added to a place's score. One patient's pin "Near City Hospital" must never be taken for the hospital. */
const RENOWN = { pinned: 0.25, used: 0.08, personal: -0.03 };
const UNPINNED = { kind: 'unpinned_hospital', renown: RENOWN.used, area: '', lat: 0, lon: 0 } as const;
/** How long another server's change takes to show. */
const FRESH_FOR = 10 * SECOND;

interface UsedStop extends Point {
  address: string;
  approximate: boolean;
  bookingId: string;
  patients: number;
  patientsDropped: number;
}

function seenBy(
  seeker: Seeker,
  table: Parameters<typeof visibleTo>[1],
  ties?: Parameters<typeof visibleTo>[2],
) {
  return 'role' in seeker ? visibleTo(seeker, table, ties) : inOrganisation(seeker, table);
}

function readUsedStops(db: Db, seeker: Seeker): Promise<UsedStop[]> {
  const { id, serial, stops, patientPhone, patientName, seriesId } = bookings;
  const recent = db
    .select({ id, serial, stops, patientPhone, patientName, seriesId })
    .from(bookings)
    .where(and(seenBy(seeker, bookings), ne(bookings.status, 'cancelled'), isRemembered))
    .orderBy(desc(serial))
    .limit(RECENT_BOOKINGS);
  return queryRows(
    db,
    sql`select stop.address, stop.lat, stop.lon, bool_or(stop.approximate) as approximate,
          (array_agg(id order by serial desc))[1] as "bookingId",
          count(distinct coalesce(patient_phone, patient_name))::int as patients,
          count(distinct coalesce(patient_phone, patient_name))
            filter (where stop.kind = 'drop')::int as "patientsDropped"
        from ${recent} recent,
          jsonb_to_recordset(stops) as stop(kind text, address text, lat float8, lon float8, approximate boolean)
        group by 1, 2, 3 having count(*) > 1
        order by "patientsDropped" desc, count(distinct coalesce(series_id, id)) desc, 1 limit ${MOST_USED}`,
  );
}

async function readHospitals(
  db: Db,
  seeker: Seeker,
): Promise<{ pinned: OwnPlace[]; unpinned: SourceEntry[] }> {
  const { id, name, place, otherNames } = hospitals;
  const rows = await db
    .select({ name, place, otherNames })
    .from(hospitals)
    .where(seenBy(seeker, hospitals, { hospitalId: id }));
  const pinned = rows.flatMap((hospital) => {
    const stop = hospitalStop(hospital);
    return stop
      ? { ...stop, otherNames: hospital.otherNames, directions: null, bookingId: null, isPersonal: false }
      : [];
  });
  const unpinned = rows
    .filter((hospital) => !hospital.place && hospital.otherNames.length > 0)
    .map((hospital) => ({ ...hospital, ...UNPINNED }));
  return { pinned, unpinned };
}

function toEntry({ name, lat, lon, kind, isPersonal, otherNames }: OwnPlace): SourceEntry {
  const entry = { name, lat, lon, otherNames, area: '' };
  if (kind !== 'used') return { ...entry, kind: 'hospital', renown: RENOWN.pinned };
  return {
    ...entry,
    kind: 'past_choice',
    renown: isPersonal || /^near /i.test(name) ? RENOWN.personal : RENOWN.used,
  };
}

async function readPlaceBook(db: Db, seeker: Seeker): Promise<PlaceBook> {
  const savedRows = await db.select().from(savedPlaces).where(seenBy(seeker, savedPlaces));
  const saved = savedRows.map(({ name, area, lat, lon, directions, approximate }) => ({
    ...{ name, lat, lon, directions, kind: 'saved', approximate, bookingId: null, isPersonal: false },
    address: joinAddress(name, area),
  }));
  const used = (await readUsedStops(db, seeker)).map(({ patients, patientsDropped, ...stop }) => ({
    isUsualDrop: patientsDropped > 1,
    place: saved.find(({ lat, lon }) => lat === stop.lat && lon === stop.lon) ?? {
      ...{ ...stop, kind: 'used', directions: null, isPersonal: patients < 2 },
      // A house number alone is no name.
      name: /^.*?\p{L}{3}[^,]*/u.exec(stop.address)?.[0] ?? stop.address,
    },
  }));
  const { pinned, unpinned } = await readHospitals(db, seeker);
  const places = [...new Set([...saved, ...pinned, ...used.map(({ place }) => place)])];
  return {
    places,
    usualDrops: [...new Set(used.flatMap(({ isUsualDrop, place }) => (isUsualDrop ? place : [])))],
    gazetteer: buildGazetteer([...places.map(toEntry), ...unpinned]),
  };
}

/** Hospitals, saved and often-used places. Use is read from bookings, so no copy of a patient's home is stored. */
function openOwnPlaces(db: Db) {
  const books = new LRUCache<string, Promise<PlaceBook>>({ max: 200, ttl: FRESH_FOR });

  function bookOf(seeker: Seeker): Promise<PlaceBook> {
    const key = `${seeker.orgId} ${'role' in seeker && seeker.role === 'hospital' ? seeker.hospitalId : ''}`;
    let book = books.get(key);
    if (!book) {
      books.set(key, (book = readPlaceBook(db, seeker)));
      book.catch(() => books.delete(key));
    }
    return book;
  }

  /** What is held in memory may be a few seconds older than an anonymising. */
  async function notErased<Found extends Partial<OwnPlace>>(places: Found[]): Promise<Found[]> {
    const ids = places.flatMap(({ bookingId }) => bookingId ?? []);
    if (ids.length === 0) return places;
    const kept = await db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(inArray(bookings.id, ids), isRemembered));
    return places.filter(({ bookingId }) => !bookingId || kept.some(({ id }) => id === bookingId));
  }

  return {
    bookOf,
    notErased,

    forget(orgId: string): void {
      for (const key of [...books.keys()]) if (key.startsWith(orgId)) books.delete(key);
    },

    async usualDrops(actor: Actor, limit: number): Promise<OwnPlace[]> {
      return notErased((await bookOf(actor)).usualDrops.slice(0, limit));
    },

    /** Saved places and usual drops: none is one patient's own. */
    async shared(actor: Actor): Promise<OwnPlace[]> {
      const { places, usualDrops } = await bookOf(actor);
      return notErased(places.filter((place) => place.kind === 'saved' || usualDrops.includes(place)));
    },
  };
}

export type OwnPlaces = ReturnType<typeof openOwnPlaces>;

const opened = new WeakMap<Db, OwnPlaces>();

export function ownPlacesOf(db: Db): OwnPlaces {
  const own = opened.get(db) ?? openOwnPlaces(db);
  opened.set(db, own);
  return own;
}

export function refreshOwnPlaces({ context, before, after }: BookingChange): void {
  if (before?.version !== after.version) ownPlacesOf(context.db).forget(after.orgId);
}
