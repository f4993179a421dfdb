import type { ReactNode } from 'react';

export function FacilityPageScreen(): ReactNode {
  return null;
}
