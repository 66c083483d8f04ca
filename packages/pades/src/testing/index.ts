export { timestampTokens } from '../signing/timestamp';
export { testAuthority } from './authority';
export * from './corpus';
export * from './fixtures';
export * from './rendering';
export * from './validators';
