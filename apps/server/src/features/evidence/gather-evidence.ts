import type { DocumentEvent } from '@esign/domain';
import type { Services } from '../../platform/services';
import { readTimeline } from '../documents/audit';
import type { Document } from '../documents/document';
import { locatePdf } from '../documents/stored-pdf';

export type Evidence = Awaited<ReturnType<typeof gatherEvidence>>;
export type SignerEvidence = Evidence['signers'][number];

/** Names its columns, so that no national ID is even read. */
const readSigners = ({ db }: Services, documentId: string) =>
  db
    .selectFrom('signatureFields')
    .innerJoin('signers', 'signers.id', 'signatureFields.signerId')
    .leftJoin('users as account', 'account.email', 'signers.email')
    .leftJoin('users as submitter', 'submitter.id', 'signers.submittedBy')
    .leftJoin('users as reviewer', 'reviewer.id', 'signers.reviewedBy')
    .select(['signerId', 'account.id as userId', 'signers.fullName', 'signers.email', 'signedAt'])
    .select(['verifier', 'decidedAt'])
    .select(['submitter.fullName as submitterName', 'submitter.email as submitterEmail'])
    .select(['reviewer.fullName as reviewerName', 'reviewer.email as reviewerEmail'])
    .where('documentId', '=', documentId)
    .orderBy('sequence')
    .execute();

const readSerials = ({ db }: Services, documentId: string) =>
  db
    .selectFrom('auditEvents')
    .select(['actorId', 'certificateSerial'])
    .where('documentId', '=', documentId)
    .where('type', '=', 'signed')
    .execute();

export async function gatherEvidence(services: Services, document: Document) {
  const [{ sha256, size }, events, people, serials] = await Promise.all([
    locatePdf(services, document),
    readTimeline(services, document.id),
    readSigners(services, document.id),
    readSerials(services, document.id)
  ]);

  const signers = people.map(({ signerId, userId, ...person }) => {
    // The timeline knows a member by their account, and an outsider by their signer record.
    const isTheirs = ({ actorId }: Pick<DocumentEvent, 'actorId'>) =>
      actorId !== null && [signerId, userId].includes(actorId);
    const theirs = events.filter(isTheirs);
    const signing = theirs.find(({ type }) => type === 'signed');
    return {
      ...person,
      viewedAt: theirs.find(({ type }) => type === 'viewed')?.at ?? null,
      method: signing?.method ?? null,
      inBatch: signing?.inBatch ?? null,
      certificateSerial: serials.find(isTheirs)?.certificateSerial ?? null
    };
  });
  return { document, sha256, size, signers, events, issuedAt: services.clock.now() };
}
