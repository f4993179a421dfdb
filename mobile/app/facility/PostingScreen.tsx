import type { ReactNode } from 'react';

export function PostingScreen(): ReactNode {
  return null;
}
