import type { ItemState } from '@/screens/bulk-sign/item-state';
import { SIGNABLE, WRONG_INVOICE } from './documents';

export const PAGES = ['intro', 'select', 'review', 'confirm', 'watch', 'recover', 'ready'] as const;
export type PageName = (typeof PAGES)[number];

/**
 * Everything that has happened in the practice. Each count and sentence on each page is worked out
 * from this alone. It is stored, so that an interrupted run keeps its choices.
 */
export interface Rehearsal {
  introPlayed: boolean;
  /** The batch, in the order of the list. */
  ticked: readonly string[];
  /** The learner went on with nothing ticked, so the practice ticked everything. */
  tickedForThem: boolean;
  opened: readonly string[];
  sawDifferences: boolean;
  /** They picked the wrong invoice out from among the differences. */
  sawWrongInvoice: boolean;
  confirmedBy: 'biometrics' | 'code' | null;
  /** How many beats of its script the batch has played. */
  beats: number;
  retried: boolean;
}

const UNSIGNED = { confirmedBy: null, beats: 0, retried: false };

export const FRESH_REHEARSAL: Rehearsal = {
  introPlayed: false,
  ticked: [],
  tickedForThem: false,
  opened: [],
  sawDifferences: false,
  sawWrongInvoice: false,
  ...UNSIGNED
};

export type Move =
  | { type: 'arrive'; page: number }
  | { type: 'toggle'; id: string; inReview?: boolean }
  | { type: 'open'; id: string; atTotal?: boolean }
  | { type: 'confirm'; by: 'biometrics' | 'code' }
  | { type: 'playIntro' | 'selectAll' | 'clear' | 'beat' | 'retry' | 'replay' };

/**
 * Which of a batch fail. The connection always drops once. A cancellation needs a batch of three, so
 * that something is still signed, and never rescues the learner from the wrong invoice.
 */
export function mishapsIn(ticked: readonly string[]) {
  const sound = ticked.filter(id => id !== WRONG_INVOICE);
  const [dropped = ticked[0], next] = sound.slice(sound.length > 3 ? 1 : 0);
  return { dropped, cancelled: ticked.length > 2 ? next : undefined };
}

interface Beat {
  id: string;
  during: 'signing' | 'checking';
  then: 'signed' | 'checking' | 'dropped' | 'refused';
}

function scriptOf({ ticked, retried }: Pick<Rehearsal, 'ticked' | 'retried'>): Beat[] {
  const { dropped, cancelled } = mishapsIn(ticked);
  const firstPass = ticked.flatMap((id): Beat[] =>
    id === dropped
      ? [
          { id, during: 'signing', then: 'checking' },
          { id, during: 'checking', then: 'dropped' }
        ]
      : [{ id, during: 'signing', then: id === cancelled ? 'refused' : 'signed' }]
  );
  return retried && dropped
    ? [...firstPass, { id: dropped, during: 'signing', then: 'signed' }]
    : firstPass;
}

export const isPlaying = (rehearsal: Rehearsal) => rehearsal.beats < scriptOf(rehearsal).length;

export function stepOf(rehearsal: Rehearsal, id: string): ItemState['step'] {
  const script = scriptOf(rehearsal);
  const now = script[rehearsal.beats];
  if (now?.id === id) return now.during;
  return (
    script
      .slice(0, rehearsal.beats)
      .filter(beat => beat.id === id)
      .at(-1)?.then ?? 'queued'
  );
}

/** Other ticks make another batch, which has been neither confirmed nor signed. */
function withTicks(rehearsal: Rehearsal, isTicked: (id: string) => boolean): Rehearsal {
  return { ...rehearsal, ...UNSIGNED, ticked: SIGNABLE.filter(isTicked), tickedForThem: false };
}

/** No page blocks the way on, so arriving does whatever the page needs to have happened. */
function arrive(rehearsal: Rehearsal, page: number): Rehearsal {
  const reached = (name: PageName) => page >= PAGES.indexOf(name);
  let now = rehearsal;
  if (reached('review') && now.ticked.length === 0)
    now = { ...withTicks(now, () => true), tickedForThem: true };
  if (PAGES[page] === 'review') now = { ...now, sawDifferences: true };
  if (!reached('recover')) return now;
  const played = scriptOf({ ...now, retried: now.retried && reached('ready') });
  return { ...now, beats: Math.max(now.beats, played.length) };
}

export function after(now: Rehearsal, move: Move): Rehearsal {
  switch (move.type) {
    case 'arrive':
      return arrive(now, move.page);
    case 'playIntro':
      return { ...now, introPlayed: true };
    case 'selectAll':
    case 'clear':
      return withTicks(now, () => move.type === 'selectAll');
    case 'toggle': {
      if (!SIGNABLE.includes(move.id)) return now;
      const unticks = now.ticked.includes(move.id);
      const next = withTicks(now, id => (id === move.id ? !unticks : now.ticked.includes(id)));
      if (move.id !== WRONG_INVOICE) return next;
      return {
        ...next,
        sawWrongInvoice: unticks && (now.sawWrongInvoice || move.inReview === true)
      };
    }
    case 'open':
      return {
        ...now,
        opened: [...new Set([...now.opened, move.id])],
        sawWrongInvoice: now.sawWrongInvoice || (move.id === WRONG_INVOICE && move.atTotal === true)
      };
    case 'confirm':
      // A batch that ran unconfirmed was not the one that this confirms.
      return { ...now, ...(now.confirmedBy ? {} : UNSIGNED), confirmedBy: move.by };
    case 'beat':
      return isPlaying(now) ? { ...now, beats: now.beats + 1 } : now;
    case 'retry':
      return isPlaying(now) ? now : { ...now, retried: true };
    case 'replay':
      return { ...now, beats: 0, retried: false };
  }
}
