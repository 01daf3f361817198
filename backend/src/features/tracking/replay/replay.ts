import { readFile, stat } from 'node:fs/promises';
import { ApiError, createApiClient, createHttp } from '@ambufleet/core/api/client';
import {
  DISCARD_REASONS,
  gpsApi,
  type DiscardReason,
  type FeedReceipt,
  type SentFix,
} from '@ambufleet/core/api/gps';
import type { TableChoices } from '@ambufleet/core/api/tables';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { UnreadableTable } from '../../../csv/unreadable';
import { OperatorError } from '../../../operatorError';
import { play, type Pace } from './play';
import { readFixes, type RecordedFix } from './readFixes';

const MOST_MEGABYTES = 200;
const SKIPPED_ROWS_SHOWN = 20;

export interface ReplayOptions extends Pace, TableChoices {
  url: string;
  key: string;
}

async function loadFixes(file: string, choices: TableChoices): Promise<RecordedFix[]> {
  if ((await stat(file)).size > MOST_MEGABYTES * 1e6) {
    throw new OperatorError(`${file} is over ${MOST_MEGABYTES} MB. Split it.`);
  }
  try {
    const { fixes, skipped, assumedDayFirst } = await readFixes(await readFile(file), choices);
    if (assumedDayFirst) console.error('Dates such as 01/02/2027 were read with the day first.');
    for (const { row, reason } of skipped.slice(0, SKIPPED_ROWS_SHOWN))
      console.error(`Skipped row ${row}: ${reason}`);
    if (skipped.length > SKIPPED_ROWS_SHOWN) console.error(`Skipped ${skipped.length} rows in all.`);
    if (fixes.length === 0) throw new UnreadableTable('It has no fix that can be played.');
    return fixes;
  } catch (error) {
    if (!(error instanceof UnreadableTable)) throw error;
    const hint = error.outline ? ' See --sheet and --columns.' : '';
    throw new OperatorError(`${file}: ${error.message}${hint}`);
  }
}

function senderTo({ url, key }: ReplayOptions): (fixes: SentFix[]) => Promise<FeedReceipt> {
  const http = createHttp(url);
  http.defaults.headers.common.Authorization = `Bearer ${key}`;
  const api = createApiClient(http);
  return (fixes) =>
    api(gpsApi.fixes, { body: { fixes } }).catch((error: unknown) => {
      throw error instanceof ApiError ? new OperatorError(`${url}: ${error.message}`) : error;
    });
}

export async function replay(file: string, options: ReplayOptions): Promise<void> {
  const fixes = await loadFixes(file, options);
  const send = senderTo(options);
  const length = (fixes.at(-1)!.at - fixes[0]!.at) / options.speed;
  const duration =
    length < 2 * MINUTE ? `${Math.ceil(length / SECOND)} s` : `${Math.round(length / MINUTE)} min`;
  console.log(`Playing ${fixes.length} fixes over ${duration}.`);

  let accepted = 0;
  const discards = new Map<DiscardReason, number>();
  for await (const batch of play(fixes, options)) {
    const receipt = await send(batch);
    accepted += receipt.accepted;
    for (const [reason, count] of Object.entries(receipt.reasons ?? {}) as [DiscardReason, number][]) {
      discards.set(reason, (discards.get(reason) ?? 0) + count);
    }
  }
  console.log(`Accepted ${accepted}, discarded ${fixes.length - accepted}.`);
  for (const [reason, count] of discards) console.log(`  ${count}: ${DISCARD_REASONS[reason]}`);
}
