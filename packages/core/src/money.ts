export const PAISE_PER_RUPEE = 100;

/** `₹12,34,567`, with paise only where there are some. */
export function formatRupees(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = String(Math.floor(magnitude / PAISE_PER_RUPEE)).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  const rest = magnitude % PAISE_PER_RUPEE;
  return `${paise < 0 ? '−' : ''}₹${rupees}${rest ? `.${String(rest).padStart(2, '0')}` : ''}`;
}

/** Paise from rupees as people type them (`₹ 1,250.50`, `Rs. 900/-`), or null. */
export function parseRupees(typed: string): number | null {
  const bare = typed.replace(/^\s*(₹|rs\.?|inr)|\/-\s*$|\s/gi, '');
  // A comma before the last two digits could be a decimal mark, so only true grouping is read.
  const match = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/.exec(bare);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replaceAll(',', '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
}
