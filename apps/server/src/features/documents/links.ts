import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken, newToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import type { DocumentTables } from './tables';

type Link = Omit<DocumentTables['documentLinks'], 'hash' | 'email'>;

/** Short, because every character makes the QR code finer. */
export const verifyUrl = ({ settings }: Services, qrToken: string) =>
  `${settings.publicUrl}/v/${qrToken}`;

/** A link to put in a mail. It works once it is saved. */
export function newLink({ db, settings }: Services, link: Link) {
  const token = newToken();
  return {
    url: `${settings.publicUrl}/${link.signerId ? 's' : 'c'}/${token}`,
    save: () =>
      db
        .insertInto('documentLinks')
        .values({ ...link, hash: hashToken(token) })
        .execute()
  };
}

export async function followLink(
  { db, clock }: Services,
  token: string,
  holder: 'signer' | 'copy'
): Promise<Link> {
  const link = await db
    .selectFrom('documentLinks')
    .select(['documentId', 'signerId', 'expiresAt'])
    .where('hash', '=', hashToken(token))
    .where('signerId', holder === 'signer' ? 'is not' : 'is', null)
    .executeTakeFirst();
  if (!link) throw new ApiError('not_found');
  if (link.expiresAt <= instant(clock)) throw new ApiError('document_link_expired');
  return link;
}
