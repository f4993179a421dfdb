import type { ReactNode } from 'react';

export function ApplicantsScreen(): ReactNode {
  return null;
}
