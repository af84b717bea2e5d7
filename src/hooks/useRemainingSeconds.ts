import { differenceInSeconds } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Counts down to `deadline` and stops at 0. The caller renders once a second. */
export function useRemainingSeconds(deadline: string): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, differenceInSeconds(deadline, nowMs));
}
