import { useEffect, useState } from 'react';
import { useAppSelector } from '@/redux/hooks';
import { useFormat } from './useFormat';

/** The server's time in milliseconds, so that a phone with a wrong clock still counts down truly. */
export function useNow(refreshMs = 30_000): number {
  const offsetMs = useAppSelector((state) => state.device.clockOffsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), refreshMs);
    return () => clearInterval(timer);
  }, [refreshMs]);

  return deviceNow + offsetMs;
}

/** `YYYY-MM-DD` by the server's time, in this device's zone. */
export function useToday(): string {
  return useFormat().dateOf(useNow(60_000));
}
