import { useSessionSync } from '@/features/auth/useSessionSync';

/** What runs for as long as somebody is signed in, whichever screen is showing. */
export function Session(): null {
  useSessionSync();
  return null;
}
