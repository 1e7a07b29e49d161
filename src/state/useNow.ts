import { useEffect, useState } from 'react';
import type { Timestamp } from '@/domain/time';
import { useNotebook } from './notebook';

/** The notebook's time, renewed at every interval. */
export function useNow(intervalMs: number): Timestamp {
  const { now } = useNotebook();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), intervalMs);
    return () => clearInterval(timer);
  }, [now, intervalMs]);
  return time;
}
