import { extrasApi } from '@ambufleet/core/api/extras';
import { fixedPricesApi } from '@ambufleet/core/api/fixedPrices';
import { useAll } from './hooks';

export function useExtras() {
  return useAll(extrasApi.list, {});
}

export function useFixedPrices() {
  return useAll(fixedPricesApi.list, {});
}
