import { router, useNavigation, type Href } from 'expo-router';
import { Keyboard } from 'react-native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useUser } from '@/contexts/SessionContext';
import { PAGES, type Rehearsal } from './practice/rehearsal';
import { NOT_BEGUN, writeProgress, type Progress } from './progress';

const LAST_PAGE = PAGES.length - 1;

/** The run under way, saved at every change. */
export function useProgress(start: Progress) {
  const userId = useUser().id;
  const navigation = useNavigation();
  const [progress, setProgress] = useState(start);
  const finished = useRef(false);

  useEffect(() => {
    if (finished.current) return;
    void writeProgress(userId, progress);
    // Going back out is a choice too: it keeps the page, but the tutorial stops opening itself.
    return navigation.addListener('beforeRemove', () => {
      if (!finished.current) void writeProgress(userId, { ...progress, seen: true });
    });
  }, [navigation, progress, userId]);

  const turnTo = useCallback((wanted: number) => {
    const page = Math.min(LAST_PAGE, Math.max(0, wanted));
    Keyboard.dismiss();
    setProgress(now => ({ ...now, page, seen: now.seen || page === LAST_PAGE }));
  }, []);

  const record = useCallback((change: Partial<Rehearsal>) => {
    setProgress(now => ({ ...now, rehearsal: { ...now.rehearsal, ...change } }));
  }, []);

  /** Ends the run, so that a replay starts afresh. A screen underneath is returned to as it was. */
  const leaveFor = useCallback(
    async (destination: Href) => {
      if (finished.current) return;
      finished.current = true;
      await writeProgress(userId, { ...NOT_BEGUN, seen: true });
      router.dismissTo(destination);
    },
    [userId]
  );

  return { ...progress, turnTo, record, leaveFor };
}
