import { features } from '#features/index';

export const servedRoutes = features.flatMap(({ routes = [] }) =>
  routes.map(({ route }) => route),
);

/** Those that need no input. */
export const plainReads = servedRoutes.filter(
  ({ method, params, query }) =>
    method === 'GET' && !params && query?.safeParse({}).success !== false,
);
