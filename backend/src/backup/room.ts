import { existsSync } from 'node:fs';
import { readdir, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../operatorError';

export function formatSize(bytes: number): string {
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}

/** A file that is deleted meanwhile counts for nothing. */
export async function sizeOfTree(folder: string): Promise<number> {
  const names = await readdir(folder, { recursive: true });
  const files = await Promise.all(names.map((name) => stat(path.join(folder, name)).catch(() => null)));
  return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
}

/** Refuses `work` unless the disk of `folder`, which need not exist yet, has `bytes` free. */
export async function refuseWithoutRoom(folder: string, bytes: number, work: string): Promise<void> {
  let existing = path.resolve(folder);
  while (!existsSync(existing)) existing = path.dirname(existing);
  const { bavail, bsize } = await statfs(existing);
  if (bavail * bsize >= bytes) return;
  throw new OperatorError(
    `There is no space left for ${work}: it needs about ${formatSize(bytes)} in ${folder}, and ${formatSize(bavail * bsize)} is free. Nothing was changed.`,
  );
}
