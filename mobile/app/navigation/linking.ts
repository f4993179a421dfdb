import { screenPaths } from '@mendshift/contract/core';
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootParams, ScreenParams } from '@/constants/screens';
import { access, type Audience } from './access';

type State = PartialState<NavigationState>;

interface Linking extends LinkingOptions<RootParams> {
  getStateFromPath: (path: string) => State;
}

const paths = { ...screenPaths, NotFound: '*' };

function pathsOf(
  names: readonly (keyof ScreenParams)[],
): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, paths[name]]));
}

/** Every address leads somewhere: a visitor signs in first, and a new account finishes its setup. */
export function linkingFor(audience: Audience, serverUrl: string): Linking {
  const { tabs, stack } = access[audience];
  const hasTabs = tabs.length > 0;
  const home: State = { routes: [{ name: hasTabs ? 'Tabs' : stack[0] }] };
  const config: Linking['config'] = {
    initialRouteName: hasTabs ? 'Tabs' : stack[0],
    screens: {
      ...pathsOf(stack),
      ...(hasTabs && { Tabs: { screens: pathsOf(tabs) } }),
    },
  };

  function stateAt(address: string): State {
    const path = address.replace(/^\/*/, '/');
    const [pathname, query] = path.split('?');
    if (pathname === '/') return home;
    if (pathname === screenPaths.SignIn)
      return stateAt(new URLSearchParams(query).get('next') ?? '/');
    if (audience === 'visitor')
      return { routes: [{ name: 'SignIn', params: { next: path } }] };
    return getStateFromPath(path, config) ?? home;
  }

  return {
    prefixes: [createURL('/'), serverUrl],
    config,
    getStateFromPath: stateAt,
  };
}
