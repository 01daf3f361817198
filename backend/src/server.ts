import { serverApi } from '@ambufleet/core/api/server';
import { HOUR } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { bookingListeners, erasers, features } from './features/all';
import { readSightings } from './features/tracking/trips/sightings';
import { createApp, type AppOptions } from './http/createApp';
import { createHost } from './http/createHost';
import { serveDashboard } from './http/dashboardFiles';
import { guardRoutes } from './http/guard';
import type { Context, Feature, Services } from './http/host';
import { forgetOldKeys } from './http/idempotency';
import { createJobs } from './http/jobs';
import { version, webBuildDir } from './paths';

export interface ServerOptions extends AppOptions {
  webDir?: string;
  extraFeatures?: Feature[];
  demo?: { city: string; invented: boolean };
}

export interface Server {
  /** Not yet listening. Closing it stops the jobs, and leaves the services to whoever opened them. */
  app: FastifyInstance;
  context: Context;
  runJobs(): Promise<void>;
}

export async function buildServer(services: Services, options: ServerOptions = {}): Promise<Server> {
  const app = await createApp(options);
  const context: Context = {
    ...services,
    db: services.database.db,
    log: app.log,
    bookingListeners,
    erasers,
    readSightings,
  };
  const jobs = createJobs(app.log);
  const host = createHost(app, context, jobs);

  guardRoutes(app, context);
  host.route(serverApi.health, async ({ now }) => {
    await context.db.execute(sql`select 1`);
    return { ok: true as const, version, now, demo: options.demo ?? null };
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
  await serveDashboard(app, options.webDir ?? webBuildDir);
  host.every(HOUR, 'forget old idempotency keys', () => forgetOldKeys(context));
  for (const attach of [...features, ...(options.extraFeatures ?? [])]) await attach(host);

  app.addHook('onListen', () => Promise.resolve(jobs.start()));
  app.addHook('preClose', () => jobs.stop());
  return { app, context, runJobs: jobs.runAll };
}
