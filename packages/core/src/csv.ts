export type CsvValue = string | number | null | undefined;

/** What a spreadsheet would run as a formula, even after leading blanks or typed in full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function toField(value: CsvValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  const inert = FORMULA_START.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/**
 * A file for a spreadsheet; the first row is the header. Text never becomes a formula, so give amounts as
 * numbers. The byte-order mark makes Excel read UTF-8.
 */
export function toCsv(rows: readonly (readonly CsvValue[])[]): string {
  return `\uFEFF${rows.map((row) => `${row.map(toField).join(',')}\r\n`).join('')}`;
}
