import { useEffect, useState } from 'react';

/** A value once it has stopped changing. Objects are compared by content, so a literal may be passed. */
export function useDebounced<Value>(value: Value, delayMs = 300): Value {
  const [latest, setLatest] = useState(value);
  const [settled, setSettled] = useState(value);
  if (JSON.stringify(value) !== JSON.stringify(latest)) setLatest(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(latest), delayMs);
    return () => clearTimeout(timer);
  }, [latest, delayMs]);

  return settled;
}
