import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OperatorError } from './operatorError';

// The holder listens on a socket in the folder. A killed process stops answering at once, so a lock is never
// stale, and no process id is compared, so it also holds between containers.

const isWindows = process.platform === 'win32';

export class FolderInUse extends OperatorError {
  constructor(folder: string) {
    super(`Another Ambufleet process is using ${folder}. Stop it, or choose another folder with --data.`);
  }
}

async function pipeName(folder: string): Promise<string> {
  const key = createHash('sha256').update(await realpath(folder));
  return `\\\\.\\pipe\\ambufleet-${key.digest('hex')}`;
}

/** A socket's path may be only about 100 bytes long, so the folder is reached through a short link. */
async function throughShortPath<T>(folder: string, work: (shortPath: string) => Promise<T>): Promise<T> {
  const holder = await mkdtemp(path.join(tmpdir(), 'af-'));
  try {
    await symlink(path.resolve(folder), path.join(holder, 'd'));
    return await work(path.join(holder, 'd'));
  } finally {
    await rm(holder, { recursive: true });
  }
}

function dial(address: string): Promise<net.Socket | null> {
  return new Promise((resolve, reject) => {
    const socket = net.connect(address, () => resolve(socket));
    socket.on('error', (error: NodeJS.ErrnoException) =>
      ['ECONNREFUSED', 'ENOENT', 'ECONNRESET'].includes(error.code ?? '') ? resolve(null) : reject(error),
    );
  });
}

/** A connection to the process that holds the folder, or null if none does. Clears away dead locks. */
export async function reachHolder(folder: string, ownName?: string): Promise<net.Socket | null> {
  if (isWindows) return dial(await pipeName(folder));
  const names = (await readdir(folder)).filter((name) => /^lock-\w+\.sock$/.test(name) && name !== ownName);
  return throughShortPath(folder, async (shortPath) => {
    for (const name of names) {
      const holder = await dial(path.join(shortPath, name));
      if (holder) return holder;
      await rm(path.join(folder, name), { force: true });
    }
    return null;
  });
}

/** Takes the folder for this process, or throws FolderInUse. Returns the way to let it go. */
export async function lockFolder(
  folder: string,
  onCaller: (caller: net.Socket) => void = (caller) => caller.end(),
): Promise<() => Promise<void>> {
  const server = net.createServer((caller) => onCaller(caller.on('error', () => {}).unref())).unref();
  const listen = (address: string) => once(server.listen(address), 'listening');
  const ownName = `lock-${randomBytes(6).toString('hex')}.sock`;
  async function unlock() {
    server.close();
    await rm(path.join(folder, ownName), { force: true });
  }

  if (isWindows) {
    await listen(await pipeName(folder)).catch(() => Promise.reject(new FolderInUse(folder)));
    return unlock;
  }
  // Listening comes before looking, so that of two processes starting together at least one sees the other.
  await throughShortPath(folder, (shortPath) => listen(path.join(shortPath, ownName)));
  const rival = await reachHolder(folder, ownName);
  if (!rival) return unlock;
  rival.destroy();
  await unlock();
  throw new FolderInUse(folder);
}
