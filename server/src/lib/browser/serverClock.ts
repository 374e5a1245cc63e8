import { SECOND_MS } from '@staulotse/core/duration';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

let clockOffsetMs = 0;

/** Ages and expiry follow the server's clock, because the editor's computer can be minutes off. */
export function synchronizeClock(response: Response): void {
  const serverDate = response.headers.get('Date');
  if (serverDate) clockOffsetMs = Date.parse(serverDate) - Date.now();
}

export function getServerTime(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

export function useServerTime(): Date {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
