import type { Recipient } from '@ambufleet/core/api/invoices';
import type { hospitals } from '../../db/schema/hospitals';

export function asRecipient({
  name,
  billingName,
  billingAddress,
  gstin,
}: typeof hospitals.$inferSelect): Recipient {
  return { hospitalName: name, billingName, billingAddress, hospitalGstin: gstin };
}
