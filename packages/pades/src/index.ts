export { loadLettering } from './appearance/draw';
export { preparePdf } from './preparing/prepare';
export { appendSignature } from './signing/append';
export { isCurrentState, rebuildState } from './signing/state';
export type * from './types';
