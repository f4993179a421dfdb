import { startApp } from '@mendshift/mobile/app/startApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createLocalPush } from '../stand-ins/app/localPush';

declare global {
  /** Set by a browser test that runs a server of its own. */
  var devServerUrl: string | undefined;
}

// The machine that served the bundle also runs the dev server, for a browser and for a phone on its network.
const host =
  Platform.OS === 'web'
    ? window.location.hostname
    : (Constants.expoConfig?.hostUri ?? 'localhost').replace(/:\d+$/, '');

startApp({
  serverUrl:
    globalThis.devServerUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${host}:4000`,
  push: globalThis.devServerUrl ? null : createLocalPush(`ws://${host}:4001`),
});
