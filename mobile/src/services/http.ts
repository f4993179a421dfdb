import { create } from 'axios';
import { i18n } from '@/locales';
import { sessionToken } from './sessionToken';

/** The one axios instance. `startApp` gives it the server's address. */
export const http = create({
  // Expo's fetch refuses the `{uri}` parts that uploads are made of.
  adapter: 'xhr',
  timeout: 20_000,
  paramsSerializer: { indexes: null },
});

/** For the requests that the platform makes itself, such as an image's. */
export function requestHeaders(): Record<string, string> {
  const token = sessionToken.current();
  return {
    'Accept-Language': i18n.language,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

http.interceptors.request.use(
  (config) => {
    config.headers.set(requestHeaders());
    return config;
  },
  null,
  { synchronous: true },
);
