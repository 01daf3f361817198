import { randomUUID } from 'node:crypto';
import { open, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Forces a file, or a folder's list of names, onto the disk. */
export async function syncPath(target: string): Promise<void> {
  const isWindows = process.platform === 'win32';
  const handle = await open(target, isWindows ? 'r+' : 'r');
  // Windows cannot sync a folder, and has no need to.
  await (isWindows && (await handle.stat()).isDirectory()
    ? handle.close()
    : handle.sync().finally(() => handle.close()));
}

/** Replaces a private file whole, and on the disk. */
export async function writeDurably(file: string, text: string): Promise<void> {
  const fresh = `${file}.${randomUUID()}`;
  await writeFile(fresh, text, { mode: 0o600, flush: true });
  await rename(fresh, file);
  await syncPath(path.dirname(file));
}

export async function syncTree(folder: string): Promise<void> {
  const names = ['.', ...(await readdir(folder, { recursive: true }))];
  while (names.length > 0)
    await Promise.all(names.splice(0, 64).map((name) => syncPath(path.join(folder, name))));
}
