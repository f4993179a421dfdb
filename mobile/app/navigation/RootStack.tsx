import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { SideBar } from '@/components/shell/SideBar';
import { useIsWide } from '@/theme';
import { access, type Audience } from './access';
import { screenNamed } from './screens';
import { Tabs } from './Tabs';
import { useTabs } from './useTabs';

const Stack = createNativeStackNavigator();

export function RootStack({ audience }: { audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { tabs, stack } = access[audience];
  const hasTabs = tabs.length > 0;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => (
        <View style={styles.frame}>
          {hasTabs && isWide && (
            <Side
              state={state}
              dispatch={(action) => navigation.dispatch(action)}
            />
          )}
          <View role="main" style={styles.main}>
            {children}
          </View>
        </View>
      )}
      screenLayout={({ route, navigation, children }) => (
        <ErrorBoundary
          key={recordIdOf(route.params)}
          onBack={hasTabs ? () => navigation.goBack() : undefined}
        >
          {children}
        </ErrorBoundary>
      )}
    >
      {hasTabs && <Stack.Screen name="Tabs" component={Tabs} />}
      {stack.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={screenNamed(name)}
          options={{ title: t(`common.screens.${name}`) }}
        />
      ))}
    </Stack.Navigator>
  );
}

/** A link can point the open screen at another record, and nothing typed for the first may carry over. */
function recordIdOf(params: object = {}): string {
  return String(Object.entries(params).find(([name]) => name.endsWith('Id')));
}

interface SideProps {
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
}

/** Outside the stack, so that it stays in place when a screen opens over the tabs. */
function Side({
  state: {
    routes: [tabsRoute],
  },
  dispatch,
}: SideProps): ReactNode {
  const tabs = useTabs(
    tabsRoute && getFocusedRouteNameFromRoute(tabsRoute),
    (screen) =>
      dispatch(
        CommonActions.navigate('Tabs', { screen, merge: true }, { pop: true }),
      ),
  );
  return <SideBar tabs={tabs} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
