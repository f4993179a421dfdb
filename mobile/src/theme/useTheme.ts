import { StyleSheet, useColorScheme } from 'react-native';
import { dark, light, type Theme, type Tone } from './palettes';

/** A color for text and icons: one of the theme's, or a tone's text color. */
export type Ink = Exclude<keyof Theme['colors'], 'map'> | Tone;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

export function useInk(ink: Ink): string {
  const { colors, tones } = useTheme();
  return isTone(ink) ? tones[ink].text : colors[ink];
}

function isTone(ink: Ink): ink is Tone {
  return ink in light.tones;
}

/** Builds a style sheet once for each scheme, and returns the hook that picks one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
