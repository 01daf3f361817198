import type { CallOptions } from '@ambufleet/core/api/client';
import { SPREADSHEET_TYPES, type SpreadsheetFormat } from '@ambufleet/core/api/tables';
import { saveFile } from '../platform/saveFile';

/** Saves the spreadsheet that `call` answers with, as `name` and the format's ending. */
export async function download(
  name: string,
  format: SpreadsheetFormat,
  call: (options: CallOptions) => Promise<unknown>,
): Promise<void> {
  const bytes = (await call({ responseType: 'arraybuffer', timeout: 0 })) as ArrayBuffer;
  await saveFile(`${name}.${format}`, new Uint8Array(bytes), SPREADSHEET_TYPES[format]);
}
