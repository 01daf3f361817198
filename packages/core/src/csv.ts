import Papa from 'papaparse';

export type CsvValue = string | number | null | undefined;

/** What a spreadsheet would run as a formula, even after leading blanks or typed in full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

type CsvRows = readonly (readonly CsvValue[])[];

/** One or more whole lines. Text never becomes a formula, so give amounts as numbers. */
export function csvLines(rows: CsvRows): string {
  // Some spreadsheets also split cells at semicolons and tabs.
  const quotes = (value: CsvValue) => /[;\t]/.test(String(value));
  return `${Papa.unparse([...rows], { escapeFormulae: FORMULA_START, quotes })}\r\n`;
}

/** A file for a spreadsheet; the first row is the header. The byte-order mark makes Excel read UTF-8. */
export function toCsv(rows: CsvRows): string {
  return `\uFEFF${csvLines(rows)}`;
}
