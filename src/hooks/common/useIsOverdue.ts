import { useEffect, useState } from 'react';

/** Returns true once `isWaiting` has been true for `timeoutMs` without interruption. */
export function useIsOverdue(isWaiting: boolean, timeoutMs: number): boolean {
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsOverdue(true), timeoutMs);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isWaiting, timeoutMs]);

  return isWaiting && isOverdue;
}
