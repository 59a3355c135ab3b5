import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/**
 * Returns `select(now)`, evaluated every second and on return to the foreground.
 * The component re-renders only when the selected value changes.
 */
export function useClock<Value extends string | number | boolean | null>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}
