import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { access, type Audience } from './access';
import { screenNamed } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export function RootStack({ audience }: { audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const { tabs, stack } = access[audience];

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {tabs.length > 0 && <Stack.Screen name="Tabs" component={Tabs} />}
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
