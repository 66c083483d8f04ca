import { useIsRestoring } from '@tanstack/react-query';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { keptStore } from '@/api/kept';
import { usableCode } from './mailed-codes';

/** The code sheet that is open, and on which screen. Only closing the app leaves one behind. */
export const openPrompt = keptStore<{ path: string; documentIds: readonly string[] } | null>(
  'code-prompt',
  null
);

export const scopeOf = (documentIds: readonly string[]) => [...documentIds].sort().join();

/** The sheet that was open when the app was closed, for as long as its code can be entered. */
export function interruptedPrompt() {
  const prompt = openPrompt.get();
  return prompt && usableCode(scopeOf(prompt.documentIds)) ? prompt : null;
}

/** A phone starts the app on Home. This goes on to the screen that was waiting for a code. */
export function useReturnToCodeEntry() {
  const isRestoring = useIsRestoring();
  const pathname = usePathname();
  const goOn = useEffectEvent(() => {
    const prompt = interruptedPrompt();
    if (prompt && pathname === '/') router.push(prompt.path as Href);
  });
  useEffect(() => {
    if (!isRestoring) goOn();
  }, [isRestoring]);
}
