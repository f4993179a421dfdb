import { createContext, use } from 'react';
import { useTheme, type Tone } from '@/theme';

export const IsOnTint = createContext(false);

/** A tone's fill, or the card's color where the surface below is already tinted. */
export function useToneFill(tone: Tone): string {
  const { colors, tones } = useTheme();
  return use(IsOnTint) ? colors.card : tones[tone].fill;
}
