import { useEffect, useState } from 'react';
import { minuteMs } from '../domain/time';

/** The clock for domain rules, moving on often enough that expiries show by themselves. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), minuteMs / 2);
    return () => clearInterval(timer);
  }, []);
  return now;
}
