import type { ReactNode } from 'react';

export function ShiftDetailScreen(): ReactNode {
  return null;
}
