import { HOUR } from '@ambufleet/core/time';
import { useEffect } from 'react';
import { storeValue } from './store';

const SCOPE = '/app/';
const RELOADED_FOR = 'ambufleet.reloadedFor';

/** A page that came over plain HTTP has none. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

export const takeUpdate = storeValue<(() => void) | null>('takeUpdate', null);

function offer(worker: ServiceWorker): void {
  takeUpdate.set(() => worker.postMessage({ type: 'SKIP_WAITING' }));
  // In every tab, since the old version's files go with it.
  worker.addEventListener('statechange', () => worker.state === 'activated' && location.reload());
}

/** Installs the worker, or has the browser look for a newer one. */
async function install(): Promise<void> {
  await workers?.register(`${SCOPE}sw.js`);
  const registration = await workers?.getRegistration(SCOPE);
  if (!registration) return;
  const watch = () => {
    const { installing, waiting, active } = registration;
    if (waiting && active) offer(waiting);
    if (installing) installing.onstatechange = watch;
  };
  registration.onupdatefound = watch;
  watch();
  // Otherwise a browser that is short of room may clear the app, and the queue with it.
  await Promise.all([navigator.storage.persist(), registration.update()]);
}

async function uninstall(): Promise<void> {
  await (await workers?.getRegistration(SCOPE))?.unregister();
}

/** Keeps the app's files on the device. Without that, each load gets the server's current version. */
export function useOfflineStart(wanted: boolean): void {
  useEffect(() => {
    if (__DEV__) return;
    if (!wanted) return void uninstall();
    // With no network it fails, and the next try makes up for it.
    const check = () => void Promise.allSettled([install()]);
    check();
    const timer = setInterval(check, HOUR);
    addEventListener('online', check);
    return () => {
      clearInterval(timer);
      removeEventListener('online', check);
    };
  }, [wanted]);
}

/** After an upgrade the server no longer has an open page's code, so the page comes back as the new version. */
export async function reloadIfReplaced(error: unknown): Promise<void> {
  // Expo's loader names the file that it could not get.
  const file = error instanceof Error && 'request' in error && String(error.request);
  if (!file || sessionStorage.getItem(RELOADED_FOR) === file) return;
  const answer = await fetch(file, { method: 'HEAD' }).catch(() => null);
  if (answer?.status !== 404) return;
  sessionStorage.setItem(RELOADED_FOR, file);
  await uninstall();
  location.reload();
}
