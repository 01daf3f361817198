/** A workbook reads `_x0041_` as "A", and XML has no U+FFFE or U+FFFF. hucre escapes only control characters. */
const UNSAFE = /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi;

function escape(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Every cell of an .xlsx goes through this, so that its text reads back as it was typed. */
export function forWorkbook<Value>(value: Value): Value | string {
  return typeof value === 'string' ? value.replace(UNSAFE, escape) : value;
}
