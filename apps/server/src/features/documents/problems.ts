import { can, isOpen, type Problem } from '@esign/domain';
import type { Services } from '../../platform/services';
import { awaitsPerson } from '../signers/find-signer';
import type { Document } from './document';
import { latestMails } from './notices/latest-mails';
import { REQUESTS } from './notices/notify';
import { hasLeft, partiesTo, type Party } from './people';

/** Someone who is held up: a signer, or with no `party` one who missed the news of its end. */
export interface HoldUp {
  documentId: string;
  email: string;
  name: string;
  problem: Problem;
  party?: Party;
}

function problemOf(party: Party, requestFailed: boolean): Problem | undefined {
  const { role, verification, invitationFailedAt } = party.person;
  if (party.field.state === 'signed') return undefined;
  if (hasLeft(party)) return 'left';
  if (role && !can(role, 'sign')) return 'role_cannot_sign';
  if (awaitsPerson(party.person) && invitationFailedAt) return 'mail_failed';
  if (verification !== 'verified') return `identity_${verification}`;
  return requestFailed ? 'mail_failed' : undefined;
}

/** Everyone who is held up in these documents. Worked out on reading, so it cannot go stale. */
export async function findHoldUps(services: Services, documents: Document[]): Promise<HoldUp[]> {
  if (documents.length === 0) return [];
  const failed = await latestMails(
    services,
    documents.map(({ id }) => id)
  )
    .where('failedAt', 'is not', null)
    .execute();
  const open = documents.filter(({ status }) => isOpen(status));

  const signers = (await partiesTo(services, open)).flatMap(party => {
    const [documentId, { email, fullName }] = [party.document.id, party.field];
    const requestFailed = failed.some(
      mail => mail.documentId === documentId && mail.email === email
    );
    const problem = problemOf(party, requestFailed);
    return problem ? { documentId, email, name: fullName, problem, party } : [];
  });
  const untold = documents.flatMap(({ id, status, fields }) =>
    isOpen(status)
      ? []
      : failed
          .filter(mail => mail.documentId === id && !REQUESTS.includes(mail.kind))
          .filter(
            mail =>
              mail.kind === 'copy' ||
              fields.some(field => field.signerId === mail.signerId && field.state === 'signed')
          )
          .map(({ email }): HoldUp => ({
            documentId: id,
            email,
            name: email,
            problem: 'mail_failed'
          }))
  );
  return [...signers, ...untold];
}
