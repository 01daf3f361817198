import { stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { makeTempDir, removeDir } from '../testing/database';
import { openStored, readStored, writeStored } from './storedArrays';

test("a value comes back whole, from our format or an older import's, and never from half a file", async () => {
  const folder = await makeTempDir();
  onTestFinished(() => removeDir(folder));
  const file = path.join(folder, 'stored');
  const value = {
    name: 'बनी पार्क',
    parts: [new Uint8Array(0), Int32Array.of(1, -2, 3).subarray(1), Float64Array.of(0.1)],
    byPin: new Map([[302016, Uint16Array.of(7)]]),
  };
  await writeFile(file, serialize(value));
  expect(await readStored(file)).toEqual(value);
  await writeStored(file, value);
  expect(await readStored(file)).toEqual(value);
  await truncate(file, (await stat(file)).size - 1);
  await expect(readStored(file)).rejects.toThrow('cut short');
});

test.each([
  ['our format', writeStored],
  ["an older import's", (file, value) => writeFile(file, serialize(value))],
])('any part of an array that stays on disk can be read, in %s', async (_, write) => {
  const folder = await makeTempDir();
  onTestFinished(() => removeDir(folder));
  const file = path.join(folder, 'stored');
  const bulk = Int32Array.from({ length: 9000 }, (_, at) => 500 - at);
  await write(file, { before: Uint8Array.of(1, 2, 3), bulk, after: Float32Array.of(4) });
  const { value, slice } = await openStored(file, (stored) => stored.bulk);
  expect(value).toMatchObject({ before: Uint8Array.of(1, 2, 3), after: Float32Array.of(4) });
  fc.assert(
    fc.property(fc.nat(bulk.length), fc.nat(bulk.length), (...ends) => {
      const [start, end] = ends.sort((a, b) => a - b);
      expect(slice(start, end).join()).toBe(bulk.subarray(start, end).join());
    }),
    { seed: 1 },
  );
});
