import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { carryOn, unpackFirstRelease } from './format1/stored';

/** Each trace that `grep` would find under the folder, with its file. */
function tracesIn(folder, traces) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .flatMap(({ parentPath, name }) => {
      const file = path.join(parentPath, name);
      const bytes = readFileSync(file);
      return traces.filter((trace) => bytes.includes(trace)).map((trace) => [trace, file]);
    });
}

test("leaves no trace in the first release's folder of whom it erased, or who is erased after the upgrade", async () => {
  const { dataDir, facts, remove } = await unpackFirstRelease();
  onTestFinished(remove);
  const { user } = facts.members.dispatcher;
  const traces = ['Erased', 'सीता', 'UTR123', 'Son rang back', user.name, user.phone.slice(-10)];
  expect(new Set(tracesIn(dataDir, traces).map(([trace]) => trace))).toEqual(new Set(traces));

  const { admin, close } = await carryOn({ dataDir }, facts);
  const answers = [
    await admin.send('POST', '/privacy/patient-requests', { bookingIds: [facts.trips.Paid.id] }),
    await admin.send('POST', `/users/${user.id}/erase`),
  ];
  await close();
  expect(answers).toMatchObject([{ body: { anonymised: 1 } }, { status: 200 }]);
  expect(tracesIn(dataDir, traces)).toEqual([]);
});
