import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useIsWide } from '@/theme';

export const HasFab = createContext(false);

const fabClearance = 72;

/** The height of the home bar, unless a tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return use(BottomTabBarHeightContext) === undefined || isWide ? bottom : 0;
}

/** The room that scrolling content leaves after its last line. */
export function useScrollEndPadding(): number {
  return space.lg + useBottomInset() + (use(HasFab) ? fabClearance : 0);
}
