import type { Migrations } from '../../platform/storage/migrate';
import { createFoundation } from './001-foundation';
import { createSigners } from './002-signers';
import { createDocuments } from './003-documents';
import { addLongTermValidation } from './004-long-term-validation';
import { addInvitedSigners } from './005-invited-signers';
import { addMailFailures } from './006-mail-failures';
import { addAfterSend } from './007-after-send';
import { addSending } from './008-sending';
import { addToAccounts } from './009-accounts';

/** Applied in this order. A released migration is never edited: add the next one. */
export const migrations: Migrations = {
  '001-foundation': createFoundation,
  '002-signers': createSigners,
  '003-documents': createDocuments,
  '004-long-term-validation': addLongTermValidation,
  '005-invited-signers': addInvitedSigners,
  '006-mail-failures': addMailFailures,
  '007-after-send': addAfterSend,
  '008-sending': addSending,
  '009-accounts': addToAccounts
};
