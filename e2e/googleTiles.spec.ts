import { GOOGLE_COPYRIGHT, startGoogleStandIn } from '../backend/src/testing/googleStandIn';
import { createOperator } from '../backend/src/testing/operator';
import { startWorld } from '../backend/src/testing/world';
import { shown } from './harness/steps';
import { expect, test } from './harness/test';

test("with a key the map is drawn over Google's tiles and credits Google, and over our own if it is refused", async ({
  open,
}) => {
  const google = await startGoogleStandIn();
  Object.assign(process.env, google.env);
  const world = await startWorld().finally(() =>
    Object.keys(google.env).forEach((name) => delete process.env[name]),
  );
  try {
    const page = await open((await createOperator(world)).dispatcher, `${world.url}/app/map`);
    await expect(shown(page, `Google Maps ${GOOGLE_COPYRIGHT}`)).toBeVisible();
    await expect.poll(() => google.state.tilesServed).toBeGreaterThan(4);
    await expect(shown(page, 'No vehicles yet')).toBeVisible();

    await page.goto('about:blank');
    google.state.key = 'another';
    await Promise.all([page.waitForResponse(/\/map\/tiles\//), page.goto(`${world.url}/app/map`)]);
    await expect(shown(page, /^© OpenStreetMap/)).toBeVisible();
    await page.close();
  } finally {
    await world.close();
    await google.close();
  }
});
