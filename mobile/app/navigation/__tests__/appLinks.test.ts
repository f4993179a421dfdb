import { expect, jest, test } from '@jest/globals';
import { screenPaths } from '@mendshift/contract/core';
import { notificationRoutes } from '@mendshift/contract/notifications';
import type { ExpoConfig } from 'expo/config';

test("Android opens every screen's link in the app, and leaves unsubscribing to the browser", () => {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: 'https://mendshift.test' });
  const { android } = jest.requireActual<ExpoConfig>('../../../app.config');
  const claims = android?.intentFilters?.flatMap(({ data }) => data ?? []);
  const opensInApp = (path: string): boolean | undefined =>
    claims?.some(({ pathPrefix = '' }) => path.startsWith(pathPrefix));

  expect(
    Object.values(screenPaths).filter((path) => !opensInApp(path)),
  ).toEqual([]);
  expect(opensInApp(`/api${notificationRoutes.unsubscribe.path}`)).toBe(false);
});
