import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seededRandom } from '../../backend/src/random';
import { installHighStreet } from '../../backend/src/testing/tracking';
import { startWorld } from '../../backend/src/testing/world';
import { adminCommands } from './admin';
import { correctionCommands } from './corrections';
import { deskCommands } from './desk';
import { driverCommands } from './driver';
import { checkInvariants } from './invariants';
import { moneyCommands } from './money';
import { priceCommands } from './prices';
import { eachMonthAgrees } from './register';
import { Scene, START } from './scene';
import { surroundingCommands } from './surroundings';

const USUAL_RUNS = 4;
const RUNS = Number(process.env.AMBUFLEET_MODEL_RUNS ?? USUAL_RUNS);
const FIRST_SEED = Number(process.env.AMBUFLEET_MODEL_SEED ?? 1);
const COMMANDS_DRAWN = 600;

const named = (who, commands) =>
  Object.entries(commands).map(([name, command]) => [`${who} ${name}`, command]);

/**
 * A command is `{weight = 1, on(scene), play(scene, target)}`. `on` lists what it could be done to now, as the
 * screens offer it, and without `on` it always can. Whatever is offered must work: `play` may not be refused.
 */
const COMMANDS = Object.fromEntries([
  ...named('driver', driverCommands),
  ...named('desk', deskCommands),
  ...named('desk', correctionCommands),
  ...named('admin', adminCommands),
  ...Object.entries(priceCommands),
  ...Object.entries(moneyCommands),
  ...Object.entries(surroundingCommands),
]);

/** All that it takes to end any trip, from any state. */
const WAY_OUT = [
  'driver finds signal',
  'desk puts a vehicle back on the road',
  'desk re-issues the code',
  'desk sets the drop',
  'desk prices',
  'driver enters the code after carrying on',
  'desk reviews a payment',
  'driver presses',
  'desk cancels',
  'desk records a refund',
];

let world, place;
const played = new Set();
beforeAll(async () => {
  world = await startWorld({
    frozenAt: START,
    prepareDataDir: async (dir) => (place = await installHighStreet(dir)),
  });
});
afterAll(() => world.close());

const targetsOf = (scene, name) => COMMANDS[name].on?.(scene) ?? [{}];

async function play(scene, name) {
  const target = scene.pick(targetsOf(scene, name));
  const label = target.name ?? target.number ?? target.bookingNumber;
  scene.story.push(label ? `${name} (${label})` : name);
  for (const names of [scene.tried, played]) names.add(name);
  await COMMANDS[name].play(scene, target);
  await checkInvariants(scene);
}

/** Some commands are offered only for a moment, which the draw alone would seldom hit. */
async function seizeRareChance(scene) {
  const untried = Object.keys(COMMANDS).filter(
    (name) => !scene.tried.has(name) && targetsOf(scene, name).length > 0,
  );
  const isWellBegun = scene.story.length > 40;
  if (isWellBegun && untried.length > 0 && scene.random() < 0.6) await play(scene, scene.pick(untried));
}

/** No trip is ever stuck: with signal back, the drivers' own buttons see every one through. */
async function finish(scene) {
  for (let turn = 0; ; turn++) {
    const name = WAY_OUT.find((each) => targetsOf(scene, each).length > 0);
    if (!name) break;
    expect(turn, 'steps taken to finish').toBeLessThan(200);
    await play(scene, name);
  }
  const open = scene.bookings.filter(({ status, balance }) =>
    status === 'cancelled' ? !!balance : balance !== 0,
  );
  expect(open, 'trips that nobody could finish').toEqual([]);
}

/** A name, and the seed of its own choices. One that the scene does not offer when its turn comes is skipped. */
const anyCommand = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight = 1 }]) => ({
    weight,
    arbitrary: fc.nat().map((seed) => ({
      check: (scene) => targetsOf(scene, name).length > 0,
      async run(scene) {
        scene.random = seededRandom(seed);
        await play(scene, name);
        await seizeRareChance(scene);
      },
    })),
  })),
);
const anyEvening = fc.array(anyCommand, { minLength: COMMANDS_DRAWN, maxLength: COMMANDS_DRAWN });

async function playThrough(commands) {
  const scene = await Scene.open(world, place);
  try {
    await fc.asyncModelRun(() => ({ model: scene, real: scene }), commands);
    await finish(scene);
    await eachMonthAgrees(scene);
  } catch (failure) {
    failure.message += `\n\nAfter:\n${scene.story.join('\n')}\n`;
    throw failure;
  }
}

const SEEDS = Array.from({ length: RUNS }, (_, index) => FIRST_SEED + index);

test.each(SEEDS)(
  'seed %i keeps the books, the phones and the reports in agreement',
  { timeout: 300_000 },
  (seed) =>
    fc.assert(fc.asyncProperty(anyEvening, playThrough), {
      seed,
      numRuns: 1,
      unbiased: true,
      // Shrinking would take hours, and the story says more than fast-check's own list.
      endOnFailure: true,
      reporter(run) {
        if (run.failed) throw run.errorInstance;
      },
    }),
);

test.runIf(RUNS >= USUAL_RUNS)('those seeds played every command', () => {
  expect(Object.keys(COMMANDS).filter((name) => !played.has(name))).toEqual([]);
});
