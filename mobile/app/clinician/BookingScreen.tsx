import type { ReactNode } from 'react';

export function BookingScreen(): ReactNode {
  return null;
}
