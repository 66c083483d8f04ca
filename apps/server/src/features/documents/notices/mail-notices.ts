import { DAY, instant } from '../../../platform/clock';
import { queueMail } from '../../../platform/mail/queue-mail';
import { leftSince, signerById } from '../../signers/find-signer';
import type { Tx } from '../../../platform/storage/transaction';
import type { Document } from '../document';
import { newLink } from '../links';
import { copyMail, senderMails, turnMail } from './wording';

/** How long a copy's link lasts, and a signer's link outlasts the document, for its download. */
const LINK_LIFE = 30 * DAY;

type Outcome = keyof typeof senderMails;

export const mailEvent = (kind: Outcome | 'turn', documentId: string) => `${kind}:${documentId}`;

export async function mailTurn(tx: Tx, document: Document, signerIds: string[]): Promise<void> {
  const event = mailEvent('turn', document.id);
  const expiresAt = new Date(Date.parse(document.expiresAt) + LINK_LIFE).toISOString();

  for (const field of document.fields.filter(({ signerId }) => signerIds.includes(signerId))) {
    const signer = await signerById(tx, field.signerId);
    if (!signer || (!signer.userId && leftSince(signer, document.createdAt))) continue;
    const link = signer.userId
      ? undefined
      : newLink(tx, { documentId: document.id, signerId: field.signerId, expiresAt });
    const text = turnMail(document, field, link?.url);
    if (await queueMail(tx, { to: field.email, event, text })) await link?.save();
  }
}

export async function mailCompletion(tx: Tx, document: Document): Promise<void> {
  const recipients = await tx.db
    .selectFrom('copyRecipients')
    .select('email')
    .where('documentId', '=', document.id)
    .orderBy('position')
    .execute();
  const event = mailEvent('completed', document.id);
  const expiresAt = instant(tx.clock, LINK_LIFE);

  // Copies go first: a sender who copied themselves gets one mail, and it is the one with the link.
  for (const { email } of recipients) {
    const link = newLink(tx, { documentId: document.id, signerId: null, expiresAt });
    const text = copyMail(document, link.url, expiresAt);
    if (await queueMail(tx, { to: email, event, text })) await link.save();
  }
  await mailOutcome(tx, document, 'completed');
}

export async function mailOutcome(tx: Tx, document: Document, outcome: Outcome): Promise<void> {
  const stillMember = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('companyId', '=', document.companyId)
    .where('userId', '=', document.senderId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!stillMember) return;
  await queueMail(tx, {
    to: document.senderEmail,
    event: mailEvent(outcome, document.id),
    text: senderMails[outcome](document)
  });
}
