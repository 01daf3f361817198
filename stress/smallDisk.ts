import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { makeTempDir, removeDir } from '../backend/src/testing/database';

/**
 * A folder on a memory disk of this size, or null where none can be made. It is mounted for one idle process
 * only, and reached through /proc, so it vanishes with that process.
 */
export async function smallDisk(megabytes: number): Promise<string | null> {
  if (process.platform !== 'linux') return null;
  const folder = await makeTempDir();
  const asRoot = process.getuid?.() === 0 ? [] : ['--map-root-user'];
  const script = `mount -t tmpfs -o size=${megabytes}m tmpfs "$0" && echo mounted && exec cat`;
  const holder = spawn('unshare', [...asRoot, '--mount', 'sh', '-c', script, folder]);
  const exited = once(holder, 'exit');
  onTestFinished(async () => {
    holder.kill();
    await exited;
    await removeDir(folder);
  });
  await Promise.race([once(holder.stdout, 'data'), exited]);
  return holder.exitCode === null ? `/proc/${holder.pid}/root${folder}` : null;
}
