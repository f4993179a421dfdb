import type {
  RefusalBody,
  RefusalCode,
  Route,
  RouteReply,
  RouteRequest,
} from '@mendshift/contract/core';
import { sharedTexts } from '@mendshift/contract/locales';
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig as Request,
} from 'axios';

type Reply<R extends Route> =
  RouteReply<R> | ((request: RouteRequest<R>) => RouteReply<R>);
type Answer = (request: Request) => { status: number; data: unknown };

/** An in-memory server behind axios. It returns replies typed by the contract, and holds none of the rules. */
export interface FakeServer {
  adapter: AxiosAdapter;
  isOffline: boolean;
  reply: <R extends Route>(route: R, reply: NoInfer<Reply<R>>) => void;
  refuse: (
    route: Route,
    status: number,
    code: RefusalCode,
    rest?: Partial<RefusalBody>,
  ) => void;
  /** What the app has sent to a route, parsed as the real server would. */
  requests: <R extends Route>(route: R) => RouteRequest<R>[];
}

export function createFakeServer(): FakeServer {
  const answers = new Map<Route, Answer>();
  const received: Request[] = [];

  const server: FakeServer = {
    isOffline: false,
    reply: (route, reply) =>
      void answers.set(route, (request) => ({
        status: route.reply ? 200 : 204,
        data: reply instanceof Function ? reply(parse(route, request)) : reply,
      })),
    refuse: (route, ...refused) => void answers.set(route, refusal(...refused)),
    requests: (route) =>
      received
        .filter((request) => match(route, request))
        .map((request) => parse(route, request)),
    adapter(config) {
      if (server.isOffline)
        return Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
      received.push(config);
      const answer =
        [...answers].find(([route]) => match(route, config))?.[1] ??
        refusal(404, 'not_found');
      const response = {
        ...answer(config),
        statusText: '',
        headers: {},
        config,
      };
      return response.status < 400
        ? Promise.resolve(response)
        : Promise.reject(
            new AxiosError(
              'Refused',
              AxiosError.ERR_BAD_RESPONSE,
              config,
              null,
              response,
            ),
          );
    },
  };
  return server;
}

function refusal(
  status: number,
  code: RefusalCode,
  rest?: Partial<RefusalBody>,
): Answer {
  return () => ({
    status,
    data: { code, message: sharedTexts.en.refusals[code], ...rest },
  });
}

/** The path's parameters, if the request is for this route. */
function match(route: Route, { method, url }: Request): object | null {
  const found = url?.match(
    `^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  );
  if (!found || method?.toUpperCase() !== route.method) return null;
  const params = { ...found.groups };
  return route.params?.safeParse(params).success === false ? null : params;
}

function parse<R extends Route>(route: R, request: Request): RouteRequest<R> {
  const query = Object.entries<unknown>(
    (request.params ?? {}) as Record<string, unknown>,
  ).filter(([, value]) => value !== null);
  return {
    ...(route.params && { params: route.params.parse(match(route, request)) }),
    ...(route.query && { query: route.query.parse(Object.fromEntries(query)) }),
    ...(route.body && {
      body: route.body.parse(JSON.parse(String(request.data))),
    }),
  } as RouteRequest<R>;
}
