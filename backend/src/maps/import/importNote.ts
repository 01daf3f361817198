import { readFileSync, statSync } from 'node:fs';
import { rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@ambufleet/core/time';
import { writeDurably } from '../../durable';
import { mapsDir } from '../mapFolder';

/** On disk for as long as an import runs, so that one which never ended can be told of and cleared away. */
interface ImportNote {
  fileName: string;
  /** An upload's import ends with its server. The command's does not. */
  isUpload: boolean;
  /** Names in the maps folder. */
  scratch: string[];
}

const HEARTBEAT = 2 * SECOND;
const SILENT_AFTER = 30 * SECOND;

const noteFile = (dataDir: string) => path.join(mapsDir(dataDir), '.importing.json');

/** Returns the function to call when the import ends. */
export async function noteImport(
  dataDir: string,
  note: ImportNote,
): Promise<(wasCutShort: boolean) => Promise<void>> {
  const file = noteFile(dataDir);
  await writeDurably(file, JSON.stringify(note));
  // The note may be gone, if another import has ended meanwhile.
  const heartbeat = setInterval(() => void utimes(file, new Date(), new Date()).catch(() => {}), HEARTBEAT);
  return async (wasCutShort) => {
    clearInterval(heartbeat);
    if (!wasCutShort) await rm(file, { force: true });
  };
}

/** The import that died, as seen by a server that is running none of its own. */
export function findCutShort(dataDir: string): ImportNote | null {
  try {
    const isSilent = Date.now() - statSync(noteFile(dataDir)).mtimeMs > SILENT_AFTER;
    const note = JSON.parse(readFileSync(noteFile(dataDir), 'utf8')) as ImportNote;
    return note.isUpload || isSilent ? note : null;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Frees the disk of a dead import's files. The note stays until the next import. */
export async function clearCutShort(dataDir: string): Promise<void> {
  for (const name of findCutShort(dataDir)?.scratch ?? [])
    await rm(path.join(mapsDir(dataDir), name), { recursive: true, force: true, maxRetries: 3 });
}
