import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useInk, type Ink } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Screen readers skip icons: the words beside one, or its button's label, carry the meaning. */
export function Icon({
  name,
  size = 18,
  color = 'text',
}: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useInk(color)} />;
}
