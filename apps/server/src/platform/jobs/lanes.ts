/** These share the mail server's connections, and an earlier one always goes first. */
export const MAIL_LANES = ['urgent', 'mail', 'news'] as const;

/** Each of these has a runner of its own, so a stamp never waits behind the registry. */
export const OWN_LANES = ['requests', 'outcomes', 'work', 'slow'] as const;

export const LANES = [...MAIL_LANES, ...OWN_LANES];
export type Lane = (typeof LANES)[number];
