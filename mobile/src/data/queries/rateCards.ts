import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { useAll } from './hooks';

export function useRateCards() {
  return useAll(rateCardsApi.list, {});
}
