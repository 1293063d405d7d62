import { useEffect, useState } from 'react';

export const MINUTE_MS = 60_000;

/** The time now, drawn afresh each minute. */
export function useMinuteClock(): number {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
