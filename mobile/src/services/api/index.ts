import { resources } from '@mendshift/contract/core';
import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

export {
  itemsOf,
  listFor,
  mutationFor,
  queryFor,
  undoOnFailure,
} from './endpoints';
export { isOffline, toApiError } from './errors';

/** Each feature injects its endpoints from its own `api.ts`. */
export const api = createApi({
  baseQuery,
  tagTypes: resources,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
