import { SPREADSHEET_TYPES, type SpreadsheetFormat } from '@ambufleet/core/api/tables';
import type { FastifyReply } from 'fastify';

/** The handler then returns the file's text, bytes or stream. `name` is ours, never a user's text. */
export function offerSpreadsheet(reply: FastifyReply, name: string, format: SpreadsheetFormat): void {
  void reply
    .type(SPREADSHEET_TYPES[format])
    .header('content-disposition', `attachment; filename="${name}.${format}"`);
}
