import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './palettes';
import { fonts } from './typography';

/** Our theme, for the parts that react-native-paper draws. */
export function toPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: {
        labelLarge: {
          fontFamily: fonts.medium,
          fontWeight: 'normal',
          fontSize: 16,
          letterSpacing: 0,
        },
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.action,
      primaryContainer: colors.action,
      onPrimaryContainer: colors.onAction,
      onSurface: colors.text,
      error: colors.badge,
      onError: colors.onBadge,
      backdrop: colors.scrim,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level2: colors.card,
        level3: colors.card,
      },
    },
  };
}
