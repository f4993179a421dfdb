import type { ReactNode } from 'react';

export function FindScreen(): ReactNode {
  return null;
}
