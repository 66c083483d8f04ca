import type { DocumentDetail } from '@esign/domain';

export type Signature = DocumentDetail['signatures'][number];

/** Something that a sender has begun to do to a document. */
export type Mend =
  | { kind: 'remind' | 'extend' | 'cancel' }
  | { kind: 'replace'; signature: Signature }
  | { kind: 'copy'; email: string };

export interface MendableProps {
  document: DocumentDetail;
  onMend: (mend: Mend) => void;
}

export interface MendDialogProps {
  document: DocumentDetail;
  /** With what to confirm, once the server has done it. */
  onClose: (done?: string) => void;
}
