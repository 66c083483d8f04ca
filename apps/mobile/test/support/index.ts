export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './account';
export * from './app';
export * from './gestures';
export { network } from './network';
export * from './office';
export * from './phone';
export * from './signing';
export * from './wizard';

/** Node's side: PDF fixtures, `codeIn`, `linkIn`, `multipart` and `SEED_PASSWORD`. */
export const { backstage } = globalThis;
