import { copyFile, mkdir, readdir } from 'node:fs/promises';
import type { Socket } from 'node:net';
import path from 'node:path';
import { lockFolder, reachHolder } from '../../folderLock';
import { OperatorError } from '../../operatorError';
import { embeddedFolder } from './open';

const WRITE_AHEAD_LOG = 'pg_wal';

async function copyTree(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  const entries = await readdir(from, { withFileTypes: true });
  for (const entry of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
    if (entry.name === WRITE_AHEAD_LOG) continue;
    const copy = entry.isDirectory() ? copyTree : copyFile;
    await copy(path.join(from, entry.name), path.join(to, entry.name)).catch(
      (error: NodeJS.ErrnoException) => {
        // The server deleted it meanwhile.
        if (error.code !== 'ENOENT') throw error;
      },
    );
  }
}

/** The log goes last, so it holds every change that the other files were caught in the middle of. */
async function copyDatabase(from: string, to: string): Promise<void> {
  await copyTree(from, to);
  await copyTree(path.join(from, WRITE_AHEAD_LOG), path.join(to, WRITE_AHEAD_LOG));
}

/** The server makes no checkpoint while this connection is open, and answers only if it has made none. */
async function confirmHold(server: Socket): Promise<void> {
  const answered = await new Promise<boolean>((resolve) => {
    server.once('data', () => resolve(true)).once('close', () => resolve(false));
    server.write('?', (error) => error && resolve(false));
  });
  if (!answered) throw new OperatorError('The server stopped during the backup. Run the backup again.');
}

/**
 * Copies the embedded database of one data folder into another, without pausing a server that is using it.
 * The copy opens as if after a power cut, with every commit made before the copying began.
 */
export async function copyEmbeddedDatabase(fromDataDir: string, toDataDir: string): Promise<void> {
  const copy = () => copyDatabase(embeddedFolder(fromDataDir), embeddedFolder(toDataDir));
  const server = await reachHolder(fromDataDir);
  if (!server) {
    const unlock = await lockFolder(fromDataDir);
    return copy().finally(unlock);
  }
  try {
    await confirmHold(server);
    await copy();
    await confirmHold(server);
  } finally {
    server.destroy();
  }
}
