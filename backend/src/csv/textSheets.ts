import Papa from 'papaparse';
import { TOP_LINES, type Sheet } from './sheet';
import { UnreadableTable } from './unreadable';

const DELIMITERS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 200_000;
const CHUNK_CHARACTERS = 4_000_000;
const MARKED_ENCODINGS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function cutAt(text: string, delimiter: string): Sheet {
  const format = { delimiter, newline: '\n' } as const;
  return {
    name: null,
    top: Papa.parse<string[]>(text.slice(0, TOP_CHARACTERS), { ...format, preview: TOP_LINES }).data,
    forEachLine(visit) {
      let number = 0;
      Papa.parse<string[]>(text, {
        ...format,
        chunkSize: CHUNK_CHARACTERS,
        step({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>) {
          number += 1;
          // An open quote swallows the rows after it, which would otherwise vanish unreported.
          if (errors.length > 0 && cells.some((cell) => cell.trimEnd().includes('\n'))) {
            throw new UnreadableTable(
              `Row ${number} opens a quote (") that is not closed. Close or remove it.`,
            );
          }
          visit(cells, number, meta.cursor / text.length);
        },
      } as Papa.ParseConfig<string[]>);
    },
  };
}

/** The text cut at each usual separator. The one under which a header appears is the file's own. */
export function textSheets(bytes: Uint8Array): Sheet[] {
  const encoding = MARKED_ENCODINGS[Buffer.from(bytes.subarray(0, 2)).toString('hex')];
  const text = new TextDecoder(encoding).decode(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new UnreadableTable('The file is empty.');
  if (text.includes('\0'))
    throw new UnreadableTable('This is neither text nor an .xlsx workbook. Save it as .xlsx or “CSV UTF-8”.');
  return DELIMITERS.map((delimiter) => cutAt(text, delimiter));
}
