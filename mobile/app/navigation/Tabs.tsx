import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { TabBar } from '@/components/shell/TabBar';
import { tabsByRole } from '@/constants/tabs';
import { useUser } from '@/features/auth/useUser';
import { useIsWide } from '@/theme';
import { screenNamed } from './screens';
import { useTabs } from './useTabs';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const isWide = useIsWide();

  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => !isWide && <BottomBar {...props} />}
    >
      {tabsByRole[role].map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screenNamed(name)}
          options={{ title: t(`common.screens.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}

function BottomBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const tabs = useTabs(state.routeNames[state.index], (name) =>
    navigation.navigate(name, undefined, { merge: true }),
  );
  return <TabBar tabs={tabs} />;
}
