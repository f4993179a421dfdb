import type { ReactNode } from 'react';

export function ApplicantScreen(): ReactNode {
  return null;
}
