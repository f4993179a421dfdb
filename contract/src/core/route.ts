import type { z } from 'zod';
import type { Resource, Role } from './vocabulary';

/** One HTTP operation. The server serves it, the app calls it and OpenAPI describes it, all from this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'public' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer is 204 or a file. */
  reply?: z.ZodType;
  reads?: readonly Resource[];
  changes?: readonly Resource[];
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** The same once parsed. */
export type RouteRequest<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteReply<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : void;

/** Puts values in place of a pattern's `:name` parts. */
export function fillPath(
  pattern: string,
  params: Readonly<Record<string, string | number | undefined>> = {},
): string {
  return pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
