import type { Services } from '../../../platform/services';

/** The mail without which a signer or a copy recipient is left waiting, or misled. */
const AWAITED = [
  'turn',
  'reminder',
  'completed',
  'copy',
  'cancelled',
  'rejected',
  'expired'
] as const;

/** For each document and address, how the last such mail fared. */
export const latestMails = ({ db }: Services, documentIds: string[]) =>
  db
    .selectFrom('notices')
    .innerJoin('mails', 'mails.id', 'notices.mailId')
    .select(['documentId', 'email', 'signerId', 'kind', 'sentAt', 'failedAt'])
    .where('documentId', 'in', documentIds)
    .where('kind', 'in', AWAITED)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('notices as later')
            .select('later.id')
            .whereRef('later.documentId', '=', 'notices.documentId')
            .whereRef('later.email', '=', 'notices.email')
            .where('later.kind', 'in', AWAITED)
            .where(eb =>
              eb.or([
                eb('later.mailId', '>', eb.ref('notices.mailId')),
                eb('later.bundle', 'is not', null)
              ])
            )
        )
      )
    );
