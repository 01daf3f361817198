import { LIST_NAMES, listsApi, MAX_LIST_BYTES } from '@ambufleet/core/api/lists';
import { toCsv } from '@ambufleet/core/csv';
import { Mutex } from 'async-mutex';
import { offerSpreadsheet } from '../../http/downloads';
import type { Feature } from '../../http/host';
import { Refusal } from '../../http/refusals';
import { readInThread } from '../../http/tableThread';
import { recordAudit } from '../audit/record';
import { ownPlacesOf } from '../places/ownPlaces';
import { Directory } from './directory';
import { rowsOf, template, workbookOf } from './exportLists';
import { importLists } from './importLists';
import type { ListFile, ReadSheet } from './readListFile';

const FILE_TYPE = 'application/x-list-file';

export const listsRoutes: Feature = (host) => {
  const { context } = host;
  const reading = new Mutex();
  const shareByUser = new Map<string, number>();

  host.app.addContentTypeParser(FILE_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  host.route(
    listsApi.import,
    async (call) => {
      const { actor, query, request } = call;
      const file = { ...query, bytes: request.body as Buffer, now: context.clock.now() };
      const sheets = await reading.runExclusive(() => readInThread<ListFile, ReadSheet[]>('listFile', file));
      const unsettled = sheets.find(({ fault }) => fault);
      if (unsettled && !query.preview)
        throw new Refusal(
          422,
          'unreadable_file',
          [unsettled.name, unsettled.fault].filter(Boolean).join(': '),
        );
      try {
        return { sheets: await importLists(host, call, sheets, (share) => shareByUser.set(actor.id, share)) };
      } finally {
        shareByUser.delete(actor.id);
        ownPlacesOf(context.db).forget(actor.orgId);
      }
    },
    {
      bodyLimit: MAX_LIST_BYTES,
      // Browsers call a CSV anything from text/plain to application/vnd.ms-excel.
      onRequest: async (request) => void (request.raw.headers['content-type'] = FILE_TYPE),
    },
  );

  host.route(listsApi.progress, async ({ actor }) => ({ share: shareByUser.get(actor.id) ?? 0 }));

  host.route(listsApi.export, async ({ actor, query: { list, format }, reply, now }) => {
    const rows = rowsOf(list, await Directory.open(context, actor));
    await recordAudit(context.db, actor, { action: 'list_exported', to: LIST_NAMES[list], at: now });
    offerSpreadsheet(reply, LIST_NAMES[list], format);
    return format === 'csv' ? Buffer.from(toCsv(rows)) : workbookOf([[LIST_NAMES[list], rows]]);
  });

  host.route(listsApi.template, ({ reply }) => {
    offerSpreadsheet(reply, 'Ambufleet template', 'xlsx');
    return template();
  });
};
