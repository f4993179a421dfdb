import { useSessionSync } from '@/features/auth/useSessionSync';
import { useChatSync } from '@/features/chat/useChatSync';
import { useIncomingAlerts } from '@/features/notifications/useIncomingAlerts';

/** What runs for as long as somebody is signed in, whichever screen is showing. */
export function Session(): null {
  useSessionSync();
  useIncomingAlerts();
  useChatSync();
  return null;
}
