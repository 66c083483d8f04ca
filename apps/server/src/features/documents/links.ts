import { DAY, instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken, newToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';
import type { Document } from './document';
import type { DocumentTables } from './tables';

type Link = Omit<DocumentTables['documentLinks'], 'hash' | 'email'>;

/** Short, because every character makes the QR code finer. */
export const verifyUrl = ({ settings }: Services, qrToken: string) =>
  `${settings.publicUrl}/v/${qrToken}`;

/** Where a member finds a document, once signed in. */
export const documentUrl = ({ settings }: Services, { id, companyId }: Document) =>
  `${settings.publicUrl}/documents/${id}?company=${companyId}`;

export const listUrl = ({ settings }: Services, companyId: string, toSign: boolean) =>
  `${settings.publicUrl}/documents?${toSign ? 'status=to_sign&' : ''}company=${companyId}`;

/** How long a copy's link lasts, and a signer's link outlasts the document, for its download. */
const LINK_LIFE = 30 * DAY;

export const signerLinksEnd = ({ expiresAt }: Document) =>
  new Date(Date.parse(expiresAt) + LINK_LIFE).toISOString();

async function saveLink({ db, settings }: Tx, link: Link, email: string) {
  const token = newToken();
  await db
    .insertInto('documentLinks')
    .values({ ...link, email, hash: hashToken(token) })
    .execute();
  return `${settings.publicUrl}/${link.signerId ? 's' : 'c'}/${token}`;
}

export const newSignerLink = (
  tx: Tx,
  document: Document,
  { id, email }: { id: string; email: string }
) =>
  saveLink(
    tx,
    { documentId: document.id, signerId: id, expiresAt: signerLinksEnd(document) },
    email
  );

export async function newCopyLink(tx: Tx, document: Document, email: string) {
  const expiresAt = instant(tx.clock, LINK_LIFE);
  const link = await saveLink(tx, { documentId: document.id, signerId: null, expiresAt }, email);
  return { link, linkEnd: expiresAt };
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
