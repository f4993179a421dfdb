import type { ReactNode } from 'react';

export function ApplicationScreen(): ReactNode {
  return null;
}
