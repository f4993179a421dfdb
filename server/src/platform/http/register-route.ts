import { refusalBody, type Route } from '@mendshift/contract/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { announceChange } from '../realtime/changes';
import type { Authenticate, Caller, Services } from '../services';
import { languageOf } from './language';
import { forbidden, Refusal } from './refusal';
import type { ServedRoute } from './serve';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

function schemaOf({
  summary,
  access,
  params,
  query,
  body,
  reply,
}: Route): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(access !== 'public' && { description: `For: ${access.join(', ')}.` }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      '4xx': refusalBody,
      ...(reply
        ? { 200: reply }
        : { '2xx': z.unknown().describe('No content, or a file') }),
    },
  };
}

export function registerRoute(
  app: FastifyInstance,
  { route, handle }: ServedRoute,
  services: Services,
  authenticate: Authenticate,
): void {
  async function admit(request: FastifyRequest): Promise<void> {
    if (route.access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    request.caller = token ? await authenticate(token, services) : undefined;
    if (!request.caller) throw new Refusal(401, 'signed_out');
    if (!route.access.includes(request.caller.role))
      throw forbidden('wrong_role');
  }

  app.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route),
    onRequest: admit,
    handler: async (request, reply) => {
      const { params, query, body, caller } = request;
      const call = {
        params,
        query,
        body,
        caller,
        language: languageOf(request),
        request,
        reply,
      };
      const answer = await handle(call as never, services);
      if (caller && route.changes) {
        // The write is committed, so failing to tell her other devices must not fail it.
        await announceChange(
          services.db,
          [caller.id],
          route.changes,
          caller.sessionId,
        ).catch((err: unknown) =>
          request.log.warn({ err }, 'change not announced'),
        );
      }
      return answer === undefined ? reply.code(204).send() : answer;
    },
  });
}
