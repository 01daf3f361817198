import type { Organisation } from '@ambufleet/core/api/organisation';
import { serverAddress } from '../../data/session/serverAddress';

/** Where links for phones lead: the address in Settings, or else the one that this device uses. */
export function publicAddressOf({ publicAddress }: Organisation): string {
  return publicAddress ?? serverAddress.get() ?? '';
}
