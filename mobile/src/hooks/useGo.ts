import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { ScreenParams } from '@/constants/screens';
import { isTabOf } from '@/constants/tabs';
import { useAppSelector } from '@/redux/hooks';

type Destination = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[keyof ScreenParams];

interface Go {
  to: (...destination: Destination) => void;
  /** Opens a screen in place of this one, so that Back skips it. */
  replace: (...destination: Destination) => void;
  back: () => void;
}

/** Reaches any screen by name. Which ones are tabs depends on the role, and callers needn't know. */
export function useGo(): Go {
  const navigation = useNavigation();
  const role = useAppSelector((state) => state.session.user?.role);

  return useMemo(() => {
    const openWith =
      (move: 'push' | 'replace') =>
      (...[screen, params]: Destination): void =>
        navigation.dispatch(
          role && isTabOf(role, screen)
            ? CommonActions.navigate('Tabs', { screen, params }, { pop: true })
            : StackActions[move](screen, params),
        );
    const push = openWith('push');

    return {
      to: (...destination) => {
        // The second tap of a double tap comes from a screen that is already covered.
        if (navigation.isFocused()) push(...destination);
      },
      replace: openWith('replace'),
      back: () => {
        if (navigation.isFocused() && navigation.canGoBack())
          navigation.goBack();
      },
    };
  }, [navigation, role]);
}
