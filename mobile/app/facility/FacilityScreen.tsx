import type { ReactNode } from 'react';

export function FacilityScreen(): ReactNode {
  return null;
}
