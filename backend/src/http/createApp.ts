import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { version } from '../paths';
import { answerError, describeForLog } from './errors';
import { notFound, Refusal } from './refusals';

/** Routes that take files or batches set their own. */
const BODY_LIMIT = 64 * 1024;
const GOOGLE_TILES = 'https://tile.googleapis.com';

export interface AppOptions {
  /** Where warnings and errors go; standard error unless given. Requests are never logged. */
  logStream?: { write(line: string): void };
  /** Addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Another origin that may call the API, such as the development server's. */
  corsOrigin?: string;
}

/** Fastify with its plumbing and no routes of ours. */
export async function createApp({ logStream, trustProxy, corsOrigin }: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: 'warn',
      stream: logStream ?? process.stderr,
      // URLs hold GPS keys and searches for patients.
      serializers: { err: describeForLog, req: ({ method }) => ({ method }) },
    },
    childLoggerFactory: (logger) => logger,
    bodyLimit: BODY_LIMIT,
    // A Hindi letter takes nine bytes of a URL, so the longest search is over Node's own limit.
    http: { maxHeaderSize: 32 * 1024 },
    trustProxy: trustProxy ?? false,
    forceCloseConnections: 'idle',
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler<ZodType>((route) => {
    const validate = validatorCompiler(route);
    if (route.httpPart !== 'querystring') return validate;
    // `?status=&q=` is how a form sends filters that were left blank.
    return (query: object) =>
      validate(Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')));
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  // Clients often name a content type and send no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });

  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) => {
    done(
      body
        ? new Refusal(400, 'invalid', 'Send the body as JSON, with Content-Type: application/json.')
        : null,
    );
  });

  // Trackers send thousands of requests a second, and are not browsers.
  app.addHook('onRoute', (route) => {
    if (route.config?.access === 'feed') Object.assign(route, { helmet: false, compress: false });
  });
  if (corsOrigin) await app.register(cors, { origin: corsOrigin, methods: 'GET,POST,PUT,PATCH,DELETE' });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:', GOOGLE_TILES],
        connectSrc: ["'self'", 'data:', 'blob:', GOOGLE_TILES],
        workerSrc: ["'self'", 'blob:'],
        // An office network may run the dashboard over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED + 3 },
  });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ambufleet', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
