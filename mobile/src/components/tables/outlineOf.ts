import { ApiError } from '@ambufleet/core/api/client';
import { tableOutline, type TableOutline } from '@ambufleet/core/api/tables';

/** The sheets and columns that came with a refusal which a choice among them may settle. */
export function outlineOf(error: Error | null): TableOutline | undefined {
  return error instanceof ApiError ? tableOutline.safeParse(error.problem.table).data : undefined;
}
