import { LRUCache } from 'lru-cache';
import { SECOND } from '../clock';

const PAUSE = SECOND;
const REGAIN_EACH = 3 * SECOND;
const TRUST_LASTS = 5 * SECOND;

/** How hard a crew of `size` may press on what lies outside. */
export function createPace(size: number, now = () => performance.now()) {
  const trusted = new LRUCache<string, true>({ max: 1000, ttl: TRUST_LASTS });
  let resumed = { at: 0, width: size };

  /** How many jobs may run at once. */
  function width() {
    const since = now() - resumed.at;
    return since < 0 ? 0 : Math.min(size, resumed.width + Math.floor(since / REGAIN_EACH));
  }

  return {
    width,
    /** Pauses, goes on at half the width, and wins the rest back one by one. */
    slowDown() {
      if (width() > 0) resumed = { at: now() + PAUSE, width: Math.ceil(width() / 2) };
    },
    /** A target gets one job at a time, unless it has just answered one. */
    trust: (target: string) => void trusted.set(target, true),
    trusts: (target: string) => trusted.has(target)
  };
}
