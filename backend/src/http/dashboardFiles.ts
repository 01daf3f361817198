import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const hidden = { config: { access: 'public' }, schema: { hide: true } } as const;

/** The web build under /app. A path with no file extension is one of the app's own screens. */
export async function serveDashboard(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  app.get('/', hidden, (_request, reply) => reply.redirect('/app'));
  app.get('/app', hidden, (_request, reply) => reply.sendFile('index.html'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, ({ params: { '*': file } }, reply) => {
    if (!/\.\w+$/.test(file)) return reply.sendFile('index.html');
    const hashed = /^(_expo|assets)\//.test(file);
    return reply.sendFile(encodeURI(file), hashed ? { maxAge: '1y', immutable: true } : {});
  });
}
