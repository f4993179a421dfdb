import type { ReactNode } from 'react';

export function SubmissionScreen(): ReactNode {
  return null;
}
