import { stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';
import { expect, onTestFinished, test } from 'vitest';
import { makeTempDir, removeDir } from '../testing/database';
import { readStored, writeStored } from './storedArrays';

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
