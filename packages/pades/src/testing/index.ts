export { testAuthority } from './authority';
export { readCorpus } from './corpus';
export type { CorpusFile } from './corpus';
export * from './fixtures';
export { changedArea, decodeQr, pageText, renderPage } from './rendering';
export type { Rendering } from './rendering';
export { validatePdfs } from './validators';
export type { Validation } from './validators';
