import { useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';

const TICK_INTERVAL_MS = 60_000;

/** Returns the time, updated at each whole minute since `originTimeMs` and on return to the foreground. */
export function useCurrentTime(originTimeMs = 0): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const elapsedTickCount = Math.floor((now.getTime() - originTimeMs) / TICK_INTERVAL_MS);
    const nextTickTimeMs = originTimeMs + (elapsedTickCount + 1) * TICK_INTERVAL_MS;
    const delayMs = Math.min(nextTickTimeMs - Date.now(), TICK_INTERVAL_MS);
    const timer = setTimeout(() => setNow(new Date()), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [now, originTimeMs]);

  useForegroundEffect(() => setNow(new Date()));

  return now;
}
