import type { Migrations } from '../../platform/storage/migrate';
import { createFoundation } from './001-foundation';
import { createSigners } from './002-signers';
import { createDocuments } from './003-documents';

/** Applied in the order of their names. A released migration is never edited: add the next one. */
export const migrations: Migrations = {
  '001-foundation': createFoundation,
  '002-signers': createSigners,
  '003-documents': createDocuments
};
