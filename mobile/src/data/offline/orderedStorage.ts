import { SECOND } from '@ambufleet/core/time';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface OrderedStorage extends KeyValueStorage {
  /** Resolves once the latest value is on disk, trying a failed write again. Rejects if that fails too. */
  written(): Promise<void>;
}

/**
 * Storage for one key. redux-persist lets a slow write overtake a later one, hides a failed write, and
 * overwrites what it failed to read; each would lose a queued action.
 */
export function orderedStorage(storage: KeyValueStorage): OrderedStorage {
  let unwritten: { key: string; value: string } | null = null;
  let writing = Promise.resolve();

  async function writeLatest(): Promise<void> {
    const latest = unwritten;
    if (!latest) return;
    await storage.setItem(latest.key, latest.value);
    if (unwritten === latest) unwritten = null;
  }

  function written(): Promise<void> {
    writing = writing.then(writeLatest, writeLatest);
    return writing;
  }

  async function getItem(key: string): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, SECOND));
      return getItem(key);
    }
  }

  return {
    getItem,
    written,
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      unwritten = { key, value };
      // The value stays in `unwritten`, so the next call of `written` reports the failure.
      await Promise.allSettled([written()]);
    },
  };
}
