export * from './preparing';
export { appendArchiveTimestamp, appendSignature, joinRevisions } from './signing/append';
export { hasUnlockedFields, isCurrentState, rebuildState } from './signing/state';
export { newSerial } from './signing/timestamp';
export type * from './types';
