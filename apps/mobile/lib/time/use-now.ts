import { useSyncExternalStore } from 'react';
import { useSignedIn } from '../session/hooks';

// Polled, because a timer set for the moment itself misses sleep and clock changes.
function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The server's time. The component renders again when one of the moments passes. */
export function useNow(moments: (string | null | undefined)[]) {
  const { now } = useSignedIn().access;
  useSyncExternalStore(
    everySecond,
    () =>
      moments.filter((moment) => moment && Date.parse(moment) <= now()).length
  );
  return now();
}
