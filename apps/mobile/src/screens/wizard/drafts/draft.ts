import type { Box, Day, PageSize, Signer, SigningOrder } from '@esign/domain';
import type { FileKey } from '@/types/files';

export const STEPS = ['file', 'signers', 'copies', 'placement', 'review'] as const;
export type Step = (typeof STEPS)[number];

export interface DraftFile {
  key: FileKey;
  name: string;
  size: number;
  pages: PageSize[];
  /** The file came with signatures of its own. */
  signed: boolean;
  /** Where those signatures show. Nothing new may cover them. */
  takenAreas: Box[];
}

export interface DraftSigner extends Pick<Signer, 'id' | 'fullName' | 'email' | 'verification'> {
  hidden: boolean;
  /** Null while hidden, and until the pages are first shown. */
  box: Box | null;
}

export interface DraftOwner {
  userId: string;
  companyId: string;
}

/** Everything that the wizard knows, kept on the device after each change. */
export interface Draft extends DraftOwner {
  id: string;
  savedAt: string;
  step: Step;
  file: DraftFile | null;
  title: string;
  order: SigningOrder;
  signers: DraftSigner[];
  copyRecipients: string[];
  /** Typed into the copy field, and not added yet. */
  typedRecipients: string;
  stamps: Box[];
  qr: Box | null;
  /** Null until chosen, so that an old draft's default date moves with the calendar. */
  expiryDay: Day | null;
  /** The Idempotency-Key of every try, so that one draft makes at most one document. */
  sendKey: string;
  /** What was first sent without an answer coming back. The server may or may not have it. */
  unanswered: string | null;
}

export function blankDraft(id: string, owner: DraftOwner): Draft {
  return {
    ...owner,
    id,
    savedAt: new Date().toISOString(),
    step: 'file',
    file: null,
    title: '',
    order: 'serial',
    signers: [],
    copyRecipients: [],
    typedRecipients: '',
    stamps: [],
    qr: null,
    expiryDay: null,
    sendKey: id,
    unanswered: null
  };
}
