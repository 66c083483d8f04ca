export { testAuthority } from './authority';
export { readCorpus } from './corpus';
export * from './fixtures';
export { changedArea, decodeQr, pageText, renderPage } from './rendering';
export type { Rendering } from './rendering';
export { validatePdfs } from './validators';
