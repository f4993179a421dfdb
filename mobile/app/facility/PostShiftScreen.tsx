import type { ReactNode } from 'react';

export function PostShiftScreen(): ReactNode {
  return null;
}
