import { hospitalPlace, type HospitalPlace } from '@ambufleet/core/api/hospitals';
import type { ExportedList } from '@ambufleet/core/api/lists';
import { distanceKm } from '@ambufleet/core/geo';
import { nameKey } from '@ambufleet/core/nameKey';
import { normalisePhone } from '@ambufleet/core/phone';
import { callSign } from '@ambufleet/core/plate';
import { DateHabits } from '../../csv/dateHabits';
import type { Actor, Context } from '../../http/host';
import { openPlaceSearch, type PlaceSearch } from '../places/placeSearch';
import { bad } from './cells';
import { keyOf, readRecords, RECORDS, type Stored } from './records';

/** As an export writes a place. */
const WRITTEN_PLACE = /^(.+) \((-?[\d.]+), (-?[\d.]+)\)$/s;
const SAME_SPOT_KM = 0.01;

/** The organisation's records, with those that the file has added so far, under each name that a row may call them. */
export class Directory {
  /** Of the sheet being read. */
  dates = new DateHabits();
  private readonly byId = new Map<string, Stored>();
  private readonly idsByName = new Map<string, Set<string>>();

  private constructor(private readonly search: PlaceSearch) {}

  static async open(context: Context, actor: Actor): Promise<Directory> {
    const directory = new Directory(await openPlaceSearch(context, actor));
    for (const list of Object.keys(RECORDS) as ExportedList[])
      for (const record of await readRecords(context.db, actor, list)) directory.put(list, record);
    return directory;
  }

  put(list: ExportedList, record: Stored): void {
    this.byId.set(record.id, record);
    const nickname = record.regNumber
      ? callSign(String(record.regNumber)).padStart(4, '0')
      : nameKey(record.name);
    for (const name of [list, `${list} ${keyOf(list, record)}`, `${list}, for short ${nickname}`])
      this.idsByName.set(name, (this.idsByName.get(name) ?? new Set<string>()).add(record.id));
  }

  private under(name: string): Stored[] {
    return [...(this.idsByName.get(name) ?? [])].map((id) => this.byId.get(id)!);
  }

  all(list: ExportedList): Stored[] {
    return this.under(list);
  }

  withKey(list: ExportedList, key: string): Stored[] {
    return this.under(`${list} ${key}`);
  }

  private called(list: ExportedList, name: string): Stored[] {
    const known = this.withKey(list, nameKey(name));
    return known.length > 0 ? known : this.under(`${list}, for short ${nameKey(name)}`);
  }

  nameOf(id: string): string {
    const record = this.byId.get(id);
    return String(record?.regNumber ?? record?.name ?? '');
  }

  hospitalNamed(name: string): string {
    return theOne(this.called('hospitals', name), 'hospitals', 'Rename one of them');
  }

  vehicleNamed(plate: string): string {
    return theOne(this.called('vehicles', plate.padStart(4, '0')), 'vehicles', 'Give the whole registration');
  }

  driverNamed(name: string): string {
    const drivers = this.called('people', normalisePhone(name) ?? name).filter(
      ({ role }) => role === 'driver',
    );
    return theOne(drivers, 'drivers', 'Give the mobile number instead');
  }

  /** Nobody sees the match on a map, so a doubtful one is refused. */
  async placeNamed(text: string, held: unknown): Promise<HospitalPlace> {
    const [, address, lat, lon] = WRITTEN_PLACE.exec(text) ?? [];
    const found = address ? { address, lat: Number(lat), lon: Number(lon) } : await this.find(text);
    const pinned = hospitalPlace.safeParse(held).data;
    return pinned && distanceKm(pinned, found) < SAME_SPOT_KM ? pinned : found;
  }

  private async find(text: string): Promise<HospitalPlace> {
    // The search knows nothing of those that this file adds.
    const [saved] = this.called('savedPlaces', text);
    const own = hospitalPlace.safeParse(
      saved ? { ...saved, address: saved.name } : this.called('hospitals', text)[0]?.place,
    );
    if (own.data) return own.data;
    const [best] = await this.search.find(text, { limit: 1 });
    const ask = 'Give a map link or coordinates';
    if (!best || best.isGuess) return bad(`was not found. ${ask}`);
    if (best.ambiguous) return bad(`could be several places. ${ask}`);
    return { address: best.address, lat: best.lat, lon: best.lon, approximate: best.approximate };
  }
}

function theOne([match, rival]: Stored[], plural: string, advice: string): string {
  if (rival) bad(`fits several of your ${plural}. ${advice}`);
  return match?.id ?? bad(`is not one of your ${plural}, and this file does not add it`);
}
