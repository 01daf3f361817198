import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { DATABASES, Site } from './site';
import { sized } from './size';
import { Workload } from './workload';

const ROUNDS = sized(3, 50);

test.for(DATABASES)(`${ROUNDS} rounds of kill -9 under load lose nothing: %s`, async (database) => {
  const site = await Site.open(database);
  const workload = await Workload.mixed(site);
  for (let round = 0; round < ROUNDS; round++) {
    await workload.progress(4);
    // So that the blow falls on a different step each time.
    await sleep((round * 137) % 1000);
    await site.stopServers('SIGKILL');
    await site.addServer();
  }
  await workload.progress(4);
  await workload.expectNothingLost();
  expect(site.outages).toContain('offline');
});
