import type { Migrations } from '../../platform/storage/migrate';
import { createFoundation } from './001-foundation';
import { createSigners } from './002-signers';
import { createDocuments } from './003-documents';
import { addLongTermValidation } from './004-long-term-validation';
import { addReading } from './005-reading';
import { addInvitedSigners } from './006-invited-signers';
import { addMailFailures } from './007-mail-failures';
import { addAfterSend } from './008-after-send';
import { addSending } from './009-sending';
import { addToAccounts } from './010-accounts';

/** Applied in this order. A released migration is never edited: add the next one. */
export const migrations: Migrations = {
  '001-foundation': createFoundation,
  '002-signers': createSigners,
  '003-documents': createDocuments,
  '004-long-term-validation': addLongTermValidation,
  '005-reading': addReading,
  '006-invited-signers': addInvitedSigners,
  '007-mail-failures': addMailFailures,
  '008-after-send': addAfterSend,
  '009-sending': addSending,
  '010-accounts': addToAccounts
};
