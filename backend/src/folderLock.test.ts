import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { FolderInUse, lockFolder } from './folderLock';
import { makeTempDir, removeDir } from './testing/database';

async function deepFolder() {
  const root = await makeTempDir();
  onTestFinished(() => removeDir(root));
  const folder = path.join(root, 'a name far longer than a socket allows '.repeat(4));
  await mkdir(folder);
  return folder;
}

test('a lock holds against another process and ends with its kill -9', async () => {
  const folder = await deepFolder();
  const script = `
    import { lockFolder } from ${JSON.stringify(new URL('folderLock.ts', import.meta.url))};
    await lockFolder(process.argv[1]);
    console.log('locked');
    process.stdin.resume();`;
  const holder = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script, folder]);
  await once(holder.stdout, 'data');
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUse);

  holder.kill('SIGKILL');
  await once(holder, 'exit');
  const unlock = await lockFolder(folder);
  await unlock();
  expect(await readdir(folder)).toEqual([]);
});

test('of many that start together, no two get the lock', async () => {
  const folder = await deepFolder();
  for (let round = 0; round < 20; round++) {
    const tries = await Promise.allSettled(Array.from({ length: 4 }, () => lockFolder(folder)));
    const winners = tries.filter((attempt) => attempt.status === 'fulfilled');
    expect(winners.length).toBeLessThanOrEqual(1);
    await winners[0]?.value();
  }
});
