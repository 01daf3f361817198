import type { AssumedBasis } from '@ambufleet/core/api/vehicles';

export const ASSUMED_AT: Record<AssumedBasis, string> = {
  last_drop: 'Assumed at last drop',
  home_stand: 'Assumed at home stand',
};
