/** Each lane has its own runner, so a code never waits behind a batch's mail or a stamp. */
export const LANES = ['urgent', 'mail', 'work', 'slow'] as const;
export type Lane = (typeof LANES)[number];
