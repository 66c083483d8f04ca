import { router, useNavigation, type Href } from 'expo-router';
import { Keyboard } from 'react-native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { goBack } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { haptics } from '@/device/haptics';
import { after, isPlaying, PAGES, type Move } from './practice/rehearsal';
import { NOT_BEGUN, writeProgress, type Progress } from './progress';

const LAST_PAGE = PAGES.length - 1;
/** Slow enough to be watched. */
const BEAT_MS = 750;

function turned({ seen, rehearsal }: Progress, wanted: number): Progress {
  const page = Math.min(LAST_PAGE, Math.max(0, wanted));
  return {
    page,
    seen: seen || page === LAST_PAGE,
    rehearsal: after(rehearsal, { type: 'arrive', page })
  };
}

/** The run under way, saved at every change. */
export function useProgress(start: Progress) {
  const userId = useUser().id;
  const navigation = useNavigation();
  const [progress, setProgress] = useState(() => turned(start, start.page));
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
    Keyboard.dismiss();
    setProgress(now => turned(now, wanted));
  }, []);

  const make = useCallback((move: Move) => {
    if (['toggle', 'selectAll'].includes(move.type)) haptics.select();
    setProgress(now => ({ ...now, rehearsal: after(now.rehearsal, move) }));
  }, []);

  useEffect(() => {
    if (progress.page < PAGES.indexOf('watch') || !isPlaying(progress.rehearsal)) return;
    const next = setTimeout(() => make({ type: 'beat' }), BEAT_MS);
    return () => clearTimeout(next);
  }, [make, progress]);

  /** Ends the run, so that a replay starts afresh. With no destination, it goes back. */
  const leaveFor = useCallback(
    async (destination?: Href) => {
      if (finished.current) return;
      finished.current = true;
      await writeProgress(userId, { ...NOT_BEGUN, seen: true });
      if (destination) router.dismissTo(destination);
      else goBack();
    },
    [userId]
  );

  return { ...progress, turnTo, make, leaveFor };
}
