import { registerApi } from '@ambufleet/core/api/reports';
import type { SpreadsheetFormat } from '@ambufleet/core/api/tables';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import type { Client } from './client';

/** The register's rows by their headings, read by another library than the one that wrote them. */
export async function readRegister(
  { api }: Client,
  query: { from: string; to: string; format: SpreadsheetFormat; patientNames?: boolean },
): Promise<Record<string, unknown>[]> {
  const file = (await api(registerApi.export, { query, responseType: 'arraybuffer' })) as Buffer;
  const [header = [], ...rows] =
    query.format === 'xlsx'
      ? await readSheet(file)
      : Papa.parse<unknown[]>(file.toString(), { dynamicTyping: true, skipEmptyLines: true }).data;
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [String(name), row[index]])));
}
