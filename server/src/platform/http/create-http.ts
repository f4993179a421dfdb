import type { Server } from 'node:http';
import { problemsOf } from '@mendshift/contract/core';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { z } from 'zod';
import type { Services } from '../services';
import { languageOf } from './language';
import { invalid, notFound, Refusal } from './refusal';

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 404) return notFound();
  if (status === 413) return new Refusal(status, 'too_large');
  if (status === 429) return new Refusal(status, 'too_many_requests');
  return status < 500
    ? new Refusal(status, 'unreadable_request')
    : new Refusal(500, 'server_error');
}

function refuse(
  err: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(err);
  if (refusal.code === 'server_error')
    request.log.error({ err, req: request }, 'request failed');
  reply
    .code(refusal.status)
    .type('application/json')
    .removeHeader('content-disposition')
    .send(refusal.toBody(languageOf(request)));
}

/** Many clients label every request as JSON, even one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text ? parseJson(request, text, done) : done(null),
  );
}

const drainMs = 20_000;

/** A connection that was busy when closing began would otherwise be kept alive, and hold up the stop. */
function closeWhenDrained(server: Server): void {
  const sweep = setInterval(() => server.closeIdleConnections(), 50).unref();
  const giveUp = setTimeout(
    () => server.closeAllConnections(),
    drainMs,
  ).unref();
  server.once('close', () => [sweep, giveUp].forEach(clearTimeout));
}

/** Fastify, set up to parse with the contract's shapes and to answer every failure with a refusal. */
export function createHttp({ log, settings }: Services): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({
    loggerInstance,
    bodyLimit: 100_000,
    requestTimeout: 120_000,
    trustProxy: settings.trustProxy,
    frameworkErrors: refuse,
  });
  app.decorateRequest('caller');
  acceptEmptyJson(app);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input);
    if (!error) return { value: data };
    return {
      error: httpPart === 'params' ? notFound() : invalid(problemsOf(error)),
    };
  });
  // Parsing drops what the contract doesn't name, so a stray column never leaves the server.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(refuse);
  app.addHook('preClose', (done) => {
    closeWhenDrained(app.server);
    done();
  });
  return app;
}
