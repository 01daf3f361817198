import { DAY_AND_NIGHT, parkingApi, type Posts } from '@ambufleet/core/api/parking';
import { DAY } from '@ambufleet/core/time';
import type { Host } from '../../../http/host';
import { readOrganisation } from '../../organisation/organisation';
import { PATIENCE_FOR_ROADS, type Adviser } from '../advice/adviser';
import { readOwnTrips, tripsOfLength } from '../advice/ownTrips';
import { readStands, spotIn } from '../advice/stands';
import { driving, straightLine } from '../advice/travel';
import { historiesOf } from '../history/histories';
import { sum } from '../model/shrink';
import { comingPeriod } from '../periods';
import type { PostsRequest } from './advisePosts';

/** Changing posts twice a day must get this share of all calls more reached in time. */
const WORTH_CHANGING_POSTS = 0.01;

export function attachPosts(host: Host, adviser: Adviser): void {
  const { db, maps, places } = host.context;

  host.route(parkingApi.posts, async ({ actor: { orgId }, query, now }) => {
    const { count, vehicleType, timing, weekdays } = query;
    const { targetMinutes, citySpeedKmh } = await readOrganisation(db, orgId);
    const travel = query.withinKm
      ? straightLine(query.withinKm, citySpeedKmh)
      : driving(query.withinMinutes ?? targetMinutes, citySpeedKmh, maps.current());
    const { resolution } = travel;
    const period = comingPeriod(query, now, 7 * DAY);
    const trips =
      query.tripMinutes === 'own'
        ? await readOwnTrips(db, orgId, period.from)
        : tripsOfLength(query.tripMinutes);
    const stands = query.standsOnly ? await readStands(db, orgId, resolution) : undefined;
    const standCells = stands && [...stands.keys()];

    async function advise(hours: number[] | undefined, change: Partial<PostsRequest> = {}, patience = 0) {
      const asked = { ...period, vehicleType, timing, weekdays, hours, resolution };
      const expectation = await historiesOf(host.context).ask(orgId, 'expectation', asked);
      await adviser.measureRoads(travel, expectation.cells, standCells ?? [], patience);
      const advice = await adviser.call('posts', {
        travel,
        expectation,
        count,
        trips,
        stands: standCells,
        ...change,
      });
      return { ...advice, pickups: expectation.pickups, calls: sum(expectation.expected) };
    }
    const named = ({ items }: Awaited<ReturnType<typeof advise>>): Promise<Posts['items']> =>
      Promise.all(
        items.map(async ({ cell, ...post }) => ({ ...post, ...(await spotIn(places, cell, stands)) })),
      );

    const allDay = await advise(query.hours, {}, PATIENCE_FOR_ROADS.asked);

    async function dayAndNight(): Promise<Posts['dayAndNight']> {
      const day = await advise(DAY_AND_NIGHT.day, { rival: allDay.posts });
      const night = await advise(DAY_AND_NIGHT.night, { rival: allDay.posts });
      const gain =
        (day.gainOnRival * day.calls + night.gainOnRival * night.calls) / (day.calls + night.calls);
      if (!(gain >= WORTH_CHANGING_POSTS)) return null;
      return {
        gain,
        day: { ...day, items: await named(day) },
        night: { ...night, items: await named(night) },
      };
    }

    return {
      ...allDay,
      items: await named(allDay),
      tripMinutes: Math.round(trips.minutes),
      ownTrips: trips.own.length,
      coverageAnywhere: stands ? (await advise(query.hours, { stands: undefined })).coverage : null,
      dayAndNight: query.dayAndNight && !query.hours ? await dayAndNight() : null,
    };
  });
}
