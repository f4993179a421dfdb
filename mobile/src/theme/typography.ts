import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const fontFiles: Record<string, FontSource> = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  ...Feather.font,
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;
