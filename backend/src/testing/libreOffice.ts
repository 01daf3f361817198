import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { makeTempDir, removeDir } from './database';
import { isInstalled } from './programs';

export const hasLibreOffice = isInstalled('soffice');

/** Commas, quotes and UTF-8, with each cell taken as if it were typed in English (India). */
const AS_TYPED = '--infilter=Text - txt - csv (StarCalc):44,34,76,1,,16393,false,true';
const FORMATS = {
  xlsx: 'xlsx',
  csv: 'csv:Text - txt - csv (StarCalc):44,34,76',
  'UTF-16 with tabs': 'txt:Text - txt - csv (StarCalc):9,34,65535',
};

/** Opens CSV text or a workbook in LibreOffice Calc, and saves it again. */
export async function savedByLibreOffice(
  content: string | Buffer,
  format: keyof typeof FORMATS,
): Promise<Buffer> {
  const folder = await makeTempDir();
  const isText = typeof content === 'string';
  const source = path.join(folder, isText ? 'table.csv' : 'table.xlsx');
  try {
    await writeFile(source, content);
    await promisify(execFile)('soffice', [
      `-env:UserInstallation=${pathToFileURL(path.join(folder, 'profile')).href}`,
      ...(isText ? [AS_TYPED] : []),
      ...['--headless', '--convert-to', FORMATS[format], '--outdir', path.join(folder, 'saved'), source],
    ]);
    return await readFile(path.join(folder, 'saved', `table.${FORMATS[format].split(':')[0]}`));
  } finally {
    await removeDir(folder);
  }
}
