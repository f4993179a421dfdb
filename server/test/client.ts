import {
  fillPath,
  type RefusalBody,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@mendshift/contract/core';

type Input<R extends Route> = Partial<RouteInput<R>>;

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function addressOf(route: Route, { params, query = {} }: AnyInput) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []]
      .flat()
      .map((value): [string, string] => [name, String(value)]),
  );
  return `${fillPath(route.path, params)}?${new URLSearchParams(pairs).toString()}`;
}

/** Calls the API over HTTP. */
export class Client {
  constructor(
    protected readonly server: { url: string },
    readonly headers: Record<string, string> = {},
  ) {}

  /** Any request, with whatever it gets. `path` is below `/api`; `body` is JSON or a form. */
  async request(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.server.url}/api${path}`, {
      method,
      headers: {
        ...this.headers,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: json ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** A contract route, with whatever it gets. */
  attempt<R extends Route>(route: R, input: Input<R> = {}) {
    return this.request(
      route.method,
      addressOf(route, input as AnyInput),
      (input as AnyInput).body,
    );
  }

  /** A contract route that must succeed. Returns its reply. */
  async call<R extends Route>(
    route: R,
    input: Input<R> = {},
  ): Promise<RouteReply<R>> {
    const { status, body } = await this.attempt(route, input);
    if (status >= 400)
      throw new Error(
        `${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`,
      );
    return body;
  }

  /** A contract route that must be refused. Returns the refusal. */
  async refusal<R extends Route>(
    route: R,
    input: Input<R> = {},
  ): Promise<RefusalBody & { status: number }> {
    const { status, body } = await this.attempt(route, input);
    if (status < 400)
      throw new Error(`${route.method} ${route.path} was not refused`);
    return { status, ...body };
  }
}
