export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './app';
export * from './gestures';
export { network } from './network';

/** Node's side: PDF fixtures, `codeIn`, `linkIn`, `multipart` and `SEED_PASSWORD`. */
export const { backstage } = globalThis;
