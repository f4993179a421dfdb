import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tabsByRole } from '@/constants/tabs';
import { useUser } from '@/features/auth/useUser';
import { screenNamed } from './screens';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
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
