import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const self = "'self'";
const none = "'none'";

/** Security headers, cross-origin access and compression, for every reply. */
export async function setHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // React Native for Web makes its style sheets while it runs.
        styleSrc: [self, "'unsafe-inline'"],
        // Documents are fetched with the session's token, then shown from memory.
        imgSrc: [self, 'blob:', 'data:'],
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        formAction: [self],
        baseUri: [none],
        frameAncestors: [none],
      },
    },
  });
  // Sessions are bearer tokens and never cookies, so another origin gains nothing by being let in.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'x-server-time'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
}
