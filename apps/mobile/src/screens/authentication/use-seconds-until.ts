import { useSyncExternalStore } from 'react';

function watchClock(onTick: () => void) {
  const ticking = setInterval(onTick, 250);
  return () => clearInterval(ticking);
}

/** Whole seconds left, down to 0. Read from the clock, so time in the mail app counts too. */
export function useSecondsUntil(moment: Date | undefined) {
  return useSyncExternalStore(watchClock, () =>
    moment ? Math.max(0, Math.ceil((moment.getTime() - Date.now()) / 1000)) : 0
  );
}
