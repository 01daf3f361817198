import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { Received } from '@ambufleet/core/api/endpoint';
import { mapsApi, MAX_MAP_UPLOAD_BYTES, TOO_LARGE_TO_UPLOAD } from '@ambufleet/core/api/maps';
import { toIso } from '@ambufleet/core/time';
import { schemaOf } from '../../http/createHost';
import type { Actor, Host } from '../../http/host';
import { conflict, Refusal } from '../../http/refusals';
import { unlessStalled } from '../../http/uploads';
import { checkFile } from '../../maps/import/pbfBlocks';
import { scratchPath } from '../../maps/mapFolder';
import { OperatorError } from '../../operatorError';
import { recordAudit } from '../audit/record';
import { planUpload } from './importPlan';

const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

async function* withinLimit(body: IncomingMessage): AsyncGenerator<Buffer> {
  let bytes = 0;
  // Left open on a refusal, which still has to be sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    if ((bytes += chunk.length) > MAX_MAP_UPLOAD_BYTES) throw tooLarge(TOO_LARGE_TO_UPLOAD);
    yield chunk;
  }
}

/** Streams the body to disk, and refuses at once what is plainly not a whole .osm.pbf file. */
async function receive(body: IncomingMessage, file: string): Promise<void> {
  try {
    await unlessStalled(body, () => pipeline(withinLimit(body), createWriteStream(file)));
    await checkFile(file);
  } catch (error) {
    await rm(file, { force: true });
    if (body.readableAborted) throw new Refusal(400, 'invalid', 'The upload was interrupted.');
    throw error instanceof OperatorError ? new Refusal(422, 'not_a_map', error.message) : error;
  }
}

export async function addUploadRoute(host: Host): Promise<void> {
  const { app, context } = host;
  const { db, maps, dataDir, clock } = context;
  const { upload } = mapsApi;
  let receiving = false;

  host.route(mapsApi.plan, ({ actor, query }) => planUpload(context, actor, query.bytes, query.city));

  await app.register((scope, _options, registered) => {
    // The body is the file, whatever type the client gives it.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));

    scope.put<{ Querystring: Received<typeof upload>['query'] }>(
      upload.path,
      { config: { access: upload.access }, schema: schemaOf(upload) },
      async (request, reply) => {
        const actor = request.session as Actor;
        // Without a stated length, the import itself checks the fit.
        const statedBytes = Number(request.headers['content-length'] ?? 0);
        const { cities, refusal } = await planUpload(context, actor, statedBytes, request.query.city);
        if (statedBytes > MAX_MAP_UPLOAD_BYTES) throw tooLarge(TOO_LARGE_TO_UPLOAD);
        if (refusal) throw tooLarge(refusal);
        if (receiving || maps.status().importing) {
          throw conflict('import_running', 'Another map is being imported. Wait for it to finish.');
        }
        receiving = true;
        try {
          const file = await scratchPath(dataDir);
          await receive(request.raw, file);
          await recordAudit(db, actor, { action: 'map_uploaded', at: toIso(clock.now()) });
          maps.startImport(file, request.query.fileName, cities);
        } finally {
          receiving = false;
        }
        return reply.code(upload.status).send(maps.status());
      },
    );
    registered();
  });
}
