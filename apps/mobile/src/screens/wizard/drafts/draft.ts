import type { Box, Day, ErrorCode, PageSize, Signer, SigningOrder } from '@esign/domain';
import type { FileKey } from '@/types/files';

/** Raise it with any change to what is stored, and teach `upgraded` the form before. */
export const DRAFT_VERSION = 2;
export const MAX_FILES = 50;

export const STEPS = ['file', 'signers', 'copies', 'placement', 'review'] as const;
export type Step = (typeof STEPS)[number];

export interface DraftFile {
  key: FileKey;
  name: string;
  size: number;
  pages: PageSize[];
  /** The file came with signatures of its own. */
  signed: boolean;
  /** Where those signatures show. */
  takenAreas: Box[];
  /** Set while the server is thought to hold the file. */
  uploadId?: string;
  /** The signers whose names stand in its signature block, once the server has read it. */
  named?: string[];
  /** Why it cannot be sent: the server's verdict, or that it has gone from the device. */
  refusal?: ErrorCode | 'missing';
}

export type Person = Pick<
  Signer,
  'id' | 'fullName' | 'email' | 'verification' | 'awaiting' | 'roleCanSign' | 'isMember'
>;

/** Stands in the signing order for whoever is each file's own signer. */
export const OWN_SIGNER = 'own';

/** A turn in the signing order. */
export interface Seat {
  /** A signer's id, or `OWN_SIGNER`. */
  id: string;
  hidden: boolean;
  initials: boolean;
  /** Came as the own signer of a lot's last file, and goes back to being that if it grows again. */
  ofThisFile?: boolean;
}

export interface Placing {
  /** Null where the file's pages have no room. */
  box: Box | null;
  /**
   * Who chose it. `earlier` is a document that this one is sent again like, and `device` is a guess
   * that stands in until the server has read the page.
   */
  by: 'sender' | 'earlier' | 'server' | 'device';
  /** The document itself did not say where it belongs. */
  needsLook?: boolean;
  hidesContent?: boolean;
  /** The server will add a page for it. */
  onAddedPage?: boolean;
  /** Where the sender last saw it, if it has had to be placed afresh since. */
  was?: Box;
  /** Its signer is hidden or removed, and gets it back on returning if it is still free. */
  resting?: boolean;
}

/** One file of a draft, which becomes a document of its own. */
export interface DraftDocument {
  id: string;
  title: string;
  file: DraftFile;
  /** Its own signers as the sender chose them. Null leaves that to its signature block. */
  own: string[] | null;
  /** Common signers who do not sign this one. */
  leftOut: string[];
  /** The ids of its stamps' marks. */
  stamps: string[];
  moreBoxes: { id: string; signerId: string }[];
  /** By mark id. A signer's first box has the signer's id. */
  places: Partial<Record<string, Placing>>;
  /** The marks among which the server shared out the room. Its places hold only for those. */
  placedFor: string | null;
  /** What Place fields shows: a page, or wherever a mark is. Null until it has been seen. */
  showing: { page: number } | { markId: string | null } | null;
  /** How many of its tries to send the server has confirmed as void. */
  voidTries: number;
  /** The fingerprint of a try whose outcome the server has not told yet. */
  unanswered: string | null;
  sentId: string | null;
}

export interface DraftOwner {
  userId: string;
  companyId: string;
}

/** Everything that the wizard knows, kept on the device after each change. */
export interface Draft extends DraftOwner {
  version: typeof DRAFT_VERSION;
  id: string;
  savedAt: string;
  step: Step;
  documents: DraftDocument[];
  /** One of several documents that is open on top of the step. */
  opened: { id: string; part: 'summary' | 'signers' | 'placement' } | null;
  /** Everyone whom the draft mentions, as last heard of. */
  people: Partial<Record<string, Person>>;
  /** Whom most of a lot's files name, as they do a director or a witness: no file's own signer. */
  widelyNamed: string[];
  order: SigningOrder;
  seats: Seat[];
  copyRecipients: string[];
  /** Typed into the copy field, and not added yet. */
  typedRecipients: string;
  note: string;
  confidential: boolean;
  /** Null until chosen, so that an old draft's default date moves with the calendar. */
  expiryDay: Day | null;
  /** How far the sending of several documents is. Still `going` in a draft that was interrupted. */
  run: 'going' | 'ended' | null;
}

/** As much of a draft as says who signs. */
export type Parties = Pick<Draft, 'people' | 'seats' | 'widelyNamed'>;

export function blankDraft(id: string, owner: DraftOwner): Draft {
  return {
    version: DRAFT_VERSION,
    userId: owner.userId,
    companyId: owner.companyId,
    id,
    savedAt: new Date().toISOString(),
    step: 'file',
    documents: [],
    opened: null,
    people: {},
    widelyNamed: [],
    order: 'serial',
    seats: [],
    copyRecipients: [],
    typedRecipients: '',
    note: '',
    confidential: false,
    expiryDay: null,
    run: null
  };
}

export function blankDocument(id: string, title: string, file: DraftFile): DraftDocument {
  return {
    id,
    title,
    file,
    own: null,
    leftOut: [],
    stamps: [],
    moreBoxes: [],
    places: {},
    placedFor: null,
    showing: null,
    voidTries: 0,
    unanswered: null,
    sentId: null
  };
}

export const isLot = (draft: Draft) => draft.documents.length > 1;

export const unsentOf = (draft: Draft) => draft.documents.filter(({ sentId }) => !sentId);

/** The draft's only document, or the one of several that is open. */
export const documentInHand = (draft: Draft) =>
  isLot(draft) ? draft.documents.find(({ id }) => id === draft.opened?.id) : draft.documents[0];

export type DocumentChange = (document: DraftDocument, draft: Draft) => DraftDocument;

export function withDocumentChanged(
  draft: Draft,
  id: string | undefined,
  change: DocumentChange
): Draft {
  const documents = draft.documents.map(each => (each.id === id ? change(each, draft) : each));
  return { ...draft, documents };
}
