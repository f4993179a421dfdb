import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import { signedOut } from '@/features/auth/sessionSlice';
import { clockCompared } from '@/redux/deviceSlice';
import { http } from '../http';
import { sessionToken } from '../sessionToken';
import { toApiError, type ApiError } from './errors';

export type BaseQuery = BaseQueryFn<AxiosRequestConfig, unknown, ApiError>;

export const baseQuery: BaseQuery = async (request, { signal, dispatch }) => {
  const token = sessionToken.current();
  try {
    const response = await http.request<unknown>({ ...request, signal });
    const serverTime = Date.parse(String(response.headers['x-server-time']));
    // A reply that may come from a cache tells an old time.
    const isCacheable = String(response.headers['cache-control']).includes(
      'max-age',
    );
    if (serverTime && !isCacheable)
      dispatch(clockCompared(serverTime - Date.now()));
    return { data: response.status === 204 ? null : response.data };
  } catch (thrown) {
    const error = toApiError(thrown);
    // A late answer to an earlier session must not end the present one.
    if (error.status === 401 && token && token === sessionToken.current())
      dispatch(signedOut());
    return { error };
  }
};
