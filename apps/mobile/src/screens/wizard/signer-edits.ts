import { LIMITS, type Signer } from '@esign/domain';
import type { Draft } from './drafts/draft';

export function withSigner(draft: Draft, { id, fullName, email, verification }: Signer): Draft {
  const isFull = draft.signers.length >= LIMITS.signers;
  if (isFull || draft.signers.some(signer => signer.id === id)) return draft;
  const added = { id, fullName, email, verification, hidden: false, box: null };
  return { ...draft, signers: [...draft.signers, added] };
}

export function withoutSigner(draft: Draft, id: string): Draft {
  return { ...draft, signers: draft.signers.filter(signer => signer.id !== id) };
}

export function withSignerHidden(draft: Draft, id: string, hidden: boolean): Draft {
  const signers = draft.signers.map(signer =>
    signer.id === id ? { ...signer, hidden, box: null } : signer
  );
  return { ...draft, signers };
}

export function withSignerMoved(draft: Draft, from: number, to: number): Draft {
  const signers = [...draft.signers];
  signers.splice(to, 0, ...signers.splice(from, 1));
  return { ...draft, signers };
}
