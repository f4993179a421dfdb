import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusal';

/** The bundler puts a hash of the content in these files' names. */
const hashedName = /[-.][0-9a-f]{32}\b/;

/** Serves the built web app, if there is one. Every screen's address answers with its one page. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string | undefined,
): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header(
          'cache-control',
          hashedName.test(path)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) &&
      !/^\/api(\/|$)|^[^?]*\./.test(request.url);
    if (!root || !isScreen) throw notFound();
    return reply.sendFile('index.html');
  });
}
