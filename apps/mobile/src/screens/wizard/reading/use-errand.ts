import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '@/contexts/ConnectionContext';

export interface Errand {
  /** The same errand has the same name in every render. */
  name: string;
  run: (signal: AbortSignal) => Promise<unknown>;
}

/** Runs the errand while online, and calls it off as soon as it is no longer the one to run. */
export function useErrand(errand: Errand | undefined) {
  const name = useOnline() ? errand?.name : undefined;
  const run = useEffectEvent((signal: AbortSignal) => errand?.run(signal));

  useEffect(() => {
    if (name === undefined) return;
    const controller = new AbortController();
    void run(controller.signal);
    return () => controller.abort();
  }, [name]);
}
