import {
  fillPath,
  type Page,
  type Resource,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@mendshift/contract/core';
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { BaseQuery } from './baseQuery';

type Builder = EndpointBuilder<BaseQuery, Resource, 'api'>;
type Nothing = Record<never, never>;

type WithOptionalEmpties<Parts> = Partial<Parts> & {
  [
    Part in keyof Parts as Nothing extends Parts[Part] ? never : Part
  ]: Parts[Part];
};

/** `{params, query, body}`. A part that needs nothing may be left out, and so may the whole. */
type RouteArg<R extends Route> =
  Nothing extends WithOptionalEmpties<RouteInput<R>>
    ? WithOptionalEmpties<RouteInput<R>> | void
    : WithOptionalEmpties<RouteInput<R>>;

interface Parts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

interface CacheOptions {
  /** Seconds. */
  keepUnusedDataFor?: number;
}

function requestFor(
  route: Route,
  arg: unknown,
  cursor?: string | null,
): AxiosRequestConfig {
  const { params, query, body }: Parts = arg ?? {};
  return {
    method: route.method,
    url: fillPath(route.path, params),
    params: { cursor, ...query },
    data: body ?? (route.body && {}),
  };
}

export function queryFor<R extends Route>(
  build: Builder,
  route: R,
  options?: CacheOptions,
): QueryDefinition<RouteArg<R>, BaseQuery, Resource, RouteReply<R>, 'api'> {
  return build.query<RouteReply<R>, RouteArg<R>>({
    ...options,
    query: (arg) => requestFor(route, arg),
    providesTags: route.reads,
  });
}

/** For a route that answers `{items, nextCursor}`. */
export function listFor<R extends Route & { reply: z.ZodType<Page<unknown>> }>(
  build: Builder,
  route: R,
  options?: CacheOptions,
): InfiniteQueryDefinition<
  RouteArg<R>,
  string | null,
  BaseQuery,
  Resource,
  z.output<R['reply']>,
  'api'
> {
  return build.infiniteQuery<z.output<R['reply']>, RouteArg<R>, string | null>({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    },
    query: ({ queryArg, pageParam }) => requestFor(route, queryArg, pageParam),
    providesTags: route.reads,
  });
}

// These refusals mean that the screen was out of date, so it reloads as it would after a success.
const outOfDateStatuses = [403, 404, 409];

export function mutationFor<R extends Route>(
  build: Builder,
  route: R,
): MutationDefinition<RouteArg<R>, BaseQuery, Resource, RouteReply<R>, 'api'> {
  return build.mutation<RouteReply<R>, RouteArg<R>>({
    query: (arg) => requestFor(route, arg),
    invalidatesTags: (_reply, error) =>
      !error || outOfDateStatuses.includes(error.status)
        ? (route.changes ?? [])
        : [],
  });
}

/** The rows of every page loaded so far. */
export function itemsOf<Item>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Takes back a change that was shown before the server agreed to it. */
export async function undoOnFailure(
  shown: { undo: () => void },
  request: { unwrap: () => Promise<unknown> },
): Promise<void> {
  try {
    await request.unwrap();
  } catch (error) {
    shown.undo();
    throw error;
  }
}
