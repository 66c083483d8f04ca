import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { haptics } from '@/device/haptics';
import type { Control } from '@/screens/bulk-sign/Spotlight';

const HINT_AFTER_MS = 4000;
const MOVE_MS = 1300;

/** The next move on a page. */
export interface Cue {
  on: Control;
  hint: string;
  /** Makes the move, for "Show me". */
  perform: () => void;
  /** The move follows something that takes a while to read. */
  slow?: boolean;
}

/** When to hint at a page's cue, and "Show me", which follows its cues until none is left. */
export function useCoaching(cue: Cue | null, solved: boolean, active: boolean) {
  const move = active && cue ? `${cue.on} ${cue.hint}` : null;
  const [overdueMove, setOverdueMove] = useState<string | null>(null);
  const [showing, setShowing] = useState(false);
  if (showing && !move) setShowing(false);
  if (overdueMove && overdueMove !== move) setOverdueMove(null);

  const perform = useEffectEvent(() => cue?.perform());
  const patience = cue?.slow ? 2.5 : 1;
  useEffect(() => {
    if (!move) return;
    const timer = showing
      ? setTimeout(() => perform(), MOVE_MS * patience)
      : setTimeout(() => setOverdueMove(move), HINT_AFTER_MS * patience);
    return () => clearTimeout(timer);
  }, [move, showing, patience]);

  const wasSolved = useRef(solved);
  useEffect(() => {
    if (active && solved && !wasSolved.current) haptics.tap();
    wasSolved.current = solved;
  }, [active, solved]);

  return {
    showing,
    hinting: move !== null && (showing || overdueMove === move),
    showMe: () => {
      setShowing(true);
      cue?.perform();
    }
  };
}
