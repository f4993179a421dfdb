import type { ReactNode } from 'react';

export function FacilitySetupScreen(): ReactNode {
  return null;
}
