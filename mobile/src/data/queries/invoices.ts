import { invoicesApi } from '@ambufleet/core/api/invoices';
import { useMay } from '../session/useProfile';
import { usePages, useRead } from './hooks';

/** A dispatcher reads hospitals but not what they owe, so for them this never loads. */
export function useBalances() {
  return useRead(invoicesApi.balances, {}, { enabled: useMay()(invoicesApi.balances) });
}

export function useInvoices(hospitalId: string | undefined) {
  return usePages(invoicesApi.list, { query: { hospitalId } });
}
