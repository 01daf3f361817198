import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { FolderInUse, lockFolder } from '../folderLock';
import { workerFile } from '../paths';

// A backup's working files hold patient data that no erasure would reach, so none may outlive it.

const remove = (target: string) => rm(target, { recursive: true, force: true });

export function workspaceOf(dataDir: string): { workspace: string; copyDir: string } {
  const workspace = path.join(dataDir, 'backup');
  return { workspace, copyDir: path.join(workspace, 'copy') };
}

/** Nothing is at `target` before `work`, or after it, even if this process is killed meanwhile. */
export async function withScratch<T>(target: string, work: () => Promise<T>): Promise<T> {
  await remove(target);
  const cleaner = spawn(process.execPath, [workerFile('cleaner'), target], {
    detached: true,
    windowsHide: true,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const ended = once(cleaner, 'exit');
  await Promise.race([once(cleaner.stdout, 'data'), ended]);
  try {
    return await work();
  } finally {
    await remove(target);
    cleaner.kill('SIGKILL');
    await ended;
  }
}

/** For a copy whose cleaner died with it, as in a power cut. A backup that is still running keeps its own. */
export async function removeAbandonedCopy(dataDir: string): Promise<void> {
  const { workspace, copyDir } = workspaceOf(dataDir);
  if (!existsSync(copyDir)) return;
  try {
    const unlock = await lockFolder(workspace);
    await remove(copyDir).finally(unlock);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
  }
}
