import type {
  Language,
  Route,
  RouteReply,
  RouteRequest,
} from '@mendshift/contract/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Services } from '../services';

/** A request whose caller has been let in and whose input has been parsed. */
export type Call<R extends Route> = RouteRequest<R> & {
  caller: R['access'] extends 'public' ? undefined : Caller;
  language: Language;
  /** For uploads and downloads. */
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A route with no `reply` answers 204, or with the file or page that its handler returns. */
type Answer<R extends Route> = R extends { reply: object }
  ? RouteReply<R>
  : void | string | Buffer | NodeJS.ReadableStream;

export type Handler<R extends Route> = (
  call: Call<R>,
  services: Services,
) => Answer<R> | Promise<Answer<R>>;

export interface ServedRoute {
  route: Route;
  handle: (call: never, services: Services) => unknown;
}

export function serve<R extends Route>(
  route: R,
  handle: Handler<NoInfer<R>>,
): ServedRoute {
  return { route, handle };
}
