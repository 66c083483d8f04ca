import { createHash, randomBytes } from 'node:crypto';

/** 128 random bits. In hex, since mail programs cut a link that ends in `-` or `_` short. */
export const newToken = (): string => randomBytes(16).toString('hex');

/** Tokens are stored only as this, so a copy of the database opens nothing. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');
