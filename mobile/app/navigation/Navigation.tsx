import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootParams, ScreenParams } from '@/constants/screens';
import { UserContext } from '@/features/auth/useUser';
import { useAppSelector } from '@/redux/hooks';
import { useServices } from '@/services/context';
import { useTheme } from '@/theme';
import { audienceOf } from './access';
import { linkingFor } from './linking';
import { RootStack } from './RootStack';
import { Session } from './Session';

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const user = useAppSelector((state) => state.session.user);
  const audience = audienceOf(user);
  const linking = useMemo(
    () => linkingFor(audience, serverUrl),
    [audience, serverUrl],
  );
  const container = useNavigationContainerRef<RootParams>();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  // The first container opens the launch address. Signing in or out makes a new one, which opens this.
  const [nextPath, setNextPath] = useState<string>();
  const rememberNextPath = (): void => {
    const route = container.getCurrentRoute();
    const params: ScreenParams['SignIn'] =
      route?.name === 'SignIn' ? route.params : undefined;
    setNextPath(params?.next ?? '/');
  };

  return (
    <UserContext value={user}>
      <NavigationContainer
        key={audience}
        ref={container}
        linking={linking}
        theme={theme}
        initialState={nextPath ? linking.getStateFromPath(nextPath) : undefined}
        onReady={rememberNextPath}
        onStateChange={rememberNextPath}
        documentTitle={{
          formatter: (options) =>
            [options?.title, t('common.appName')].filter(Boolean).join(' · '),
        }}
      >
        <RootStack audience={audience} />
        {user && <Session />}
      </NavigationContainer>
    </UserContext>
  );
}
