import type { Answer } from '@ambufleet/core/api/endpoint';
import { historyImportsApi } from '@ambufleet/core/api/historyImports';
import { HOUR, toIso } from '@ambufleet/core/time';
import { and, desc } from 'drizzle-orm';
import { historyImports } from '../../../db/schema/demand';
import { schemaOf } from '../../../http/createHost';
import type { Actor, Host } from '../../../http/host';
import { actOnce } from '../../../http/idempotency';
import { found } from '../../../http/refusals';
import { visibleRow, visibleTo } from '../../../http/scope';
import { audited } from '../../audit/auditedWrite';
import type { Histories } from '../history/histories';
import { takingTurns } from '../turns';
import { forgetUnfinishedImports, importHistory, type Upload } from './importHistory';
import { setPin } from './pins';
import { UploadRoom } from './uploadRoom';

export async function attachImports(host: Host, histories: Histories): Promise<void> {
  const { context } = host;
  const progressOf = new Map<string, Answer<typeof historyImportsApi.progress>>();
  const inTurn = takingTurns();
  const room = new UploadRoom();

  await host.app.register(async (scope) => {
    // Browsers call a CSV anything from text/plain to application/vnd.ms-excel. The handler reads the stream.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    const { path, access, response } = historyImportsApi.create;
    const schema = schemaOf(historyImportsApi.create);
    const options = {
      config: { access },
      schema: { ...schema, response: { ...(schema.response as object), 200: response } },
    };

    scope.post<{ Querystring: Upload['query'] }>(path, options, async (request, reply) => {
      const { raw, query, session } = request;
      const once: Upload['once'] = (act) => actOnce(context.db, request, toIso(context.clock.now()), act);
      const { id: userId, orgId } = session as Actor;
      const report: Upload['report'] = (stage, share) => progressOf.set(userId, { stage, share });
      const answer = await room.hold(orgId, raw, (bytes) =>
        inTurn('import', () =>
          importHistory(context, histories, { orgId, userId, bytes, query, report, once }),
        ).finally(() => progressOf.delete(userId)),
      );
      return reply.code(query.preview ? 200 : 201).send(answer);
    });
  });

  host.route(historyImportsApi.pin, async ({ actor, body: { name, place } }) => {
    await setPin(context, actor.orgId, name, place);
    return { ok: true as const };
  });

  host.route(
    historyImportsApi.progress,
    async ({ actor }) => progressOf.get(actor.id) ?? { stage: null, share: 0 },
  );

  host.route(historyImportsApi.list, async ({ actor }) => ({
    items: await context.db
      .select()
      .from(historyImports)
      .where(and(visibleTo(actor, historyImports), historyImports.complete))
      .orderBy(desc(historyImports.position)),
    nextCursor: null,
  }));

  host.write(
    historyImportsApi.undo,
    audited('history_import_undone', async ({ actor, params }, tx) => {
      const mine = visibleRow(actor, historyImports, params.id);
      return found(await tx.delete(historyImports).where(mine).returning(), 'import').id;
    }),
    async () => ({ ok: true as const }),
  );

  host.every(HOUR, 'forget unfinished imports', () => forgetUnfinishedImports(context));
}
