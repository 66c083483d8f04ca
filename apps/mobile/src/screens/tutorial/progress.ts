import { router } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '@/contexts/SessionContext';
import { storage } from '@/device/storage';
import { SIGNABLE } from './practice/documents';
import { FRESH_REHEARSAL, type Rehearsal } from './practice/rehearsal';

/** Kept per user on this device, whichever company is active, and through sign-outs. */
export interface Progress {
  /** The user has reached the end or chosen to leave. An app that was closed midway has not. */
  seen: boolean;
  page: number;
  rehearsal: Rehearsal;
}

export const NOT_BEGUN: Progress = { seen: false, page: 0, rehearsal: FRESH_REHEARSAL };

const keyOf = (userId: string) => `tutorial:${userId}`;

// Storage that fails costs only a place in the tutorial, which is not worth an error.
export async function readProgress(userId: string): Promise<Progress> {
  const saved = (await storage.read<Progress>(keyOf(userId)).catch(() => null)) ?? NOT_BEGUN;
  // An earlier version kept less of a rehearsal, and its ticks in the order that they were made.
  const ticked = SIGNABLE.filter(id => saved.rehearsal.ticked.includes(id));
  return { ...saved, rehearsal: { ...FRESH_REHEARSAL, ...saved.rehearsal, ticked } };
}

export function writeProgress(userId: string, progress: Progress): Promise<void> {
  return storage.write(keyOf(userId), progress).catch(() => undefined);
}

/** The address says where Skip leads, since a browser's reload forgets the screen underneath. */
export const openTutorialOverBulkSign = () => router.push('/tutorial?from=bulk-sign');

/** Opens the tutorial over Bulk sign, for a user who has not seen it. */
export function useTutorialOnFirstUse() {
  const userId = useUser().id;
  useEffect(() => {
    let stillHere = true;
    void readProgress(userId).then(({ seen }) => {
      if (stillHere && !seen) openTutorialOverBulkSign();
    });
    return () => {
      stillHere = false;
    };
  }, [userId]);
}
