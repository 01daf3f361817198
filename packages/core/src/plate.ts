/** What plates are compared by: no spaces, punctuation or case. */
export function plateKey(regNumber: string): string {
  return regNumber.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** State series (`KA 01 AB 1234`, `DL 1C AA 1111`) or Bharat series (`22 BH 1234 AA`). */
export function isUsualPlate(regNumber: string): boolean {
  return /^([A-Z]{2}\d{1,2}[A-Z]{0,3}\d{4}|\d{2}BH\d{4}[A-Z]{1,2})$/.test(plateKey(regNumber));
}

/** The last four digits, which is what crews call a vehicle. */
export function callSign(regNumber: string): string {
  const key = plateKey(regNumber);
  return /(\d{1,4})\D*$/.exec(key)?.[1] ?? key.slice(-4);
}
