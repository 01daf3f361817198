export function bookingNumber(serial: number): string {
  return `B-${String(serial).padStart(6, '0')}`;
}

/** The digits of a booking number however it is typed: `B-000123`, `b123` or `123`. */
export function readSerial(typed: string): number | null {
  const digits = /^#?(?:b[\s-]*)?(\d{1,9})$/i.exec(typed)?.[1];
  return digits ? Number(digits) : null;
}
