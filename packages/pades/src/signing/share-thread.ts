import { setImmediate as letOthersRun } from 'node:timers/promises';

const MILLISECONDS_AT_A_STRETCH = 10;

let lastBreak = 0;

/** Signing never waits for anything, so a long run of it has to make way by itself. */
export async function shareThread(): Promise<void> {
  if (performance.now() - lastBreak < MILLISECONDS_AT_A_STRETCH) return;
  await letOthersRun();
  lastBreak = performance.now();
}
