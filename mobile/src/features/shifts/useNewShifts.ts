import { useState } from 'react';
import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Counts the postings she was alerted to that the list doesn't hold yet. They wait for a tap, so that cards never move under her thumb. */
export function useNewShifts(listed: readonly { id: string }[]): {
  count: number;
  clear: () => void;
} {
  const [ids, setIds] = useState<string[]>([]);

  useSocketEvent('notification.new', ({ kind, refId }) => {
    if (kind === 'new_shift' || kind === 'urgent')
      setIds((known) => [...new Set([...known, refId])]);
  });

  return {
    count: ids.filter((id) => !listed.some((shift) => shift.id === id)).length,
    clear: () => setIds([]),
  };
}
