import type { FoundPlace } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import { SECOND } from '@ambufleet/core/time';
import { and, desc, inArray, ne, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isRemembered } from '../../db/erasers';
import { bookings } from '../../db/schema/bookings';
import { savedPlaces } from '../../db/schema/places';
import { queryRows, type Db } from '../../db/types';
import type { Actor, BookingChange } from '../../http/host';
import { visibleTo } from '../../http/scope';
import { buildGazetteer, findMatches, type Gazetteer } from '../../maps/places/gazetteer';
import { phrasesOf } from '../../maps/places/nameSearch';
import { similarity } from '../../maps/places/similarity';
import { joinAddress } from '../../maps/places/surroundings';
import { plainWords, spellingOf } from '../../maps/places/words';

export interface OwnPlace extends Omit<FoundPlace, 'distanceKm'> {
  /** For an often-used place, the latest booking that went there. */
  bookingId: string | null;
  /** Used for one patient only, so it may well be their home. */
  isPersonal: boolean;
}

interface PlaceBook {
  places: OwnPlace[];
  gazetteer: Gazetteer;
  usualDrops: OwnPlace[];
}

const RECENT_BOOKINGS = 1000;
const MOST_USED = 300;
/** A weaker match is no reason to stand ahead of the map's results. */
const LEAST_FIT = 0.75;
/** The locality in an address is not enough: some of the name must have been typed. */
const LEAST_NAME_FIT = 0.4;
/** How long another server's change takes to show. */
const FRESH_FOR = 10 * SECOND;

interface UsedStop extends Point {
  address: string;
  approximate: boolean;
  bookingId: string;
  patients: number;
  patientsDropped: number;
}

function readUsedStops(db: Db, actor: Actor): Promise<UsedStop[]> {
  const { id, serial, stops, patientPhone, patientName, seriesId } = bookings;
  const recent = db
    .select({ id, serial, stops, patientPhone, patientName, seriesId })
    .from(bookings)
    .where(and(visibleTo(actor, bookings), ne(bookings.status, 'cancelled'), isRemembered))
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

async function readPlaceBook(db: Db, actor: Actor): Promise<PlaceBook> {
  const savedRows = await db.select().from(savedPlaces).where(visibleTo(actor, savedPlaces));
  const saved = savedRows.map(({ name, area, lat, lon, directions }) => ({
    ...{ name, lat, lon, directions, kind: 'saved', approximate: false, bookingId: null, isPersonal: false },
    address: joinAddress(name, area),
  }));
  const used = (await readUsedStops(db, actor)).map(({ patients, patientsDropped, ...stop }) => ({
    isUsualDrop: patientsDropped > 1,
    place: saved.find(({ lat, lon }) => lat === stop.lat && lon === stop.lon) ?? {
      ...{ ...stop, kind: 'used', directions: null, isPersonal: patients < 2 },
      // A house number alone is no name.
      name: /^.*?\p{L}{3}[^,]*/u.exec(stop.address)?.[0] ?? stop.address,
    },
  }));
  const places = [...new Set([...saved, ...used.map(({ place }) => place)])];
  return {
    places,
    usualDrops: [...new Set(used.flatMap(({ isUsualDrop, place }) => (isUsualDrop ? place : [])))],
    gazetteer: buildGazetteer(
      places.map((place) => ({
        ...place,
        area: '',
        kind: place.kind === 'saved' ? 'hospital' : 'landmark',
        otherNames: [place.address],
      })),
    ),
  };
}

/** Saved and often-used places. Use is read from recent bookings, so no copy of a patient's home is stored. */
function openOwnPlaces(db: Db) {
  const books = new LRUCache<string, Promise<PlaceBook>>({ max: 200, ttl: FRESH_FOR });

  function bookOf(actor: Actor): Promise<PlaceBook> {
    const key = `${actor.orgId} ${actor.role === 'hospital' ? actor.hospitalId : ''}`;
    let book = books.get(key);
    if (!book) {
      books.set(key, (book = readPlaceBook(db, actor)));
      book.catch(() => books.delete(key));
    }
    return book;
  }

  /** What is held in memory may be a few seconds older than an anonymising. */
  async function notErased(places: OwnPlace[]): Promise<OwnPlace[]> {
    const ids = places.flatMap(({ bookingId }) => bookingId ?? []);
    if (ids.length === 0) return places;
    const kept = await db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(inArray(bookings.id, ids), isRemembered));
    return places.filter(({ bookingId }) => !bookingId || kept.some(({ id }) => id === bookingId));
  }

  return {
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

    async search(actor: Actor, text: string, near: Point | null, limit: number): Promise<OwnPlace[]> {
      const { places, gazetteer } = await bookOf(actor);
      const typed = spellingOf(phrasesOf(text).flat());
      if (typed.words.length === 0) return [];
      const best = findMatches(gazetteer, typed, near)
        .filter(({ fit }) => fit >= LEAST_FIT)
        .sort((a, b) => b.score - a.score)
        .flatMap(({ index }) => places[index] ?? [])
        .filter(({ name }) => similarity(typed, spellingOf(plainWords(name))) >= LEAST_NAME_FIT);
      return notErased(best.slice(0, limit));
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
