import { storeValue } from './store';

// A phone's app carries all of its code, and is updated from outside. The web twin does the work.

/** Takes the version that is waiting, while there is one. */
export const takeUpdate = storeValue<(() => void) | null>('takeUpdate', null);

export function useOfflineStart(_wanted: boolean): void {}

export async function reloadIfReplaced(_error: unknown): Promise<void> {}
