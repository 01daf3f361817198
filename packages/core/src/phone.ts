const NATIONAL_LENGTH = 10;
const PREFIXES = ['', '0', '91', '091', '0091', '+91', '+910'];

/** `+91` and ten digits, or null. Prefixes go by length, since 9123456789 is a whole number. */
export function normalisePhone(typed: string): string | null {
  const compact = typed.replace(/[\s\p{Cf}\p{Pd}().]/gu, '');
  const national = compact.slice(-NATIONAL_LENGTH);
  const prefix = compact.slice(0, -NATIONAL_LENGTH);
  return /^[1-9]\d{9}$/.test(national) && PREFIXES.includes(prefix) ? `+91${national}` : null;
}

export function isMobile(phone: string): boolean {
  return /^\+91[6-9]/.test(phone);
}

export function formatPhone(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}
