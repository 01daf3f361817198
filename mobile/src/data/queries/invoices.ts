import { invoicesApi } from '@ambufleet/core/api/invoices';
import { useMay } from '../session/useProfile';
import { POLL, usePages, useRead } from './hooks';

/** A dispatcher reads hospitals but not what they owe, so for them this never loads. */
export function useBalances() {
  return useRead(invoicesApi.balances, {}, { poll: POLL, enabled: useMay()(invoicesApi.balances) });
}

export function useInvoices(hospitalId: string | undefined) {
  return usePages(invoicesApi.list, { query: { hospitalId } }, { poll: POLL });
}
