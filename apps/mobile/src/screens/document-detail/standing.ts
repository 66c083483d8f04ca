import type { DocumentDetail } from '@esign/domain';
import { awaitsStamps } from '@/api/documents';
import type { Strings } from '@/lang';

/** Where a document stands, in a sentence for the person who is looking at it. */
export function standingOf(document: DocumentDetail, { detail: { standing } }: Strings): string {
  const { status, signatures, canSign, rejectReason, senderName } = document;
  if (status === 'completed' || status === 'expired') return standing[status];
  if (status === 'cancelled') {
    const event = document.events.find(({ type }) => type === 'cancelled');
    return standing.cancelled(event?.actorName ?? senderName);
  }

  const rejecter = signatures.find(({ state }) => state === 'rejected');
  if (rejecter) return standing.rejected(rejecter.fullName, rejectReason ?? '');
  if (canSign) return standing.yourTurn(senderName);
  if (awaitsStamps(document)) {
    return document.stamps.some(({ state }) => state === 'failed')
      ? standing.stampFailed
      : standing.stamping;
  }

  const [next, ...others] = signatures.filter(({ state }) => state === 'ready');
  // The deadline has passed, and the server has yet to mark the document.
  if (!next) return standing.expired;
  const mine = signatures.find(({ isMine }) => isMine);
  if (mine?.problem === 'role_cannot_sign') return standing.yourRole;
  return mine?.state === 'waiting'
    ? standing.yourTurnLater(next.fullName)
    : standing.waitingFor(next.fullName, others.length);
}
