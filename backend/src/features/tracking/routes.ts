import { MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { feedVersions } from '../../db/schema/tracking';
import type { Feature } from '../../http/host';
import { endAlertsOfDeletedVehicles } from '../alerts/alerts';
import { coalesce } from './coalesce';
import { attachmentRoutes } from './feed/attachment';
import { healthRoutes } from './feed/health';
import { feedRoutes } from './feed/routes';
import { fleetOf } from './fleet/fleet';
import { fleetRoutes } from './fleet/routes';
import { tidyHistory, tidyLogs } from './history';
import { phoneRoutes } from './phones/routes';
import { sweep } from './rules/sweep';
import { routeApproaches } from './trips/approaches';
import { checkLateness } from './trips/late';
import { checkLateTracks } from './trips/lateTracks';

const SWEEP_EVERY = 5 * SECOND;
const ROUTE_EVERY = SECOND;
const TIME_PICKUPS_EVERY = 10 * SECOND;
const RECHECK_WAITS_EVERY = 10 * SECOND;
const THIN_EVERY = 10 * SECOND;

export const trackingRoutes: Feature = async (host) => {
  const { context } = host;
  const { db, clock, log } = context;
  const route = coalesce(() => routeApproaches(context));
  // The fixes are stored whatever becomes of routing, and the job below tries again.
  const finishRouting = () =>
    route().catch((error: unknown) => log.error({ err: error }, 'Routing an approach failed.'));

  await feedRoutes(host, finishRouting);
  phoneRoutes(host);
  fleetRoutes(host);
  healthRoutes(host);
  attachmentRoutes(host);

  host.every(ROUTE_EVERY, 'route approaches', route);
  host.every(SWEEP_EVERY, 'check the timed alert rules', async () => {
    await endAlertsOfDeletedVehicles(db, toIso(clock.now()));
    for (const { orgId } of await db.select().from(feedVersions)) await sweep(fleetOf(context, orgId));
  });
  host.every(TIME_PICKUPS_EVERY, 'look for late pickups', () => checkLateness(context));
  host.every(RECHECK_WAITS_EVERY, 'check waiting against late fixes', () => checkLateTracks(context));
  host.every(THIN_EVERY, 'thin old fixes', () => tidyHistory(db, clock.now()));
  host.every(10 * MINUTE, "forget the feed's old logs", () => tidyLogs(db, clock.now()));
};
