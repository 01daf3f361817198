import type { Point } from '@ambufleet/core/geo';
import { useSelector } from 'react-redux';
import {
  askForLocation,
  locationAccess,
  startLocating,
  stopLocating,
  WORKS_WHEN_LOCKED,
} from '../../platform/location';
import { askForNotices } from '../../platform/notices';
import type { LocationAccess } from '../../platform/position';
import { secureStorage } from '../../platform/secureStorage';
import { storeValue } from '../../platform/store';
import { t } from '../../text/i18n';
import { isInFront } from './announce';

const AGREED_KEY = 'ambufleet.sharesLocation';

/** `unasked`: this driver has not yet agreed in the app's own words. Null until the phone has been asked. */
export const access = storeValue<LocationAccess | 'unasked' | null>('locationAccess', null);
export const sharing = storeValue('sharingLocation', false);
/** Null while the phone is not sharing. */
export const lastPosition = storeValue<(Point & { at: number }) | null>('lastPosition', null);

export function isUsable(found: LocationAccess | 'unasked'): boolean {
  return found === 'allowed' || found === 'approximate';
}

export function useRingsWhenLocked(): boolean {
  return useSelector(sharing.select) && WORKS_WHEN_LOCKED;
}

/** The system's permission is not enough: it may have been given by another driver, or for another purpose. */
function hasAgreed(userId: string): boolean {
  return secureStorage.read(AGREED_KEY) === userId;
}

export async function agreeToShare(userId: string): Promise<void> {
  await askForLocation();
  await askForNotices();
  secureStorage.write(AGREED_KEY, userId);
}

export async function stopSharing(): Promise<void> {
  sharing.set(false);
  lastPosition.set(null);
  await stopLocating();
}

/** Android starts its service only for an app in front. `again` restarts one that it may have ended. */
export async function followDuty(userId: string, working: boolean, again: boolean): Promise<void> {
  if (isInFront()) {
    const found = hasAgreed(userId) ? await locationAccess() : 'unasked';
    if (found !== access.get()) access.set(found);
    if (working && isUsable(found)) {
      if ((sharing.get() && !again) || !isInFront()) return;
      await startLocating({ title: t('sharing.on'), body: t('sharing.until') });
      return sharing.set(true);
    }
  } else if (working) return;
  await stopSharing();
}
